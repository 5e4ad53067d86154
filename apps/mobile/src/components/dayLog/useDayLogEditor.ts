import { useFocusEffect } from "@react-navigation/native";
import {
  type ChangedFields,
  createEmptyDayLog,
  type DayLog,
  findDayLog,
  type LocalDate,
} from "@twotide/domain";
import { useCallback, useState } from "react";

import { useServices } from "../../contexts/ServicesContext";
import { useSyncStore } from "../../contexts/SyncContext";
import { createThrottle } from "./createThrottle";

const TEXT_SAVE_INTERVAL_MS = 500;

export type DayLogEditor = {
  date: LocalDate;
  /** Stores a tap, after any buffered text. */
  saveFields: (changedFields: ChangedFields) => void;
  /**
   * Stores a field's first keystroke at once and buffers those that follow. The first edit records
   * the text that it replaced, so a note pulled afterwards becomes a conflict and is not overwritten.
   */
  saveText: (fieldId: string, getChangedFields: () => ChangedFields) => void;
  flushText: () => void;
  /** Flushes the buffered text and returns the resulting log. */
  readLatestLog: () => DayLog;
};

export type SectionProps = { editor: DayLogEditor };

/**
 * Stores each change on the device at once, but uploads only on blur, unmount or background, so
 * that a corrected tap never reaches the partner.
 */
export function useDayLogEditor(date: LocalDate): DayLogEditor {
  const { device } = useServices();
  const syncStore = useSyncStore();
  const [{ scheduleTask, flushTasks: flushText }] = useState(() =>
    createThrottle(TEXT_SAVE_INTERVAL_MS),
  );

  function storeFields(changedFields: ChangedFields): void {
    void syncStore.editDayLogs([{ date, changedFields }]);
  }

  useFocusEffect(
    useCallback(() => {
      let releaseUploads = syncStore.deferLogUploads();
      const unsubscribe = device.subscribeToAppState((status) => {
        // iOS can kill an app from the switcher while it is only `inactive`.
        flushText();
        if (status !== "background") return;
        releaseUploads();
        releaseUploads = syncStore.deferLogUploads();
      });
      return () => {
        unsubscribe();
        flushText();
        releaseUploads();
      };
    }, [device, syncStore, flushText]),
  );

  return {
    date,
    saveText: (fieldId, getChangedFields) =>
      scheduleTask(fieldId, () => storeFields(getChangedFields())),
    flushText,
    saveFields(changedFields) {
      flushText();
      storeFields(changedFields);
      device.playHaptic();
    },
    readLatestLog() {
      flushText();
      return findDayLog(syncStore.state.getState().dayLogs, date) ?? createEmptyDayLog(date);
    },
  };
}
