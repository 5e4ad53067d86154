import * as z from "zod";

import { instantSchema, type LocalDate, localDateSchema } from "../date";
import { SEVERITIES, SYMPTOM_IDS } from "./dayLogOptions";
import { conflictingNoteSchema, dayLogSchema, notesSchema } from "./dayLogSchema";

const { shape } = dayLogSchema;
const flagSchema = z.boolean().nullable();

/** Part of a DayLog. Each symptom and gynecology flag is a separate field, and `null` clears. */
export const changedFieldsSchema = z
  .strictObject({
    periodFlag: shape.periodFlag.nullable(),
    isOneDayPeriod: flagSchema,
    flow: shape.flow,
    mood: shape.mood,
    symptoms: z.partialRecord(z.enum(SYMPTOM_IDS), z.enum(SEVERITIES).nullable()),
    gyn: z
      .strictObject({
        cystitis: flagSchema,
        vaginitis: flagSchema,
        itching: flagSchema,
        dischargeChange: flagSchema,
        unexpectedBleeding: flagSchema,
        sawDoctor: flagSchema,
        onMedication: flagSchema,
        notes: notesSchema.nullable(),
      })
      .partial(),
    sleepHours: shape.sleepHours,
    sleepQuality: shape.sleepQuality,
    cravings: shape.cravings.nullable(),
    exercised: shape.exercised,
    exerciseType: shape.exerciseType,
    exerciseCustom: shape.exerciseCustom,
    ovulationTest: shape.ovulationTest,
    notes: notesSchema.nullable(),
    /** Removes this entry from `conflictingNotes`. */
    dismissedNote: conflictingNoteSchema,
  })
  .partial();
export type ChangedFields = z.infer<typeof changedFieldsSchema>;

export type DayLogChange = { date: LocalDate; changedFields: ChangedFields };

export const dayLogEditSchema = z.object({
  date: localDateSchema,
  changedFields: changedFieldsSchema,
  editedAt: instantSchema,
  /** The text that the device showed before this edit, used to detect concurrent edits. */
  replacedText: z.strictObject({ notes: notesSchema, gynNotes: notesSchema }).partial().optional(),
});
export type DayLogEdit = z.infer<typeof dayLogEditSchema>;
