import { MAX_PARTNER_NOTE_COUNT, type PartnerNote } from "@twotide/contracts";

import { AppError, createSessionEndedError } from "../../appError";
import type { AppDependencies } from "../../dependencies";
import type { PartnerNoteRow } from "./partnerNoteRepository";

function toPartnerNote({ id, date, text }: PartnerNoteRow): PartnerNote {
  return { id, date, text };
}

export async function listNotes(
  { repositories }: AppDependencies,
  partnerId: string,
): Promise<PartnerNote[]> {
  return (await repositories.partnerNote.listNotes(partnerId)).map(toPartnerNote);
}

/** A repeated `id` returns the stored note, so a late retry cannot undo an edit. */
export async function createNote(
  { runTransaction, clock }: AppDependencies,
  partnerId: string,
  note: PartnerNote,
): Promise<PartnerNote> {
  return runTransaction(async (repositories) => {
    if (!(await repositories.account.lockUser(partnerId))) throw createSessionEndedError();
    const storedNote = await repositories.partnerNote.findNote(partnerId, note.id);
    if (storedNote) return toPartnerNote(storedNote);

    if ((await repositories.partnerNote.countNotes(partnerId)) >= MAX_PARTNER_NOTE_COUNT) {
      throw new AppError("limit_reached", `Expected at most ${MAX_PARTNER_NOTE_COUNT} notes`);
    }
    await repositories.partnerNote.insertNote({ ...note, partnerId, createdAt: clock.getNow() });
    return note;
  });
}

export async function updateNote(
  { repositories }: AppDependencies,
  partnerId: string,
  note: PartnerNote,
): Promise<void> {
  const isUpdated = await repositories.partnerNote.updateNote(partnerId, note);
  if (!isUpdated) throw new AppError("not_found", "id: no such note");
}
