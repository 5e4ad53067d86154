export type { PatternAlert } from "./listPatternAlerts";
export * from "./listPatterns";
