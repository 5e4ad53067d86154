import * as z from "zod";

import { PHASES } from "../cycle";
import { localDateSchema } from "../date";
import { dayLogSchema, gynSchema, SYMPTOM_IDS } from "../dayLog";

const { shape } = dayLogSchema;

/** Every field that a partner can receive. A switched-off field and an empty field are both absent. */
export const sharedDaySchema = z
  .object({
    phase: z.enum(PHASES),
    isPeriodNear: z.boolean(),
    periodDay: z.int().min(1),
    mood: shape.mood.unwrap(),
    symptoms: shape.symptoms,
    sleepHours: shape.sleepHours.unwrap(),
    sleepQuality: shape.sleepQuality.unwrap(),
    cravings: shape.cravings,
    gyn: gynSchema.partial(),
    notes: shape.notes,
    patternAlerts: z.array(
      z.object({ symptomId: z.enum(SYMPTOM_IDS), expectedDate: localDateSchema }),
    ),
  })
  .partial();
export type SharedDay = z.infer<typeof sharedDaySchema>;
