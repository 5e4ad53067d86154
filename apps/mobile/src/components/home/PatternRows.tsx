import { addDays, type PatternAlert } from "@twotide/domain";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Repeat from "lucide-react-native/icons/repeat";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "../../contexts/ClockContext";
import { useCycleAnalysis } from "../../contexts/CycleAnalysisContext";
import { useLocale } from "../../contexts/LocaleContext";
import { Icon } from "../common/Icon";
import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";
import { PatternSheet } from "./PatternSheet";

const COLLAPSED_ALERT_COUNT = 2;

function PatternRow({ alert }: { alert: PatternAlert }): ReactNode {
  const { t } = useTranslation(["home", "records"]);
  const { formatDate } = useLocale();
  const today = useToday();
  const { avgPeriod } = useCycleAnalysis().averages;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { cycleDay, expectedDate } = alert;
  const dayKind = cycleDay <= avgPeriod ? "period" : "cycle";

  function getTitle(): string {
    const symptom = t(`records:symptoms.${alert.symptomId}`);
    if (expectedDate === null) return t(`pattern.onDay.${dayKind}`, { symptom, day: cycleDay });
    if (expectedDate === today) return t("pattern.today", { symptom });
    if (expectedDate === addDays(today, 1)) return t("pattern.tomorrow", { symptom });
    return t("pattern.onDate", { symptom, date: formatDate(expectedDate, "short") });
  }

  return (
    <>
      <ListRow
        isProminent
        title={getTitle()}
        subtitle={t(`pattern.basis.${dayKind}`, { day: cycleDay, cycleCount: alert.cyclesMatched })}
        leading={<IconTile icon={Repeat} tone="warning" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PatternSheet title={getTitle()} pattern={alert} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

export function PatternRows(): ReactNode {
  const { t } = useTranslation("home");
  const { patternAlerts } = useCycleAnalysis();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAlerts = isExpanded ? patternAlerts : patternAlerts.slice(0, COLLAPSED_ALERT_COUNT);
  const hiddenCount = patternAlerts.length - visibleAlerts.length;

  return (
    <>
      {visibleAlerts.map((alert) => (
        <PatternRow key={`${alert.symptomId}.${alert.cycleDay}`} alert={alert} />
      ))}
      {hiddenCount > 0 && (
        <ListRow
          isProminent
          title={t("pattern.showMore", { count: hiddenCount })}
          titleColor="accent"
          trailing={<Icon icon={ChevronDown} size={18} color="accent" />}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
