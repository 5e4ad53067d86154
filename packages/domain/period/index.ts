export * from "./periodButtons";
export * from "./periodSelection";
export * from "./periodTypes";
export * from "./planPeriodAction";
export { isNearbyStart } from "./planPeriods";
export * from "./unloggedPeriod";
