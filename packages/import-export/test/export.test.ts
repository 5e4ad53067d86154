import { createEmptyDayLog } from "@twotide/domain";
import fc from "fast-check";
import Papa from "papaparse";
import { describe, expect, it } from "vitest";

import { createCsvExport, createJsonExport } from "../index";
import {
  createDayLogsArbitrary,
  csvTextArbitrary,
  PROPERTY_OPTIONS,
  recordsArbitrary,
} from "./arbitraries";
import {
  createRecords,
  getFieldsByDate,
  importText,
  NO_RECORDS,
  planText,
  readFixture,
} from "./helpers";

describe("JSON", () => {
  it("imports into a new account as identical records", () => {
    const property = fc.property(recordsArbitrary, (records) => {
      expect(importText(createJsonExport(records))).toEqual(records);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it("imports every field of a version 1 file", () => {
    const text = readFixture("twotide-v1.json");
    const { dayLogs, cycleSettings, anniversaries } = JSON.parse(text);

    expect(importText(text)).toMatchObject({
      dayLogs: dayLogs.map((dayLog) => ({ ...dayLog, updatedAt: null })),
      cycleSettings,
      anniversaries,
    });
  });

  it("imports back a note that contains the replacement character", () => {
    const records = createRecords({ "2026-03-01": { notes: "Pasted \uFFFD text" } });

    expect(importText(createJsonExport(records))).toEqual(records);
  });
});

describe("CSV", () => {
  const dayLogsArbitrary = createDayLogsArbitrary(csvTextArbitrary);

  it.each([".", ","])(
    "imports back identically with the decimal separator %s",
    (decimalSeparator) => {
      const nonEmptyLogsArbitrary = dayLogsArbitrary.filter((dayLogs) => dayLogs.length > 0);
      const property = fc.property(nonEmptyLogsArbitrary, (dayLogs) => {
        expect(importText(createCsvExport({ dayLogs, decimalSeparator })).dayLogs).toEqual(dayLogs);
      });

      fc.assert(property, PROPERTY_OPTIONS);
    },
  );

  it("imports every field of a version 1 file", () => {
    const expectedFields = getFieldsByDate(JSON.parse(readFixture("twotide-v1.json")));

    expect(getFieldsByDate(importText(readFixture("twotide-v1.csv")))).toEqual(expectedFields);
  });

  it.each([",", ";", "\t"])("has no formula cell when it is split on %j", (delimiter) => {
    const property = fc.property(dayLogsArbitrary, (dayLogs) => {
      const cells = Papa.parse(createCsvExport({ dayLogs }), { delimiter }).data.flat();

      expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it("reads an option that was retyped in another letter case", () => {
    const records = importText("date,periodFlag,mood\n2026-03-01,Start,On edge");

    expect(getFieldsByDate(records)).toEqual({
      "2026-03-01": { periodFlag: "start", mood: "onEdge" },
    });
  });

  it("escapes a formula on every line of a note", () => {
    const text = createCsvExport(createRecords({ "2026-03-01": { notes: "=1+1\n@SUM(A1)" } }));

    expect(text).toContain(`"'=1+1\n'@SUM(A1)"`);
  });

  it("starts with the byte order mark that Excel needs for UTF-8", () => {
    expect(createCsvExport(NO_RECORDS)).toMatch(/^\uFEFFdate,/);
  });

  it("uses semicolons in a region with a decimal comma", () => {
    const { dayLogs } = createRecords({ "2026-03-01": { sleepHours: 7.5 } });

    expect(createCsvExport({ dayLogs, decimalSeparator: "," })).toContain(";7,5;");
  });
});

describe.each([
  ["JSON", createJsonExport],
  ["CSV", createCsvExport],
])("%s content", (_format, createExport) => {
  it("has no intimate days", () => {
    expect(createExport({ ...NO_RECORDS, intimateDates: ["2026-02-14"] })).not.toContain(
      "2026-02-14",
    );
  });

  it("has the text of a conflicting note, which an import then reports", () => {
    const conflictingNotes = [{ field: "notes", text: "From the other phone" }];
    const dayLogs = [{ ...createEmptyDayLog("2026-03-01"), conflictingNotes }];

    const { preview } = planText(createExport({ ...NO_RECORDS, dayLogs }));

    expect(preview.skippedGroups).toMatchObject([
      {
        reason: "conflictingNote",
        entries: [{ date: "2026-03-01", value: "From the other phone" }],
      },
    ]);
  });
});
