import type { LocalDate } from "@twotide/domain";
import {
  type ImportPlan,
  type ParsedFile,
  type PeriodConflict,
  planImport,
} from "@twotide/import-export";
import { useMemo, useState } from "react";

import { useSyncState } from "../../contexts/SyncContext";

export type ResolveConflict = (
  conflict: PeriodConflict,
  keptDates: PeriodConflict["keptDates"],
) => void;

/** Plans again whenever the stored records or the user's choice of period dates change. */
export function useImportPlan(parsedFile: ParsedFile): {
  plan: ImportPlan;
  resolveConflict: ResolveConflict;
} {
  const dayLogs = useSyncState((state) => state.dayLogs);
  const cycleSettings = useSyncState((state) => state.cycleSettings);
  const anniversaries = useSyncState((state) => state.anniversaries);
  const [preferredImportedStarts, setPreferredImportedStarts] = useState<LocalDate[]>([]);

  const plan = useMemo(() => {
    const storedRecords = { dayLogs, cycleSettings, anniversaries };
    return planImport({ parsedFile, storedRecords, preferredImportedStarts });
  }, [parsedFile, dayLogs, cycleSettings, anniversaries, preferredImportedStarts]);

  return {
    plan,
    resolveConflict({ importedPeriod: { startDate } }, keptDates) {
      const otherStarts = preferredImportedStarts.filter((date) => date !== startDate);
      setPreferredImportedStarts(
        keptDates === "imported" ? [...otherStarts, startDate] : otherStarts,
      );
    },
  };
}
