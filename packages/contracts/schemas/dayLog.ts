import { dayLogEditSchema, dayLogSchema, localDateSchema } from "@twotide/domain";
import * as z from "zod";

export const MAX_BATCH_EDIT_COUNT = 250;
export const MAX_REQUEST_BYTES = 1024 * 1024;

export const counterSchema = z.int32().min(0);

export const dateParamsSchema = z.object({ date: localDateSchema });

export const putDayLogRequestSchema = dayLogEditSchema
  .omit({ date: true })
  .extend({ recordsEpoch: counterSchema });
export type PutDayLogRequest = z.infer<typeof putDayLogRequestSchema>;

/** The server applies `edits` in order and in one transaction: all of them or none. */
export const dayLogBatchRequestSchema = z.object({
  edits: z.array(dayLogEditSchema).min(1).max(MAX_BATCH_EDIT_COUNT),
  recordsEpoch: counterSchema,
});
export type DayLogBatchRequest = z.infer<typeof dayLogBatchRequestSchema>;

export const dayLogBatchResponseSchema = z.object({ dayLogs: z.array(dayLogSchema) });
export type DayLogBatchResponse = z.infer<typeof dayLogBatchResponseSchema>;

export const dayLogsQuerySchema = z.object({
  sinceRevision: z.coerce.number().pipe(counterSchema).default(0),
});

export const recordsEpochResponseSchema = z.object({
  recordsEpoch: counterSchema,
  recordsDeletedAt: z.iso.datetime().nullable(),
});
export type RecordsEpochResponse = z.infer<typeof recordsEpochResponseSchema>;

/** `revision` is the `sinceRevision` of the next request. */
export const dayLogsResponseSchema = recordsEpochResponseSchema.extend({
  dayLogs: z.array(dayLogSchema),
  revision: counterSchema,
  hasMore: z.boolean(),
  /** Lets a phone with a skewed clock compare its edits with `recordsDeletedAt`. */
  serverTime: z.iso.datetime(),
});
export type DayLogsResponse = z.infer<typeof dayLogsResponseSchema>;
