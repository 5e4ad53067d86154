import { describe, expect, it } from "vitest";

import { getFieldsByDate, listPeriodBounds, parseJson } from "./helpers";

const date = "2026-03-01";

describe("measurements.json", () => {
  it("ends a period on its last bleeding day", () => {
    const result = parseJson([
      { type: "period", date, value: { option: "very_heavy" } },
      { type: "period", date: "2026-03-02", value: [{ option: "light" }] },
      { type: "period", date: "2026-03-03", value: { option: "none" } },
    ]);

    expect(listPeriodBounds(result)).toEqual([[date, "2026-03-02"]]);
  });

  it.each([
    ["spotting", { option: "brown" }, { gyn: { unexpectedBleeding: true } }],
    [
      "pain",
      [{ option: "lower_back" }, { option: "migraine" }],
      { symptoms: { backPain: "mild", migraine: "mild" } },
    ],
    ["energy", [{ option: "tired" }], { symptoms: { fatigue: "mild" } }],
    ["tests", [{ option: "ovulation_negative" }], { ovulationTest: "negative" }],
    ["craving", [{ option: "salty" }, { option: "sweet" }], { cravings: ["salty", "sweet"] }],
    ["sleep_duration", { minutes: 440 }, { sleepHours: 7.5 }],
    ["notes", { text: "Long walk" }, { notes: "Long walk" }],
  ])("reads %s", (type, value, fields) => {
    expect(getFieldsByDate(parseJson([{ type, date, value }]))).toEqual({ [date]: fields });
  });

  it("keeps the first mood of a day and counts the second", () => {
    const value = [{ option: "happy" }, { option: "angry" }];

    expect(parseJson([{ type: "feelings", date, value }])).toMatchObject({
      dayLogs: [{ mood: "good" }],
      skippedEntries: [{ reason: "secondValue", date, value: "feelings: angry" }],
    });
  });

  it("reports a sleep duration over 24 hours", () => {
    expect(parseJson([{ type: "sleep_duration", date, value: { minutes: 2000 } }])).toMatchObject({
      dayLogs: [],
      skippedEntries: [{ entryNumber: 1, reason: "invalidValue" }],
    });
  });
});

describe(".cluedata", () => {
  it("reads every category of a day", () => {
    const day = {
      day: "2026-03-01T23:00:00-08:00",
      period: "heavy",
      pain: ["tender_breasts"],
      mood: ["sad"],
      test: "ovulation_test_pos",
    };

    expect(getFieldsByDate(parseJson({ data: [day] }))).toEqual({
      [date]: {
        periodFlag: "start",
        isOneDayPeriod: true,
        flow: "heavy",
        symptoms: { breastTenderness: "mild" },
        mood: "down",
        ovulationTest: "positive",
      },
    });
  });

  it("skips and counts a sex record", () => {
    expect(parseJson({ data: [{ day: date, sex: ["protected"] }] })).toMatchObject({
      source: "clue",
      dayLogs: [],
      skippedEntries: [{ reason: "sex" }],
    });
  });
});
