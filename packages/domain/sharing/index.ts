export * from "./sharedDaySchema";
export * from "./sharingSettings";
