import type { ChangedFields, ConflictingNote, DayLog } from "@twotide/domain";

export type NoteField = ConflictingNote["field"];

export function getNoteText(dayLog: DayLog, field: NoteField): string {
  return field === "notes" ? dayLog.notes : dayLog.gyn.notes;
}

export function createNoteChange(field: NoteField, text: string): ChangedFields {
  return field === "notes" ? { notes: text } : { gyn: { notes: text } };
}

/** Appends `note` to the text of its field. The result can exceed MAX_NOTES_LENGTH. */
export function joinNotes(dayLog: DayLog, note: ConflictingNote): string {
  const currentText = getNoteText(dayLog, note.field);
  return currentText === "" ? note.text : `${currentText}\n\n${note.text}`;
}
