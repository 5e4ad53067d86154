export * from "./cyclePosition";
export * from "./listCalendarDays";
export * from "./listMarkedDays";
export * from "./predictedRanges";
