import { afterEach, describe, expect, it, vi } from "vitest";

import { createFormatter } from "../createFormatter";

const DATE = "2027-03-24";

describe("formatDate", () => {
  afterEach(() => vi.unstubAllEnvs());

  it.each([
    ["short", "Mar 24"],
    ["shortWithYear", "Mar 24, 2027"],
    ["shortWithWeekday", "Wed, Mar 24"],
    ["long", "March 24"],
    ["longWithYear", "March 24, 2027"],
    ["longWithWeekday", "Wednesday, March 24"],
    ["month", "March"],
    ["monthShort", "Mar"],
    ["monthWithYear", "March 2027"],
    ["year", "2027"],
    ["weekdayShort", "Wed"],
    ["weekdayNarrow", "W"],
  ])("formats the %s style as %s", (style, expected) => {
    expect(createFormatter("en-US", "UTC").formatDate(DATE, style)).toBe(expected);
  });

  it.each([
    ["en-GB", "24 March"],
    ["ko", "3월 24일"],
    ["ja", "3月24日"],
    ["zh-CN", "3月24日"],
    ["es", "24 de marzo"],
  ])("follows the %s locale", (locale, expected) => {
    expect(createFormatter(locale, "UTC").formatDate(DATE, "long")).toBe(expected);
  });

  it.each(["Pacific/Pago_Pago", "Pacific/Kiritimati"])("keeps the calendar day in %s", (zone) => {
    vi.stubEnv("TZ", zone);

    expect(createFormatter("en-US", zone).formatDate(DATE, "short")).toBe("Mar 24");
  });

  it("does not reuse the format of an earlier style", () => {
    const { formatDate } = createFormatter("en-US", "UTC");
    formatDate(DATE, "short");

    expect(formatDate(DATE, "year")).toBe("2027");
  });
});

describe("formatDateRange", () => {
  const { formatDateRange } = createFormatter("en-US", "UTC");

  it("joins two short dates by default", () => {
    expect(formatDateRange(DATE, "2027-04-02")).toBe("Mar 24 – Apr 2");
  });

  it("applies the style to both dates", () => {
    expect(formatDateRange(DATE, "2027-04-02", "long")).toBe("March 24 – April 2");
  });

  it("shows a one-day range as one date", () => {
    expect(formatDateRange(DATE, DATE)).toBe("Mar 24");
  });
});

describe("formatTime", () => {
  const instant = "2027-03-24T09:40:00Z";

  it("converts the instant to the given time zone", () => {
    // ICU versions differ in the kind of space before "PM".
    expect(createFormatter("en-US", "Asia/Seoul").formatTime(instant)).toMatch(/^6:40\sPM$/);
  });

  it("uses a 24-hour clock where the locale does", () => {
    expect(createFormatter("ja", "Asia/Tokyo").formatTime(instant)).toBe("18:40");
  });
});

describe("formatNumber", () => {
  it.each([
    ["es-ES", "6,5"],
    ["es-MX", "6.5"],
  ])("uses the decimal separator of %s", (locale, expected) => {
    expect(createFormatter(locale, "UTC").formatNumber(6.5)).toBe(expected);
  });
});

describe("formatPercent", () => {
  it("rounds a ratio to a whole percentage", () => {
    expect(createFormatter("en-US", "UTC").formatPercent(2 / 3)).toBe("67%");
  });
});
