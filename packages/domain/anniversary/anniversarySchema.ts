import * as z from "zod";

import { createTextSchema } from "../text";

export const MAX_ANNIVERSARY_TITLE_LENGTH = 60;
export const MAX_ANNIVERSARY_COUNT = 200;
const LEAP_YEAR = 2000;

function isDayOfMonth({ month, day }: { month: number; day: number }): boolean {
  return new Date(Date.UTC(LEAP_YEAR, month - 1, day)).getUTCDate() === day;
}

export const anniversaryFieldsSchema = z
  .object({
    month: z.int().min(1).max(12),
    day: z.int().min(1).max(31),
    title: createTextSchema(MAX_ANNIVERSARY_TITLE_LENGTH).trim().min(1),
  })
  .refine(isDayOfMonth, { path: ["day"], message: "Expected a day that exists in month" });
export type AnniversaryFields = z.infer<typeof anniversaryFieldsSchema>;

export const anniversarySchema = anniversaryFieldsSchema.safeExtend({ id: z.uuid() });
export type Anniversary = z.infer<typeof anniversarySchema>;
