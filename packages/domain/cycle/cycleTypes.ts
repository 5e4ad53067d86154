import type { LocalDate } from "../date";
import type { DayLog } from "../dayLog";

/** The only DayLog fields that cycle analysis reads. */
export type CycleLog = Pick<
  DayLog,
  "date" | "periodFlag" | "isOneDayPeriod" | "ovulationTest" | "symptoms"
>;

export type Period = {
  startDate: LocalDate;
  /** The day on which End closed the period, or `null` without an End. */
  endDate: LocalDate | null;
  /** Every day from `startDate` through this one is a logged period day. */
  lastMarkedDate: LocalDate;
};

export type FertileWindow = {
  ovulationDate: LocalDate;
  isOvulationFromTest: boolean;
  fertileStart: LocalDate;
  fertileEnd: LocalDate;
};

export type Cycle = Period & {
  /** Counts logged period days, not assumed ones. */
  periodLength: number;
  /** The last period day, including the days that are assumed without an End. */
  lastPeriodDate: LocalDate;
  /** `null` for the current cycle. */
  cycleLength: number | null;
  /** The day before the next start; `null` for the current cycle. */
  lastCycleDate: LocalDate | null;
  /** `manual`: listed in `excludedCycleStarts`. `pause`: overlaps one of `pauseRanges`. */
  exclusion: "manual" | "pause" | null;
  /** `null` when a pause suppresses it or the cycle is too short to contain it. */
  fertileWindow: FertileWindow | null;
};

export type CycleAverages = {
  avgCycle: number;
  /** The lengths behind `avgCycle`, oldest first. Empty when it is assumed. */
  averagedLengths: number[];
  /** Why `avgCycle` is the typical length from the settings; `null` for a real average. */
  assumedReason: "noCompletedCycle" | "noValidCycle" | null;
  /** The usual period length: the mean of recent ended periods, else the typical length. */
  avgPeriod: number;
  /** The number of periods behind `avgPeriod`; 0 when it is assumed. */
  averagedPeriodCount: number;
};

export type Prediction = CycleAverages &
  FertileWindow & { nextStart: LocalDate; earliestStart: LocalDate; latestStart: LocalDate };
