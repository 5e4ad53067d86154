import {
  countDaysBetween,
  type DayLog,
  type Gyn,
  type LocalDate,
  listSymptoms,
} from "@twotide/domain";

import { generateHistory } from "./generateHistory";

type FixedFields = Partial<Omit<DayLog, "gyn">> & { gyn?: Partial<Gyn> };

const TODAY_CYCLE_DAY = 24;
const PREVIOUS_CYCLE_LENGTH = 28;
const EXPECTED_CYCLE_LENGTH = 28;
const COMPLETED_CYCLE_LENGTHS = [27, 29, 29, 27, 30, 26, 28, PREVIOUS_CYCLE_LENGTH];

export const COUPLE_HISTORY_DAY_COUNT = COMPLETED_CYCLE_LENGTHS.reduce(
  (dayCount, cycleLength) => dayCount + cycleLength,
  TODAY_CYCLE_DAY,
);

/** Keyed by cycle day. */
const CURRENT_CYCLE_FIELDS: Record<number, FixedFields> = {
  2: { mood: "drained", symptoms: { cramps: "severe", backPain: "moderate" } },
  3: {
    mood: "drained",
    symptoms: { headache: "severe", cramps: "mild" },
    notes: "Day three again. Lay down with the lights off.",
  },
  13: { ovulationTest: "negative" },
  14: { ovulationTest: "positive" },
  [TODAY_CYCLE_DAY]: {
    mood: "drained",
    symptoms: { bloating: "moderate", fatigue: "mild" },
    sleepHours: 6.5,
    sleepQuality: 3,
    cravings: ["chocolate"],
    notes: "Long day. Looking forward to the sofa.",
  },
};

/** Keyed by cycle day. */
const PREVIOUS_CYCLE_FIELDS: Record<number, FixedFields> = {
  3: { mood: "down", symptoms: { headache: "severe" } },
  15: { mood: "anxious", gyn: { cystitis: true, notes: "Burning since the morning." } },
  16: {
    gyn: {
      cystitis: true,
      sawDoctor: true,
      onMedication: true,
      notes: "Saw Dr. Han and got a prescription. Go back if it returns.",
    },
  },
  17: { gyn: { onMedication: true } },
  18: { gyn: { onMedication: true, notes: "Much better. Ask about the headaches next visit." } },
};

function applyFixedFields(dayLog: DayLog, fields: FixedFields = {}): DayLog {
  return { ...dayLog, ...fields, gyn: { ...dayLog.gyn, ...fields.gyn } };
}

function limitSymptomsToMild(dayLog: DayLog): DayLog {
  const entries = listSymptoms(dayLog.symptoms).map(({ symptomId }) => [symptomId, "mild"]);
  return { ...dayLog, symptoms: Object.fromEntries(entries) };
}

/**
 * Eight cycles that average 28 days, and `today` as day 24 of the ninth. The only repeating
 * pattern is a severe headache on period day 3: the previous cycle's other symptoms are mild.
 */
export function generateCoupleHistory(today: LocalDate): DayLog[] {
  const dayLogs = generateHistory({
    today,
    dayCount: COUPLE_HISTORY_DAY_COUNT,
    seed: 1,
    cycleLengths: [...COMPLETED_CYCLE_LENGTHS, EXPECTED_CYCLE_LENGTH],
  });

  return dayLogs.map((dayLog) => {
    const currentCycleDay = TODAY_CYCLE_DAY - countDaysBetween(dayLog.date, today);
    const previousCycleDay = currentCycleDay + PREVIOUS_CYCLE_LENGTH;
    if (currentCycleDay >= 1) {
      return applyFixedFields(dayLog, CURRENT_CYCLE_FIELDS[currentCycleDay]);
    }
    if (previousCycleDay < 1) return dayLog;
    return applyFixedFields(limitSymptomsToMild(dayLog), PREVIOUS_CYCLE_FIELDS[previousCycleDay]);
  });
}
