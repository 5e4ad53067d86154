import type { PartnerNote } from "@twotide/contracts";
import { compareByDate, type LocalDate } from "@twotide/domain";
import type { PendingNoteEdit } from "@twotide/sync";

export type NoteSection = { key: "comingUp" | "earlier"; data: PartnerNote[] };

/** A new note goes first, which is the server's order within a date. */
function applyNoteEdit(notes: PartnerNote[], { noteId, fields }: PendingNoteEdit): PartnerNote[] {
  if (!fields) return notes.filter(({ id }) => id !== noteId);

  const savedNote = { id: noteId, ...fields };
  return notes.some(({ id }) => id === noteId)
    ? notes.map((note) => (note.id === noteId ? savedNote : note))
    : [savedNote, ...notes];
}

export function applyNoteEdits(notes: PartnerNote[], edits: PendingNoteEdit[]): PartnerNote[] {
  return edits.reduce(applyNoteEdit, notes);
}

/** Returns the non-empty sections, each starting at the date nearest to `today`. */
export function groupNotes(notes: PartnerNote[], today: LocalDate): NoteSection[] {
  const upcomingNotes = notes.filter(({ date }) => date >= today);
  const earlierNotes = notes.filter(({ date }) => date < today);
  const sections: NoteSection[] = [
    { key: "comingUp", data: upcomingNotes.sort(compareByDate) },
    { key: "earlier", data: earlierNotes.sort((left, right) => compareByDate(right, left)) },
  ];
  return sections.filter(({ data }) => data.length > 0);
}
