import fc from "fast-check";
import { afterEach, describe, expect, it, vi } from "vitest";

import {
  addDays,
  countDaysBetween,
  getCycleStatus,
  getDateInTimeZone,
  getInstantInTimeZone,
  listMonthWeeks,
  localDateSchema,
} from "../..";
import { assertProperty, historyArbitrary } from "../../test/arbitraries";
import { analyzeFields, analyzeLogs, START } from "../../test/builders";

const timeZone = fc.constantFrom(...Intl.supportedValuesOf("timeZone"));
const instant = fc.date({
  min: new Date("1990-01-01"),
  max: new Date("2100-01-01"),
  noInvalidDate: true,
});

afterEach(() => vi.unstubAllEnvs());

describe("getDateInTimeZone", () => {
  it("keeps a start at 21:30 in Toronto on its local date", () => {
    const today = getDateInTimeZone(new Date("2026-04-28T21:30:00-04:00"), "America/Toronto");
    const { cycles, prediction } = analyzeFields({ [today]: START }, today);
    expect([cycles[0].startDate, prediction.nextStart]).toEqual(["2026-04-28", "2026-05-26"]);
  });

  it("counts cycle day 9 just after midnight following a clock change", () => {
    const today = getDateInTimeZone(new Date("2026-03-09T00:10:00-04:00"), "America/New_York");
    expect(getCycleStatus(analyzeFields({ "2026-03-01": START }, today)).cycleDay).toBe(9);
  });

  it("agrees with the device's calendar in every time zone", () => {
    assertProperty({ instant, timeZone }, (input) => {
      vi.stubEnv("TZ", input.timeZone);
      expect(getDateInTimeZone(input.instant, input.timeZone).split("-").map(Number)).toEqual([
        input.instant.getFullYear(),
        input.instant.getMonth() + 1,
        input.instant.getDate(),
      ]);
    });
  });
});

describe("getInstantInTimeZone", () => {
  it.each([
    ["2026-03-08", "America/Los_Angeles", "-07:00"],
    ["2026-04-04", "Pacific/Auckland", "+13:00"],
    ["2026-04-05", "Pacific/Auckland", "+12:00"],
    ["2026-01-10", "America/Anchorage", "-09:00"],
    ["2026-01-10", "Asia/Kathmandu", "+05:45"],
  ])("puts 09:00 on %s in %s at the offset %s", (date, zoneName, expectedOffset) => {
    expect(getInstantInTimeZone(date, 9, zoneName)).toEqual(
      new Date(`${date}T09:00${expectedOffset}`),
    );
  });

  it("agrees with the device's clock in every time zone", () => {
    assertProperty({ instant, timeZone }, (input) => {
      vi.stubEnv("TZ", input.timeZone);
      const date = getDateInTimeZone(input.instant, input.timeZone);
      expect(getInstantInTimeZone(date, 9, input.timeZone)).toEqual(new Date(`${date}T09:00`));
    });
  });
});

describe("date arithmetic", () => {
  it.each([
    ["2028-02-28", 1, "2028-02-29"],
    ["2026-02-28", 1, "2026-03-01"],
    ["2026-01-01", -1, "2025-12-31"],
  ])("adds to %s %i days to get %s", (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  it("counts the days that were added, in every device time zone", () => {
    assertProperty(
      { instant, timeZone, dayCount: fc.integer({ min: -4000, max: 4000 }) },
      (input) => {
        vi.stubEnv("TZ", input.timeZone);
        const date = getDateInTimeZone(input.instant, input.timeZone);
        const shiftedDate = localDateSchema.parse(addDays(date, input.dayCount));
        expect(countDaysBetween(date, shiftedDate)).toBe(input.dayCount);
      },
    );
  });

  it("gives the same cycle analysis in every device time zone", () => {
    assertProperty({ history: historyArbitrary, timeZone }, (input) => {
      const { dayLogs, today, cycleSettings } = input.history;
      vi.stubEnv("TZ", "UTC");
      const expected = analyzeLogs(dayLogs, today, cycleSettings).analysis;
      vi.stubEnv("TZ", input.timeZone);
      expect(analyzeLogs(dayLogs, today, cycleSettings).analysis).toEqual(expected);
    });
  });
});

describe("listMonthWeeks", () => {
  it.each([
    [0, 1],
    [1, 7],
  ])("with first weekday %i puts 2026-02-01 in column %i", (firstWeekday, column) => {
    expect(listMonthWeeks("2026-02", firstWeekday)[0][column - 1]).toBe("2026-02-01");
  });
});

describe("localDateSchema", () => {
  it.each(["2026-02-30", "today", "2026-1-1", "1949-12-31"])("rejects %s", (date) => {
    expect(localDateSchema.safeParse(date).success).toBe(false);
  });
});
