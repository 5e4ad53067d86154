import { findUpcomingFertileWindow, getCycleStatus } from "@twotide/domain";
import Droplet from "lucide-react-native/icons/droplet";
import Sprout from "lucide-react-native/icons/sprout";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import { useCycleContext } from "../../hooks/useCycleContext";
import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";
import { PredictionSheet } from "../period/PredictionSheet";
import { NoPredictionRow } from "./NoPredictionRow";

/** The next period and fertile window, or one row that says why there is no prediction. */
export function PredictionRows(): ReactNode {
  const { t } = useTranslation(["calendar", "records"]);
  const { formatDate, formatDateRange } = useLocale();
  const cycleContext = useCycleContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { today } = cycleContext;
  const status = getCycleStatus(cycleContext);

  if (!("prediction" in status)) return <NoPredictionRow reason={status.kind} />;

  const { nextStart, earliestStart, latestStart } = status.prediction;
  const fertileWindow = findUpcomingFertileWindow(cycleContext);
  const periodRow = (
    <ListRow
      key="period"
      isProminent
      leading={<IconTile icon={Droplet} tone="periodSoft" />}
      title={t("records:nextPeriod")}
      subtitle={
        status.kind === "late"
          ? t("upcoming.late", { count: status.daysLate })
          : t("upcoming.likelyRange", { range: formatDateRange(earliestStart, latestStart) })
      }
      value={formatDate(nextStart, "short")}
      trailing={null}
      onPress={() => setIsSheetOpen(true)}
    />
  );
  const fertileRow = fertileWindow && (
    <ListRow
      key="fertile"
      isProminent
      leading={<IconTile icon={Sprout} />}
      title={t("records:fertileWindow")}
      subtitle={t("upcoming.fertileNote")}
      value={
        fertileWindow.fertileStart > today
          ? formatDate(fertileWindow.fertileStart, "short")
          : t("upcoming.untilDate", { date: formatDate(fertileWindow.fertileEnd, "short") })
      }
    />
  );
  const isFertileWindowFirst = fertileWindow !== null && fertileWindow.fertileStart < nextStart;

  return (
    <>
      {isFertileWindowFirst ? [fertileRow, periodRow] : [periodRow, fertileRow]}
      {isSheetOpen && <PredictionSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
