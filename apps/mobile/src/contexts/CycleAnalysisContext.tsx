import { replaceEqualDeep } from "@tanstack/react-query";
import { analyzeCycles, type CycleAnalysis } from "@twotide/domain";
import { createContext, type PropsWithChildren, type ReactNode, useMemo, useState } from "react";

import { useToday } from "./ClockContext";
import { useSyncState } from "./SyncContext";
import { useRequiredContext } from "./useRequiredContext";

const CycleAnalysisContext = createContext<CycleAnalysis | null>(null);

/** Analyzes the logs once per change for all screens. */
export function CycleAnalysisProvider({ children }: PropsWithChildren): ReactNode {
  const today = useToday();
  const dayLogs = useSyncState((state) => state.dayLogs);
  const cycleSettings = useSyncState((state) => state.cycleSettings);
  const latestAnalysis = useMemo(
    () => analyzeCycles({ dayLogs, cycleSettings, today }),
    [dayLogs, cycleSettings, today],
  );

  // Most edits leave the analysis equal. Keeping its identity then spares its consumers a render.
  const [previousAnalysis, setPreviousAnalysis] = useState(latestAnalysis);
  const analysis = replaceEqualDeep(previousAnalysis, latestAnalysis);
  if (analysis !== previousAnalysis) setPreviousAnalysis(analysis);

  return <CycleAnalysisContext value={analysis}>{children}</CycleAnalysisContext>;
}

export function useCycleAnalysis(): CycleAnalysis {
  return useRequiredContext(CycleAnalysisContext, "CycleAnalysisContext");
}
