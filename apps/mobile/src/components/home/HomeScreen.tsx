import type { ReactNode } from "react";

import { RowGroup } from "../common/RowGroup";
import { Screen } from "../common/Screen";
import { UnloggedPeriodCard } from "../cycleHistory/UnloggedPeriodCard";
import { PartnerActivityRows } from "../messages/PartnerActivityRows";
import { HiddenTodayRow } from "../sharing/HiddenTodayRow";
import { NotesConflictRow } from "../syncStatus/NotesConflictRow";
import { SyncNoticeRow } from "../syncStatus/SyncNoticeRow";
import { CycleCard } from "./CycleCard";
import { DaySummaryCard } from "./DaySummaryCard";
import { FailedPullRow } from "./FailedPullRow";
import { HomeHeader } from "./HomeHeader";
import { NextStepRows } from "./NextStepRows";
import { PatternRows } from "./PatternRows";
import { useHomeStatus } from "./useHomeStatus";

export function HomeScreen(): ReactNode {
  const status = useHomeStatus();

  return (
    <Screen>
      <HomeHeader />
      <CycleCard status={status} />
      <DaySummaryCard />
      <UnloggedPeriodCard />
      <RowGroup>
        <HiddenTodayRow />
        <FailedPullRow />
        <NextStepRows status={status} />
        <SyncNoticeRow />
        <NotesConflictRow />
        <PatternRows />
        <PartnerActivityRows />
      </RowGroup>
    </Screen>
  );
}
