import { buildReport, type Report } from "@twotide/domain";
import { useMemo } from "react";

import { useSyncState } from "../../contexts/SyncContext";
import { useCycleContext } from "../../hooks/useCycleContext";

export function useReport(): Report | null {
  const { analysis, today } = useCycleContext();
  const sortedDayLogs = useSyncState((state) => state.dayLogs);
  return useMemo(
    () => buildReport({ sortedDayLogs, analysis, today }),
    [sortedDayLogs, analysis, today],
  );
}
