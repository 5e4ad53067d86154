export * from "./buildSharedDay";
export * from "./sharedDaySchema";
export * from "./sharingSettings";
