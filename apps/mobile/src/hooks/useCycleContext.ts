import type { CycleContext } from "@twotide/domain";
import { useMemo } from "react";

import { useToday } from "../contexts/ClockContext";
import { useCycleAnalysis } from "../contexts/CycleAnalysisContext";
import { useSyncState } from "../contexts/SyncContext";

export function useCycleContext(): CycleContext {
  const analysis = useCycleAnalysis();
  const cycleSettings = useSyncState((state) => state.cycleSettings);
  const today = useToday();
  return useMemo(() => ({ analysis, cycleSettings, today }), [analysis, cycleSettings, today]);
}
