import { addDays, type LocalDate, type SharedDay, type SymptomId } from "@twotide/domain";
import Repeat from "lucide-react-native/icons/repeat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";

type SharedPatternAlertsProps = {
  sharedDay: SharedDay | null;
  /** The tracker's today. */
  date: LocalDate;
};

export function SharedPatternAlerts({ sharedDay, date }: SharedPatternAlertsProps): ReactNode {
  const { t } = useTranslation(["partnerHome", "records", "coaching"]);
  const { formatDate } = useLocale();

  function getAlertTitle(symptomId: SymptomId, expectedDate: LocalDate): string {
    const symptom = t(`records:symptoms.${symptomId}`);
    if (expectedDate === date) return t("alert.today", { symptom });
    if (expectedDate === addDays(date, 1)) return t("alert.tomorrow", { symptom });
    return t("alert.onDate", { symptom, date: formatDate(expectedDate, "short") });
  }

  if (!sharedDay?.patternAlerts) return null;
  return (
    <RowGroup>
      {sharedDay.patternAlerts.map(({ symptomId, expectedDate }) => (
        <ListRow
          key={`${symptomId}/${expectedDate}`}
          isProminent
          leading={<IconTile icon={Repeat} tone="warning" />}
          title={getAlertTitle(symptomId, expectedDate)}
          subtitle={t(`coaching:alertTips.${symptomId}`)}
        />
      ))}
    </RowGroup>
  );
}
