import { LANGUAGES, type Language } from "@twotide/domain";

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  ko: "한국어",
  ja: "日本語",
  zh: "简体中文",
  es: "Español",
};

function findLanguage(languageTag: string): Language | undefined {
  return LANGUAGES.find((language) => language === languageTag.split("-")[0]);
}

/** Returns the first supported language of `deviceLanguageTags`, or English. */
export function selectDefaultLanguage(deviceLanguageTags: string[]): Language {
  return deviceLanguageTags.map(findLanguage).find(Boolean) ?? "en";
}

/** Returns the device's regional variant of `language` (such as en-GB) for date and number formats. */
export function selectFormatLocale(language: Language, deviceLanguageTags: string[]): string {
  if (language === "zh") return "zh-CN"; // The text is Simplified Chinese in every region.
  return deviceLanguageTags.find((tag) => findLanguage(tag) === language) ?? language;
}
