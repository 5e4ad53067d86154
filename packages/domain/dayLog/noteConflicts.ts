import type { DayLogEdit } from "./dayLogEditSchema";
import { type ConflictingNote, conflictingNoteSchema, type DayLog } from "./dayLogSchema";

type NoteField = ConflictingNote["field"];
type NoteFields = { notes?: string | null; gyn?: { notes?: string | null } };

const NOTE_FIELDS = conflictingNoteSchema.shape.field.options;
const HASH_MULTIPLIER = 65_599;
const HASH_MODULUS = 2 ** 32;

function getText(fields: NoteFields, field: NoteField): string | null | undefined {
  return field === "notes" ? fields.notes : fields.gyn?.notes;
}

function hashText(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * HASH_MULTIPLIER + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash.toString(36);
}

/** Identifies an edit that can change `conflictingNotes`. Returns `null` for any other edit. */
export function getNoteEditKey({ changedFields, editedAt }: DayLogEdit): string | null {
  const { notes, gyn, dismissedNote } = changedFields;
  const values = [notes, gyn?.notes, dismissedNote?.field, dismissedNote?.text];
  if (values.every((value) => value === undefined)) return null;
  return `noteEdit.${hashText([editedAt, ...values].map(String).join("\0"))}`;
}

/**
 * Keeps each text that lost without the author of `edit` having seen it. The replaced text is
 * dropped, so a series of drafts from one device leaves only its last draft.
 */
export function listConflictingNotes(
  storedLog: DayLog,
  mergedLog: DayLog,
  edit: DayLogEdit,
): ConflictingNote[] {
  return NOTE_FIELDS.flatMap((field) => {
    const conflicts = mergedLog.conflictingNotes.filter((note) => note.field === field);
    const editedText = getText(edit.changedFields, field);
    const replacedText = edit.replacedText?.[field];
    if (editedText === undefined || replacedText === undefined) return conflicts;

    const texts = new Set(conflicts.map(({ text }) => text));
    texts.add(getText(storedLog, field) ?? "").add(editedText ?? "");
    return [...texts]
      .filter((text) => text !== "" && text !== replacedText && text !== getText(mergedLog, field))
      .sort()
      .map((text) => ({ field, text }));
  });
}
