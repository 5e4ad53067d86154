import { describe, expect, it } from "vitest";

import { selectDefaultLanguage, selectFormatLocale } from "../language";

describe("selectDefaultLanguage", () => {
  it.each([
    ["ko-KR", "ko"],
    ["ja", "ja"],
    ["zh-Hant-TW", "zh"],
    ["es-419", "es"],
  ])("maps %s to %s", (languageTag, expected) => {
    expect(selectDefaultLanguage([languageTag])).toBe(expected);
  });

  it("selects the first supported language", () => {
    expect(selectDefaultLanguage(["fr-FR", "es-ES", "en-US"])).toBe("es");
  });

  it("falls back to English when no language is supported", () => {
    expect(selectDefaultLanguage(["fr-FR"])).toBe("en");
  });

  it("does not read Konkani (kok) as Korean (ko)", () => {
    expect(selectDefaultLanguage(["kok-IN"])).toBe("en");
  });
});

describe("selectFormatLocale", () => {
  it("selects the device's regional variant of the language", () => {
    expect(selectFormatLocale("en", ["ko-KR", "en-GB", "en-US"])).toBe("en-GB");
  });

  it("falls back to the language when the device has no variant of it", () => {
    expect(selectFormatLocale("es", ["en-US"])).toBe("es");
  });

  it("formats Chinese as Simplified on a Traditional Chinese device", () => {
    expect(selectFormatLocale("zh", ["zh-Hant-TW"])).toBe("zh-CN");
  });
});
