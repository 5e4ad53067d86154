import Papa from "papaparse";
import { expect, it } from "vitest";

import { getFieldsByDate, parseText } from "./helpers";

const date = "2026-03-01";

function parseRow(cells) {
  return parseText(Papa.unparse([{ date, "bleeding.value": "", ...cells }]));
}

it.each([
  [{ "bleeding.value": 0 }, { gyn: { unexpectedBleeding: true } }],
  [
    { "bleeding.value": 2, "bleeding.exclude": "FALSE" },
    { periodFlag: "start", isOneDayPeriod: true, flow: "medium" },
  ],
  [
    { "pain.tenderBreasts": "TRUE", "pain.cramps": "false" },
    { symptoms: { breastTenderness: "mild" } },
  ],
  [
    { "mood.stressed": "true", "mood.fatigue": "true" },
    { mood: "onEdge", symptoms: { fatigue: "mild" } },
  ],
  [{ "note.value": "One\nTwo", "pain.note": "Left side" }, { notes: "One\nTwo\nLeft side" }],
])("reads the cells %j", (cells, fields) => {
  expect(getFieldsByDate(parseRow(cells))).toEqual({ [date]: fields });
});

it.each([
  [{ "bleeding.value": 2, "bleeding.exclude": "true" }, "excludedBleeding"],
  [{ "temperature.value": 36.6, "temperature.time": "07:00" }, "temperature"],
  [{ "sex.partner": "true", "sex.note": "Private" }, "sex"],
])("skips the cells %j as one entry", (cells, reason) => {
  expect(parseRow(cells)).toMatchObject({
    source: "drip",
    dayLogs: [],
    skippedEntries: [{ line: 2, date, reason }],
  });
});
