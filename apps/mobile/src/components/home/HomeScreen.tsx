import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "../../contexts/ClockContext";
import { useLocale } from "../../contexts/LocaleContext";
import { useSyncState } from "../../contexts/SyncContext";
import { capitalizeText } from "../../utils/capitalizeText";
import { OfflineTag } from "../common/OfflineTag";
import { RowGroup } from "../common/RowGroup";
import { Screen } from "../common/Screen";
import { SettingsButton } from "../common/SettingsButton";
import { TabHeader } from "../common/TabHeader";
import { UnloggedPeriodCard } from "../cycleHistory/UnloggedPeriodCard";
import { PartnerActivityRows } from "../messages/PartnerActivityRows";
import { HiddenTodayRow } from "../sharing/HiddenTodayRow";
import { HideTodayButton } from "../sharing/HideTodayButton";
import { NotesConflictRow } from "../syncStatus/NotesConflictRow";
import { SyncNoticeRow } from "../syncStatus/SyncNoticeRow";
import { CycleCard } from "./CycleCard";
import { DaySummaryCard } from "./DaySummaryCard";
import { NextStepRows } from "./NextStepRows";
import { PatternRows } from "./PatternRows";
import { useHomeStatus } from "./useHomeStatus";

export function HomeScreen(): ReactNode {
  const { t } = useTranslation("home");
  const { formatDate } = useLocale();
  const today = useToday();
  const status = useHomeStatus();
  const name = useSyncState((state) => state.user.displayName);
  const isOffline = useSyncState((state) => state.connectionStatus === "offline");

  return (
    <Screen>
      <TabHeader
        overline={capitalizeText(formatDate(today, "longWithWeekday"))}
        title={t("greeting", { name })}
      >
        {isOffline && <OfflineTag />}
        <HideTodayButton />
        <SettingsButton />
      </TabHeader>
      <CycleCard status={status} />
      <DaySummaryCard />
      <UnloggedPeriodCard />
      <RowGroup>
        <HiddenTodayRow />
        <NextStepRows status={status} />
        <SyncNoticeRow />
        <NotesConflictRow />
        <PartnerActivityRows />
        <PatternRows />
      </RowGroup>
    </Screen>
  );
}
