import { localDateSchema, notesSchema } from "@twotide/domain";
import * as z from "zod";

export const MAX_PARTNER_NOTE_COUNT = 2000;

export const partnerNoteFieldsSchema = z.object({
  date: localDateSchema,
  text: notesSchema.trim().min(1),
});
export type PartnerNoteFields = z.infer<typeof partnerNoteFieldsSchema>;

export const partnerNoteSchema = partnerNoteFieldsSchema.extend({ id: z.uuid() });
export type PartnerNote = z.infer<typeof partnerNoteSchema>;

/** Sorted by descending date. */
export const partnerNotesResponseSchema = z.object({ notes: z.array(partnerNoteSchema) });
export type PartnerNotesResponse = z.infer<typeof partnerNotesResponseSchema>;
