export * from "./buildReport";
export type { CycleBar, CycleChart } from "./cycleChart";
export * from "./cycleHistory";
export type { MoodShare } from "./moodDistribution";
export type { SymptomChart, SymptomFrequency } from "./symptomChart";
