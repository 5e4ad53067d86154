import { useNavigation } from "@react-navigation/native";
import { listSymptoms } from "@twotide/domain";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getToday, useToday } from "../../contexts/ClockContext";
import { useServices } from "../../contexts/ServicesContext";
import { Icon } from "../common/Icon";
import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";
import { MoodFace } from "../common/MoodFace";
import { RowGroup } from "../common/RowGroup";
import { SymptomTags } from "../common/SymptomTags";
import { Text } from "../common/Text";
import { useDayLog } from "../dayLog/useDayLog";
import { useDayDetails } from "./useDayDetails";

const FACE_SIZE = 40;

export function DaySummaryCard(): ReactNode {
  const { t } = useTranslation(["home", "records", "common"]);
  const navigation = useNavigation();
  const { clock } = useServices();
  const dayLog = useDayLog(useToday());
  const details = useDayDetails(dayLog);
  const { mood, symptoms } = dayLog;
  const hasSymptoms = listSymptoms(symptoms).length > 0;

  function openDayLog(): void {
    navigation.navigate("DayLog", { date: getToday(clock) });
  }

  if (!mood && !hasSymptoms && details.length === 0) {
    return (
      <RowGroup>
        <ListRow
          isProminent
          title={t("summary.promptTitle")}
          subtitle={t("summary.promptSubtitle")}
          leading={<MoodFace mood="okay" tone="accentSoft" size={FACE_SIZE} />}
          trailing={
            <View className="h-10 w-10 items-center justify-center rounded-full bg-accent">
              <Icon icon={Plus} color="onAccent" />
            </View>
          }
          onPress={openDayLog}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <ListRow
        isProminent
        title={mood ? t(`records:moods.${mood}`) : t("summary.title")}
        subtitle={details.join(" · ")}
        accessibilityHint={t("summary.editHint")}
        leading={
          mood ? (
            <MoodFace mood={mood} tone="accentSoft" size={FACE_SIZE} />
          ) : (
            <IconTile icon={NotebookPen} />
          )
        }
        trailing={
          <Text variant="bodyDense" weight="semibold" color="accent">
            {t("common:actions.edit")}
          </Text>
        }
        onPress={openDayLog}
      />
      {hasSymptoms && (
        <View className="pb-4">
          <SymptomTags symptoms={symptoms} />
        </View>
      )}
    </RowGroup>
  );
}
