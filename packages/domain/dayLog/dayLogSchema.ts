import * as z from "zod";

import { type LocalDate, localDateSchema } from "../date";
import { createTextSchema } from "../text";
import {
  EXERCISE_TYPES,
  FLOWS,
  MOODS,
  OVULATION_TEST_RESULTS,
  PERIOD_FLAGS,
  SEVERITIES,
  SLEEP_QUALITIES,
  SYMPTOM_IDS,
} from "./dayLogOptions";

export const MAX_NOTES_LENGTH = 2000;
export const MAX_CRAVING_LENGTH = 40;
export const MAX_CRAVING_COUNT = 20;
export const MAX_EXERCISE_NAME_LENGTH = 40;
export const MAX_SLEEP_HOURS = 24;
export const SLEEP_HOURS_STEP = 0.5;

export const notesSchema = createTextSchema(MAX_NOTES_LENGTH);

export const gynSchema = z.object({
  cystitis: z.boolean(),
  vaginitis: z.boolean(),
  itching: z.boolean(),
  dischargeChange: z.boolean(),
  unexpectedBleeding: z.boolean(),
  sawDoctor: z.boolean(),
  onMedication: z.boolean(),
  notes: notesSchema,
});
export type Gyn = z.infer<typeof gynSchema>;

/** The text that lost when two devices edited the same notes field concurrently. */
export const conflictingNoteSchema = z.object({
  field: z.enum(["notes", "gynNotes"]),
  text: notesSchema,
});
export type ConflictingNote = z.infer<typeof conflictingNoteSchema>;

export const dayLogSchema = z.object({
  date: localDateSchema,
  periodFlag: z.enum(PERIOD_FLAGS),
  isOneDayPeriod: z.boolean(),
  flow: z.enum(FLOWS).nullable(),
  mood: z.enum(MOODS).nullable(),
  symptoms: z.partialRecord(z.enum(SYMPTOM_IDS), z.enum(SEVERITIES)),
  gyn: gynSchema,
  sleepHours: z.number().min(0).max(MAX_SLEEP_HOURS).multipleOf(SLEEP_HOURS_STEP).nullable(),
  sleepQuality: z.literal(SLEEP_QUALITIES).nullable(),
  cravings: z.array(createTextSchema(MAX_CRAVING_LENGTH).min(1)).max(MAX_CRAVING_COUNT),
  exercised: z.boolean().nullable(),
  exerciseType: z.enum(EXERCISE_TYPES).nullable(),
  exerciseCustom: createTextSchema(MAX_EXERCISE_NAME_LENGTH).nullable(),
  ovulationTest: z.enum(OVULATION_TEST_RESULTS).nullable(),
  notes: notesSchema,
  conflictingNotes: z.array(conflictingNoteSchema),
  /** The latest `editedAt` of any field; `null` until the first edit. */
  updatedAt: z.iso.datetime().nullable(),
});
export type DayLog = z.infer<typeof dayLogSchema>;

export function createEmptyDayLog(date: LocalDate): DayLog {
  return {
    date,
    periodFlag: "none",
    isOneDayPeriod: false,
    flow: null,
    mood: null,
    symptoms: {},
    gyn: {
      cystitis: false,
      vaginitis: false,
      itching: false,
      dischargeChange: false,
      unexpectedBleeding: false,
      sawDoctor: false,
      onMedication: false,
      notes: "",
    },
    sleepHours: null,
    sleepQuality: null,
    cravings: [],
    exercised: null,
    exerciseType: null,
    exerciseCustom: null,
    ovulationTest: null,
    notes: "",
    conflictingNotes: [],
    updatedAt: null,
  };
}
