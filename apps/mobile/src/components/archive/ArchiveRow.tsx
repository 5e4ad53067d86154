import { useNavigation } from "@react-navigation/native";
import { getCyclePosition, MAX_CYCLE_LENGTH, type SearchResult } from "@twotide/domain";
import { memo, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, useWindowDimensions, View } from "react-native";

import { useCycleAnalysis } from "../../contexts/CycleAnalysisContext";
import { useLocale } from "../../contexts/LocaleContext";
import { capitalizeText } from "../../utils/capitalizeText";
import { joinLabels } from "../../utils/joinLabels";
import { CardSegment } from "../common/CardSegment";
import { DateBadge } from "../common/DateBadge";
import { MoodFace } from "../common/MoodFace";
import { SectionLabel } from "../common/SectionLabel";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { DayLogText } from "./DayLogText";
import { MatchText } from "./MatchText";

/** In a narrower window, relative to the text size, a third column would break long words. */
const MIN_THREE_COLUMN_WIDTH = 340;

function RowCaption({ text }: { text: string | null }): ReactNode {
  if (!text) return null;
  return (
    <Text variant="caption" weight="medium" color="textMuted">
      {text}
    </Text>
  );
}

/** Adds `label` to what the row announces. iOS would flatten a collapsable view and lose it. */
function LabelledGraphic({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View collapsable={false} role="img" aria-label={label}>
      {children}
    </View>
  );
}

type ArchiveRowProps = SearchResult & { isFirstOfMonth: boolean; isLastOfMonth: boolean };

export const ArchiveRow = memo(function ArchiveRow({
  dayLog,
  matches,
  isFirstOfMonth,
  isLastOfMonth,
}: ArchiveRowProps): ReactNode {
  const { t } = useTranslation("records");
  const { formatDate } = useLocale();
  const navigation = useNavigation();
  const { date, mood } = dayLog;
  const position = getCyclePosition(useCycleAnalysis().cycles, date);
  const positionLabel =
    position && position.cycleDay <= MAX_CYCLE_LENGTH
      ? t(position.isPeriodDay ? "periodDay" : "cycleDay", { day: position.cycleDay })
      : null;
  const { width, fontScale } = useWindowDimensions();
  const hasMoodColumn = width / fontScale >= MIN_THREE_COLUMN_WIDTH;
  const moodFace = mood && matches.length === 0 && (
    <LabelledGraphic label={t(`moods.${mood}`)}>
      <MoodFace mood={mood} size={36} />
    </LabelledGraphic>
  );

  function openDayLog(): void {
    Keyboard.dismiss();
    navigation.navigate("DayLog", { date });
  }

  return (
    <>
      {isFirstOfMonth && (
        <View className="py-3">
          <SectionLabel>{capitalizeText(formatDate(date, "monthWithYear"))}</SectionLabel>
        </View>
      )}
      <CardSegment isFirst={isFirstOfMonth} isLast={isLastOfMonth}>
        <Touchable className="flex-row gap-3 py-3" onPress={openDayLog}>
          <View className="items-center gap-2">
            <LabelledGraphic label={formatDate(date, "longWithYear")}>
              <DateBadge date={date} color={position?.isPeriodDay ? "periodText" : "text"} />
            </LabelledGraphic>
            {!hasMoodColumn && moodFace}
          </View>
          <View className="flex-1 justify-center gap-2">
            {matches.length === 0 && (
              <View>
                <RowCaption text={positionLabel} />
                <DayLogText dayLog={dayLog} />
              </View>
            )}
            {matches.map(({ category, entries }, index) => (
              <View key={category}>
                <RowCaption
                  text={joinLabels([
                    index === 0 ? positionLabel : null,
                    t(`categories.${category}`),
                  ])}
                />
                <MatchText entries={entries} />
              </View>
            ))}
          </View>
          {hasMoodColumn && moodFace}
        </Touchable>
      </CardSegment>
    </>
  );
});
