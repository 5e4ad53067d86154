import { localDateSchema } from "@twotide/domain";
import * as z from "zod";

import { contentIdSchema } from "./identifier";

export const coachingDoneRequestSchema = z.object({ id: z.uuid(), suggestionId: contentIdSchema });
export type CoachingDoneRequest = z.infer<typeof coachingDoneRequestSchema>;

export const coachingDoneSchema = coachingDoneRequestSchema.extend({
  date: localDateSchema,
  doneAt: z.iso.datetime(),
});
export type CoachingDone = z.infer<typeof coachingDoneSchema>;

/** The link's latest records, newest first. */
export const coachingRecordsResponseSchema = z.object({ records: z.array(coachingDoneSchema) });
export type CoachingRecordsResponse = z.infer<typeof coachingRecordsResponseSchema>;
