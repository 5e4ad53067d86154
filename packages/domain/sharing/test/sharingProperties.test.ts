import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { addDays } from "../..";
import { assertProperty, fieldArbitraries, historyArbitrary } from "../../test/arbitraries";
import { applyChanges } from "../../test/builders";
import { buildSharedDay, DEFAULT_SHARING_SETTINGS, SHARING_CATEGORIES } from "..";

const CATEGORY_BY_FIELD = {
  symptoms: "symptoms",
  mood: "mood",
  sleepHours: "sleep",
  sleepQuality: "sleep",
  cravings: "cravings",
  gyn: "gynecology",
  notes: "notes",
};

const SWITCH_COMBINATIONS = Array.from({ length: 128 }, (_, bits) =>
  Object.fromEntries(
    SHARING_CATEGORIES.map((category, index) => [category, Boolean(bits & (1 << index))]),
  ),
);

function replacePrivateFields(dayLog, replacement, { sharingSettings, linkedAt }) {
  const isDateShared =
    dayLog.date >= linkedAt && !sharingSettings.hiddenDates.includes(dayLog.date);
  const privateEntries = Object.entries(replacement).filter(
    ([field]) => !(isDateShared && sharingSettings[CATEGORY_BY_FIELD[field]]),
  );
  return { ...dayLog, ...Object.fromEntries(privateEntries) };
}

describe("buildSharedDay", () => {
  it("is byte-identical under all 128 switch combinations when private fields change", () => {
    const arbitraries = {
      history: historyArbitrary,
      todayFields: fc.record(fieldArbitraries),
      replacement: fc.record({
        ...fieldArbitraries,
        conflictingNotes: fc.constant([{ field: "notes", text: "Private" }]),
        updatedAt: fc.constant("2026-01-01T00:00:00.000Z"),
      }),
      linkedDayCount: fc.nat(120),
      hiddenOffsets: fc.array(fc.nat(60), { maxLength: 20, size: "max" }),
    };
    assertProperty(
      arbitraries,
      ({ history, todayFields, replacement, linkedDayCount, hiddenOffsets }) => {
        const { today } = history;
        const dayLogs = applyChanges(history.dayLogs, [
          { date: today, changedFields: todayFields },
        ]);
        const hiddenDates = hiddenOffsets.map((offset) => addDays(today, -offset));
        const linkedAt = addDays(today, -linkedDayCount);
        for (const switches of SWITCH_COMBINATIONS) {
          const input = {
            ...history,
            dayLogs,
            linkedAt,
            sharingSettings: { ...switches, hiddenDates },
          };
          const changedLogs = dayLogs.map((dayLog) =>
            replacePrivateFields(dayLog, replacement, input),
          );
          expect(JSON.stringify(buildSharedDay({ ...input, dayLogs: changedLogs }))).toBe(
            JSON.stringify(buildSharedDay(input)),
          );
        }
      },
      60,
    );
  });

  it("does not reveal the order in which symptoms were logged", () => {
    assertProperty(
      { history: historyArbitrary, symptoms: fieldArbitraries.symptoms },
      ({ history, symptoms }) => {
        const dayLogs = applyChanges(history.dayLogs, [
          { date: history.today, changedFields: { symptoms } },
        ]);
        const reversedLogs = dayLogs.map((dayLog) => ({
          ...dayLog,
          symptoms: Object.fromEntries(Object.entries(dayLog.symptoms).reverse()),
        }));
        const input = {
          ...history,
          dayLogs,
          linkedAt: "2025-01-01",
          sharingSettings: DEFAULT_SHARING_SETTINGS,
        };
        expect(JSON.stringify(buildSharedDay({ ...input, dayLogs: reversedLogs }))).toBe(
          JSON.stringify(buildSharedDay(input)),
        );
      },
    );
  });
});
