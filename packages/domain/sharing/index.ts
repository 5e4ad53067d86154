export * from "./buildSharedDay";
export * from "./isHistoryWindowSufficient";
export * from "./sharedDaySchema";
export * from "./sharingSettings";
