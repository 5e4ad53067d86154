import type { ChangedFields } from "./dayLogEditSchema";
import { GYN_FLAGS, SYMPTOM_IDS } from "./dayLogOptions";
import type { DayLog, Gyn } from "./dayLogSchema";

function selectValue<Value>(changedValue: Value | undefined, currentValue: Value): Value {
  return changedValue === undefined ? currentValue : changedValue;
}

function applySymptoms(
  symptoms: DayLog["symptoms"],
  changedSymptoms: ChangedFields["symptoms"] = {},
): DayLog["symptoms"] {
  const nextSymptoms: DayLog["symptoms"] = {};
  for (const symptomId of SYMPTOM_IDS) {
    const severity = selectValue(changedSymptoms[symptomId], symptoms[symptomId]);
    if (severity) nextSymptoms[symptomId] = severity;
  }
  return nextSymptoms;
}

function applyGyn(gyn: Gyn, changedGyn: ChangedFields["gyn"] = {}): Gyn {
  const nextGyn = { ...gyn, notes: selectValue(changedGyn.notes, gyn.notes) ?? "" };
  for (const flag of GYN_FLAGS) nextGyn[flag] = selectValue(changedGyn[flag], gyn[flag]) ?? false;
  return nextGyn;
}

/** An absent field keeps its value and `null` clears it. `updatedAt` is not changed. */
export function applyChangedFields(dayLog: DayLog, changedFields: ChangedFields): DayLog {
  const { dismissedNote } = changedFields;
  return {
    date: dayLog.date,
    periodFlag: selectValue(changedFields.periodFlag, dayLog.periodFlag) ?? "none",
    isOneDayPeriod: selectValue(changedFields.isOneDayPeriod, dayLog.isOneDayPeriod) ?? false,
    flow: selectValue(changedFields.flow, dayLog.flow),
    mood: selectValue(changedFields.mood, dayLog.mood),
    symptoms: applySymptoms(dayLog.symptoms, changedFields.symptoms),
    gyn: applyGyn(dayLog.gyn, changedFields.gyn),
    sleepHours: selectValue(changedFields.sleepHours, dayLog.sleepHours),
    sleepQuality: selectValue(changedFields.sleepQuality, dayLog.sleepQuality),
    cravings: selectValue(changedFields.cravings, dayLog.cravings) ?? [],
    exercised: selectValue(changedFields.exercised, dayLog.exercised),
    exerciseType: selectValue(changedFields.exerciseType, dayLog.exerciseType),
    exerciseCustom: selectValue(changedFields.exerciseCustom, dayLog.exerciseCustom),
    ovulationTest: selectValue(changedFields.ovulationTest, dayLog.ovulationTest),
    notes: selectValue(changedFields.notes, dayLog.notes) ?? "",
    conflictingNotes: dayLog.conflictingNotes.filter(
      ({ field, text }) => field !== dismissedNote?.field || text !== dismissedNote.text,
    ),
    updatedAt: dayLog.updatedAt,
  };
}
