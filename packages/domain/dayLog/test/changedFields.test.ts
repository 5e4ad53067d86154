import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { assertProperty, fieldArbitraries } from "../../test/arbitraries";
import { applyChanges, createLogs, START } from "../../test/builders";
import {
  applyChangedFields,
  changedFieldsSchema,
  createEmptyDayLog,
  diffDayLogs,
  findDayLog,
  invertChanges,
  isDayLogEmpty,
  listSymptoms,
} from "..";

const EMPTY_LOG = createEmptyDayLog("2026-03-01");
const fields = fc.record(fieldArbitraries, { requiredKeys: [] });
const dayLog = fields.map((changedFields) => applyChangedFields(EMPTY_LOG, changedFields));

describe("applyChangedFields", () => {
  it("changes one symptom and keeps the others", () => {
    const before = { ...EMPTY_LOG, symptoms: { cramps: "mild", acne: "mild" } };
    expect(applyChangedFields(before, { symptoms: { cramps: null } }).symptoms).toEqual({
      acne: "mild",
    });
  });

  it("resets a field to its empty value on null", () => {
    const before = applyChangedFields(EMPTY_LOG, {
      ...START,
      cravings: ["salty"],
      notes: "Tired",
      gyn: { itching: true },
    });
    const cleared = { periodFlag: null, cravings: null, notes: null, gyn: { itching: null } };
    expect(applyChangedFields(before, cleared)).toEqual(EMPTY_LOG);
  });
});

describe("diffDayLogs", () => {
  it("returns valid changed fields that turn one log into the other", () => {
    assertProperty({ before: dayLog, after: dayLog }, ({ before, after }) => {
      const changedFields = changedFieldsSchema.parse(diffDayLogs(before, after));
      expect(applyChangedFields(before, changedFields)).toEqual(after);
    });
  });

  it("returns no field for equal logs", () => {
    assertProperty({ before: dayLog }, ({ before }) => {
      expect(diffDayLogs(before, structuredClone(before))).toEqual({});
    });
  });
});

describe("invertChanges", () => {
  it("restores every log, also after several changes to one date", () => {
    const change = fc.record({
      date: fc.constantFrom("2026-03-01", "2026-03-02"),
      changedFields: fields,
    });
    assertProperty({ stored: dayLog, changes: fc.array(change) }, ({ stored, changes }) => {
      const [restored, ...created] = applyChanges(
        [stored],
        [...changes, ...invertChanges([stored], changes)],
      );
      expect(restored).toEqual(stored);
      expect(created.every(isDayLogEmpty)).toBe(true);
    });
  });
});

describe("isDayLogEmpty", () => {
  it("ignores updatedAt", () => {
    expect(isDayLogEmpty({ ...EMPTY_LOG, updatedAt: "2026-03-01T10:00:00.000Z" })).toBe(true);
  });

  it.each([
    { sleepHours: 0 },
    { exercised: false },
    { cravings: ["salty"] },
    { symptoms: { acne: "mild" } },
    { gyn: { ...EMPTY_LOG.gyn, sawDoctor: true } },
    { conflictingNotes: [{ field: "notes", text: "Tired" }] },
  ])("is false with %j", (loggedFields) => {
    expect(isDayLogEmpty({ ...EMPTY_LOG, ...loggedFields })).toBe(false);
  });
});

describe("findDayLog", () => {
  const dayLogs = createLogs({ "2026-03-01": START, "2026-03-03": {}, "2026-03-09": {} });

  it.each(dayLogs)("finds the log of $date", (expected) => {
    expect(findDayLog(dayLogs, expected.date)).toBe(expected);
  });

  it.each(["2026-02-28", "2026-03-02", "2026-03-10"])("returns undefined for %s", (date) => {
    expect(findDayLog(dayLogs, date)).toBeUndefined();
  });
});

describe("listSymptoms", () => {
  it("sorts by severity, then in catalog order", () => {
    const symptoms = listSymptoms({ fatigue: "severe", cramps: "mild", nausea: "severe" });
    expect(symptoms.map(({ symptomId }) => symptomId)).toEqual(["nausea", "fatigue", "cramps"]);
  });
});
