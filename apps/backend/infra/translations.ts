import { createI18n } from "@twotide/i18n";

/** Shared by all requests, so callers use `getFixedT` and never `changeLanguage`. */
export const translations = createI18n("en");
