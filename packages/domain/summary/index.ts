export * from "./buildAppointmentSummary";
export type { FrequentSymptom } from "./listFrequentSymptoms";
export type { LengthStatistics, SummaryCycle } from "./summarizeCycles";
export type { GynRecord } from "./summarizeGynecology";
