import {
  type DayLog,
  EXERCISE_TYPES,
  FLOWS,
  GYN_FLAGS,
  listSymptoms,
  MOODS,
  OVULATION_TEST_RESULTS,
  PERIOD_FLAGS,
} from "@twotide/domain";

import { createTermLookup, parseNumber } from "../parse/vocabulary";

type CsvColumn = {
  header: string;
  formatCell: (dayLog: DayLog) => string | number | null;
  /** Returns unvalidated ChangedFields. */
  parseCell: (text: string) => unknown;
};

function formatBoolean(flag: boolean | null): string | null {
  if (flag === null) return null;
  return flag ? "yes" : "no";
}

/** Returns other text unchanged, so that validation reports it. */
function parseBoolean(text: string): boolean | string {
  const word = text.trim().toLowerCase();
  return word === "yes" || word === "no" ? word === "yes" : text;
}

function createOptionColumn(
  field: "periodFlag" | "flow" | "mood" | "exerciseType" | "ovulationTest",
  options: readonly string[],
): CsvColumn {
  const findOption = createTermLookup(options.map((option) => [option, option]));
  return {
    header: field,
    formatCell: (dayLog) => (dayLog[field] === "none" ? null : dayLog[field]),
    parseCell: (text) => ({ [field]: findOption(text) ?? text }),
  };
}

function createNumberColumn(field: "sleepHours" | "sleepQuality"): CsvColumn {
  return {
    header: field,
    formatCell: (dayLog) => dayLog[field],
    parseCell: (text) => ({ [field]: parseNumber(text) }),
  };
}

function createTextColumn(field: "exerciseCustom" | "notes"): CsvColumn {
  return {
    header: field,
    formatCell: (dayLog) => dayLog[field],
    parseCell: (text) => ({ [field]: text }),
  };
}

function parseSymptoms(text: string): unknown {
  const pairs = text.split(",").map((pair) => pair.split(":").map((part) => part.trim()));
  return { symptoms: Object.fromEntries(pairs.map(([id, severity = ""]) => [id, severity])) };
}

/** The columns of Twotide's CSV that an import writes back. Their headers are part of the format. */
export const CSV_COLUMNS: CsvColumn[] = [
  createOptionColumn("periodFlag", PERIOD_FLAGS),
  {
    header: "isOneDayPeriod",
    formatCell: ({ isOneDayPeriod }) => formatBoolean(isOneDayPeriod || null),
    parseCell: (text) => ({ isOneDayPeriod: parseBoolean(text) }),
  },
  createOptionColumn("flow", FLOWS),
  createOptionColumn("mood", MOODS),
  {
    header: "symptoms",
    formatCell: ({ symptoms }) =>
      listSymptoms(symptoms)
        .map(({ symptomId, severity }) => `${symptomId}: ${severity}`)
        .join(", "),
    parseCell: parseSymptoms,
  },
  ...GYN_FLAGS.map(
    (flag): CsvColumn => ({
      header: flag,
      formatCell: ({ gyn }) => formatBoolean(gyn[flag] || null),
      parseCell: (text) => ({ gyn: { [flag]: parseBoolean(text) } }),
    }),
  ),
  {
    header: "gynNotes",
    formatCell: ({ gyn }) => gyn.notes,
    parseCell: (notes) => ({ gyn: { notes } }),
  },
  createNumberColumn("sleepHours"),
  createNumberColumn("sleepQuality"),
  {
    header: "cravings",
    formatCell: ({ cravings }) => cravings.join("\n"),
    parseCell: (text) => ({ cravings: text.split("\n") }),
  },
  {
    header: "exercised",
    formatCell: ({ exercised }) => formatBoolean(exercised),
    parseCell: (text) => ({ exercised: parseBoolean(text) }),
  },
  createOptionColumn("exerciseType", EXERCISE_TYPES),
  createTextColumn("exerciseCustom"),
  createOptionColumn("ovulationTest", OVULATION_TEST_RESULTS),
  createTextColumn("notes"),
];
