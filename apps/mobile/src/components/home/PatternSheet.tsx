import { useNavigation } from "@react-navigation/native";
import type { LocalDate, Pattern } from "@twotide/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import { capitalizeText } from "../../utils/capitalizeText";
import { BottomSheet } from "../common/BottomSheet";
import { ListRow } from "../common/ListRow";
import { RowList } from "../common/RowGroup";
import { SeverityBars } from "../common/SeverityBars";
import { Text } from "../common/Text";

type PatternSheetProps = { title: string; pattern: Pattern; onClose: () => void };

/** Lists the records behind `pattern`, latest first. */
export function PatternSheet({ title, pattern, onClose }: PatternSheetProps): ReactNode {
  const { t } = useTranslation(["home", "records", "common"]);
  const { formatDate } = useLocale();
  const navigation = useNavigation();

  function openDayLog(date: LocalDate): void {
    onClose();
    navigation.navigate("DayLog", { date });
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <Text color="textMuted">
        {t("pattern.explanation", { cycleCount: pattern.cyclesMatched })}
      </Text>
      <RowList>
        {[...pattern.records].reverse().map(({ date, cycleDay, severity }) => (
          <ListRow
            key={date}
            title={capitalizeText(formatDate(date, "shortWithWeekday"))}
            subtitle={t("records:cycleDay", { day: cycleDay })}
            value={t(`records:severities.${severity}`)}
            leading={<SeverityBars severity={severity} color="periodText" />}
            onPress={() => openDayLog(date)}
          />
        ))}
      </RowList>
      <Text variant="caption" color="textMuted">
        {t("common:disclaimer")}
      </Text>
    </BottomSheet>
  );
}
