export * from "./cyclePosition";
export * from "./listCalendarDays";
export * from "./predictedRanges";
