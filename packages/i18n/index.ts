export * from "./createFormatter";
export * from "./createI18n";
export * from "./language";
