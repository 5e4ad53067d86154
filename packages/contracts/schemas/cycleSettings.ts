import { cycleSettingsSchema, instantSchema } from "@twotide/domain";
import * as z from "zod";

import { counterSchema } from "./dayLog";

/**
 * Only the changed settings. The latest `editedAt` wins per field; it defaults to the server's
 * time, and `recordsEpoch` to the current epoch.
 */
export const putCycleSettingsRequestSchema = z
  .strictObject({
    ...cycleSettingsSchema.shape,
    editedAt: instantSchema,
    recordsEpoch: counterSchema,
  })
  .partial();
export type PutCycleSettingsRequest = z.infer<typeof putCycleSettingsRequestSchema>;
