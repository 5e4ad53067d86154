import type { LocalDate } from "@twotide/domain";
import { type ReactNode, useState } from "react";

import { useDeviceSetting } from "../../contexts/SessionContext";
import { CravingsSection } from "./CravingsSection";
import { ExerciseSection } from "./ExerciseSection";
import { GynecologySection } from "./GynecologySection";
import { IntimateDayCard } from "./IntimateDayCard";
import { MoodSection } from "./MoodSection";
import { NotesSection } from "./NotesSection";
import { OvulationTestSection } from "./OvulationTestSection";
import { PeriodSection } from "./PeriodSection";
import { SleepSection } from "./SleepSection";
import { SymptomsSection } from "./SymptomsSection";
import { useDayLogEditor } from "./useDayLogEditor";

/** Its text fields are uncontrolled, so its `key` must change with `date`. */
export function DayLogForm({ date }: { date: LocalDate }): ReactNode {
  const editor = useDayLogEditor(date);
  const areHeartsShown = useDeviceSetting("areHeartsShown");
  // A section with a conflict leads the form, and stays there once the conflict is resolved.
  const [initialConflicts] = useState(() => editor.readLatestLog().conflictingNotes);
  const areNotesFirst = initialConflicts.some(({ field }) => field === "notes");
  const isGynecologyFirst = initialConflicts.some(({ field }) => field === "gynNotes");

  return (
    <>
      {areNotesFirst && <NotesSection editor={editor} />}
      {isGynecologyFirst && <GynecologySection editor={editor} />}
      <PeriodSection editor={editor} />
      <MoodSection editor={editor} />
      <SymptomsSection editor={editor} />
      <SleepSection editor={editor} />
      <CravingsSection editor={editor} />
      <ExerciseSection editor={editor} />
      <OvulationTestSection editor={editor} />
      {!isGynecologyFirst && <GynecologySection editor={editor} />}
      {!areNotesFirst && <NotesSection editor={editor} />}
      {areHeartsShown && <IntimateDayCard date={date} />}
    </>
  );
}
