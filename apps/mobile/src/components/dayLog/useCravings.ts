import {
  addDays,
  type DayLog,
  type LocalDate,
  MAX_CRAVING_COUNT,
  SUGGESTED_CRAVINGS,
  sliceDayLogs,
} from "@twotide/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSyncStore } from "../../contexts/SyncContext";
import { useAppStateListener } from "../../hooks/useAppStateListener";
import { getCravingLabel } from "../../utils/recordLabels";
import { useShowToast } from "../common/ToastProvider";
import { useDayLogField } from "./useDayLog";
import type { DayLogEditor } from "./useDayLogEditor";

const RECENT_DAY_COUNT = 90;
const MAX_RECENT_CRAVING_COUNT = 6;

type Cravings = {
  options: { craving: string; label: string; isSelected: boolean }[];
  isFieldOpen: boolean;
  toggleCraving: (craving: string) => void;
  openField: () => void;
  typeCraving: (text: string) => void;
  closeField: () => void;
};

/** Returns the suggested cravings, then those typed up to `date`, latest first. */
function listOfferedCravings(sortedDayLogs: DayLog[], date: LocalDate): string[] {
  const recentLogs = sliceDayLogs(sortedDayLogs, addDays(date, -RECENT_DAY_COUNT), date);
  const recentCravings = recentLogs.reverse().flatMap(({ cravings }) => cravings);
  const cravings = [...new Set([...SUGGESTED_CRAVINGS, ...recentCravings])];
  return cravings.slice(0, SUGGESTED_CRAVINGS.length + MAX_RECENT_CRAVING_COUNT);
}

/** A craving is stored as it is typed, and becomes a chip when its field closes. */
export function useCravings(editor: DayLogEditor): Cravings {
  const { t } = useTranslation("dayLog");
  const { t: tRecords } = useTranslation("records");
  const syncStore = useSyncStore();
  const showToast = useShowToast();
  const storedCravings = useDayLogField(editor.date, "cravings");
  const [isFieldOpen, setIsFieldOpen] = useState(false);
  const [cravingsBeforeTyping, setCravingsBeforeTyping] = useState<string[] | null>(null);
  const [offeredCravings, setOfferedCravings] = useState(() =>
    listOfferedCravings(syncStore.state.getState().dayLogs, editor.date),
  );

  const selectedCravings = cravingsBeforeTyping ?? storedCravings;
  const visibleCravings = [...new Set([...offeredCravings, ...selectedCravings])];
  const options = visibleCravings.map((craving) => ({
    craving,
    label: getCravingLabel(tRecords, craving),
    isSelected: selectedCravings.includes(craving),
  }));

  function showLimitToast(): void {
    showToast({ message: t("cravings.limit", { maxCount: MAX_CRAVING_COUNT }) });
  }

  function openField(): void {
    if (selectedCravings.length < MAX_CRAVING_COUNT) setIsFieldOpen(true);
    else showLimitToast();
  }

  function closeField(): void {
    editor.flushText();
    setIsFieldOpen(false);
    setCravingsBeforeTyping(null);
  }

  function typeCraving(text: string): void {
    const name = text.trim();
    const matchingOption = options.find(({ label }) => label.toLowerCase() === name.toLowerCase());
    const typedCravings = name === "" ? [] : [matchingOption?.craving ?? name];
    setCravingsBeforeTyping(selectedCravings);
    const cravings = [...new Set([...selectedCravings, ...typedCravings])];
    editor.saveText("cravings", () => ({ cravings }));
  }

  function toggleCraving(craving: string): void {
    closeField();
    // A deselected chip stays on offer, so that its text need not be typed again.
    setOfferedCravings(visibleCravings);
    const otherCravings = editor.readLatestLog().cravings.filter((other) => other !== craving);
    if (selectedCravings.includes(craving)) editor.saveFields({ cravings: otherCravings });
    else if (otherCravings.length >= MAX_CRAVING_COUNT) showLimitToast();
    else editor.saveFields({ cravings: [...otherCravings, craving] });
  }

  // Another device can change the list after the upload, which outdates `cravingsBeforeTyping`.
  useAppStateListener("background", closeField);

  return { options, isFieldOpen, toggleCraving, openField, typeCraving, closeField };
}
