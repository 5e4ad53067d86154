import type { Language } from "@twotide/domain";
import { createInstance, type i18n } from "i18next";

import { en } from "./locales/en";
import { es } from "./locales/es";
import { ja } from "./locales/ja";
import { ko } from "./locales/ko";
import { zh } from "./locales/zh";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

export const RESOURCES = { en, ko, ja, zh, es };

/** Returns an initialized instance that holds all five languages. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    resources: RESOURCES,
    lng: language,
    fallbackLng: "en",
    defaultNS: "common",
    initAsync: false,
    // Translations are rendered as native text. Code that writes HTML escapes its own values.
    interpolation: { escapeValue: false },
  });
  return instance;
}
