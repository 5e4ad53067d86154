import { describe, expect, it } from "vitest";

import { DEFAULT_CYCLE_SETTINGS } from "../../cycle";
import { listDates } from "../../date";
import { createLogs, START } from "../../test/builders";
import { buildSharedDay, DEFAULT_SHARING_SETTINGS, SHARING_CATEGORIES } from "..";

const TODAY = "2026-03-24";
const HEADACHE = { symptoms: { headache: "severe" } };
const HISTORY = {
  "2026-02-01": START,
  "2026-02-03": HEADACHE,
  "2026-03-01": START,
  "2026-03-03": HEADACHE,
};
const TODAY_FIELDS = {
  mood: "good",
  symptoms: { acne: "mild" },
  sleepHours: 0,
  sleepQuality: 1,
  cravings: ["salty"],
  gyn: { cystitis: true, notes: "Antibiotics" },
  notes: "Long walk",
  flow: "light",
  exercised: true,
  ovulationTest: "positive",
};
const ALL_OFF = Object.fromEntries(SHARING_CATEGORIES.map((category) => [category, false]));

function buildCard({ today = TODAY, linkedAt = "2026-01-01", settings, ...sharing } = {}) {
  return buildSharedDay({
    dayLogs: createLogs({ ...HISTORY, [TODAY]: TODAY_FIELDS }),
    cycleSettings: { ...DEFAULT_CYCLE_SETTINGS, ...settings },
    sharingSettings: { ...DEFAULT_SHARING_SETTINGS, ...sharing },
    linkedAt,
    today,
  });
}

describe("switches", () => {
  it.each([
    ["cycle", { phase: "luteal", isPeriodNear: false }],
    ["symptoms", { symptoms: { acne: "mild" } }],
    ["mood", { mood: "good" }],
    ["sleep", { sleepHours: 0, sleepQuality: 1 }],
    ["cravings", { cravings: ["salty"] }],
    ["gynecology", { gyn: { cystitis: true, notes: "Antibiotics" } }],
    ["notes", { notes: "Long walk" }],
  ])("%s alone shares %j", (category, expected) => {
    expect(buildCard({ ...ALL_OFF, [category]: true })).toEqual(expected);
  });

  it.each([
    ["today is hidden", { hiddenDates: [TODAY] }],
    ["every switch is off", ALL_OFF],
    ["there is nothing to share", { today: "2026-01-15" }],
    ["today precedes the link", { linkedAt: "2026-03-25" }],
  ])("returns null when %s", (_, options) => {
    expect(buildCard(options)).toBeNull();
  });
});

describe("cycle fields", () => {
  it("shares the period day of a start on the day of linking", () => {
    expect(buildCard({ today: "2026-03-02", linkedAt: "2026-03-01" }).periodDay).toBe(2);
  });

  it.each([
    ["precedes the link", { linkedAt: "2026-03-02" }],
    ["was hidden", { hiddenDates: ["2026-03-01"] }],
  ])("omits the period day when the start %s", (_, options) => {
    expect(buildCard({ today: "2026-03-02", ...options })).toEqual({
      phase: "menstrual",
      isPeriodNear: false,
    });
  });

  it("does not report the period as near 4 days before it", () => {
    expect(buildCard({ today: "2026-03-25" }).isPeriodNear).toBe(false);
  });

  it("gives the same card from 3 days before the expected start through cycle day 60", () => {
    for (const today of listDates("2026-03-26", "2026-04-29")) {
      expect(buildCard({ today })).toEqual({ phase: "luteal", isPeriodNear: true });
    }
  });

  it("reads ovulatory as follicular when the fertile window is hidden", () => {
    expect(
      buildCard({ today: "2026-03-15", settings: { isFertileWindowHidden: true } }).phase,
    ).toBe("follicular");
  });

  it("gives the same card while paused as with the cycle switch off", () => {
    const settings = { pauseRanges: [{ startDate: "2026-03-20", endDate: null }] };
    expect(buildCard({ settings })).toEqual(buildCard({ cycle: false }));
  });
});

describe("pattern alerts", () => {
  it("shares only the symptom and the date", () => {
    expect(buildCard().patternAlerts).toEqual([
      { symptomId: "headache", expectedDate: "2026-03-31" },
    ]);
  });

  it.each([
    ["the symptoms switch is off", { symptoms: false }],
    ["the cycle switch is off", { cycle: false }],
    ["a record precedes the link", { linkedAt: "2026-02-04" }],
    ["a record was hidden", { hiddenDates: ["2026-02-03"] }],
  ])("omits the alert when %s", (_, options) => {
    expect(buildCard(options)).not.toHaveProperty("patternAlerts");
  });
});
