import * as z from "zod";

import { localDateSchema } from "../date";

export const MIN_CYCLE_LENGTH = 15;
export const MAX_CYCLE_LENGTH = 60;
export const MIN_PERIOD_LENGTH = 1;
export const MAX_TYPICAL_PERIOD_LENGTH = 10;
const MAX_LIST_LENGTH = 1000;

/** `endDate` is the day on which predictions resumed, or `null` while they are paused. */
const pauseRangeSchema = z
  .object({ startDate: localDateSchema, endDate: localDateSchema.nullable() })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ["endDate"],
    message: "Expected endDate on or after startDate",
  });

export const cycleSettingsSchema = z.object({
  typicalCycleLength: z.int().min(MIN_CYCLE_LENGTH).max(MAX_CYCLE_LENGTH),
  typicalPeriodLength: z.int().min(MIN_PERIOD_LENGTH).max(MAX_TYPICAL_PERIOD_LENGTH),
  excludedCycleStarts: z.array(localDateSchema).max(MAX_LIST_LENGTH),
  /** Long cycles that the tracker confirmed, so the unlogged-period question is not repeated. */
  confirmedCycleStarts: z.array(localDateSchema).max(MAX_LIST_LENGTH),
  pauseRanges: z.array(pauseRangeSchema).max(MAX_LIST_LENGTH),
  isFertileWindowHidden: z.boolean(),
});
export type CycleSettings = z.infer<typeof cycleSettingsSchema>;

export const DEFAULT_CYCLE_SETTINGS: CycleSettings = {
  typicalCycleLength: 28,
  typicalPeriodLength: 5,
  excludedCycleStarts: [],
  confirmedCycleStarts: [],
  pauseRanges: [],
  isFertileWindowHidden: false,
};
