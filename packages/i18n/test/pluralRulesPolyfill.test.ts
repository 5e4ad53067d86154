import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { createI18n } from "../createI18n";

const TEST_RESOURCES = {
  en: { days_one: "{{count}} day", days_other: "{{count}} days" },
  es: { days_one: "{{count}} día", days_other: "{{count}} días" },
  ko: { days_other: "{{count}}일" },
  ja: { days_other: "{{count}}日" },
  zh: { days_other: "{{count}}天" },
};

describe("the polyfill on an engine without Intl.PluralRules or Intl.Locale", () => {
  const { PluralRules, Locale } = Intl;

  beforeAll(async () => {
    delete Intl.PluralRules;
    delete Intl.Locale;
    await import("../pluralRulesPolyfill");
  });

  afterAll(() => {
    Object.assign(Intl, { PluralRules, Locale });
  });

  function translateDayCount(language, count) {
    const instance = createI18n(language);
    instance.addResourceBundle("en", "test", TEST_RESOURCES.en);
    instance.addResourceBundle(language, "test", TEST_RESOURCES[language]);
    return instance.t("test:days", { count });
  }

  it.each([
    ["ko", "1일"],
    ["ja", "1日"],
    ["zh", "1天"],
  ])("does not show the English singular in %s", (language, expected) => {
    expect(translateDayCount(language, 1)).toBe(expected);
  });

  it.each([
    ["en", 1, "1 day"],
    ["en", 2, "2 days"],
    ["es", 1, "1 día"],
    ["es", 0, "0 días"],
  ])("selects the %s form for a count of %i", (language, count, expected) => {
    expect(translateDayCount(language, count)).toBe(expected);
  });
});
