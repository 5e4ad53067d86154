import { expect, it } from "vitest";

import { getFieldsByDate, listPeriodBounds, parseJson } from "./helpers";

function parseCycles(...bounds) {
  const cycles = bounds.map(([start, end]) => ({ period_start_date: start, period_end_date: end }));
  return parseJson({ operationalData: { cycles } });
}

function parseEvent(category, subcategory) {
  const event = { date: "2026-03-01 08:00:00.0", category, subcategory };
  return parseJson({ operationalData: { point_events_manual_v2: [event] } });
}

it("reads unsorted cycles with and without an end", () => {
  const result = parseCycles(
    ["2026-03-29 00:00:00.0", null],
    ["2026-03-01 00:00:00.0", "2026-03-05 00:00:00.0"],
  );

  expect(listPeriodBounds(result)).toEqual([
    ["2026-03-01", "2026-03-05"],
    ["2026-03-29", null],
  ]);
});

it("skips and counts the days of a predicted period", () => {
  expect(parseCycles(["2026-11-01", "2026-11-02"])).toMatchObject({
    source: "flo",
    dayLogs: [],
    skippedEntries: [{ reason: "futureDate" }, { reason: "futureDate" }],
  });
});

it("leaves a period with a predicted end open", () => {
  expect(listPeriodBounds(parseCycles(["2026-10-14", "2026-10-18"]))).toEqual([
    ["2026-10-14", null],
  ]);
});

it("names a cycle with an unreadable start", () => {
  const { skippedEntries } = parseCycles(["2026-03-01", null], ["some time ago", null]);

  expect(skippedEntries).toEqual([
    { entryNumber: 2, reason: "invalidDate", value: "some time ago" },
  ]);
});

it("names a cycle of the wrong shape", () => {
  const { skippedEntries } = parseJson({ operationalData: { cycles: [{ id: 7 }] } });

  expect(skippedEntries).toEqual([{ entryNumber: 1, reason: "invalidValue", value: '{"id":7}' }]);
});

it.each([
  ["Symptom", "DrawingPain", { symptoms: { cramps: "mild" } }],
  ["Mood", "Panic", { mood: "anxious" }],
  ["OvulationTest", "Positive", { ovulationTest: "positive" }],
])("reads the event %s %s", (category, subcategory, fields) => {
  expect(getFieldsByDate(parseEvent(category, subcategory))).toEqual({ "2026-03-01": fields });
});

it.each([
  ["Sex", "Protected", "sex"],
  ["PregnancyTest", "Positive", "otherRecord"],
])("skips and counts the event %s %s", (category, subcategory, reason) => {
  expect(parseEvent(category, subcategory)).toMatchObject({
    dayLogs: [],
    skippedEntries: [{ reason }],
  });
});

it("prefers an event's local date", () => {
  const event = {
    date: "2026-03-02T04:30:00Z",
    local_date: "2026-03-01T23:30:00",
    category: "Mood",
    subcategory: "Happy",
  };

  const result = parseJson({
    operationalData: {},
    pointEventsManualData: { point_events_manual_v2: [event] },
  });

  expect(getFieldsByDate(result)).toEqual({ "2026-03-01": { mood: "good" } });
});

it("reads notes without the characters that cannot be stored", () => {
  const result = parseJson({
    operationalData: { notes: [{ date: "2026-03-01", text: "Tea\0\ud800" }] },
  });

  expect(getFieldsByDate(result)).toEqual({ "2026-03-01": { notes: "Tea" } });
});
