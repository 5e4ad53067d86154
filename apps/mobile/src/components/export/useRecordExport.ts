import { createCsvExport, createJsonExport } from "@twotide/import-export";

import { getToday } from "../../contexts/ClockContext";
import { useServices } from "../../contexts/ServicesContext";
import { useSyncStore } from "../../contexts/SyncContext";
import { type AsyncAction, useAsyncAction } from "../../hooks/useAsyncAction";
import type { TextFormat } from "../../services/fileService";

/** Shares the records as this phone shows them, unsynced edits included. */
export function useRecordExport(): AsyncAction<[TextFormat]> {
  const { files, clock } = useServices();
  const syncStore = useSyncStore();

  return useAsyncAction(async (format: TextFormat) => {
    const { dayLogs, cycleSettings, anniversaries } = syncStore.state.getState();
    const text =
      format === "json"
        ? createJsonExport({ dayLogs, cycleSettings, anniversaries })
        : createCsvExport({ dayLogs, decimalSeparator: files.getDecimalSeparator() });
    await files.shareTextFile({ baseName: `twotide-${getToday(clock)}`, format, text });
  });
}
