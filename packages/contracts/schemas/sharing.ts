import {
  localDateSchema,
  sharedDaySchema,
  sharingSwitchesSchema,
  timeZoneSchema,
} from "@twotide/domain";
import * as z from "zod";

/** Only the changed switches, `{ hideDate, timeZone }` or `{ unhideDate }`. */
export const putSharingRequestSchema = z
  .strictObject({
    ...sharingSwitchesSchema.shape,
    hideDate: localDateSchema,
    timeZone: timeZoneSchema,
    unhideDate: localDateSchema,
  })
  .partial()
  .refine((request) => (request.hideDate === undefined) === (request.timeZone === undefined), {
    path: ["timeZone"],
    message: "Expected hideDate and timeZone together",
  });
export type PutSharingRequest = z.infer<typeof putSharingRequestSchema>;

export const sharedTodayResponseSchema = z.object({
  date: localDateSchema,
  sharedDay: sharedDaySchema.nullable(),
});
export type SharedTodayResponse = z.infer<typeof sharedTodayResponseSchema>;
