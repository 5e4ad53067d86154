export * from "./dayLogEditSchema";
export * from "./dayLogOptions";
export * from "./dayLogSchema";
export * from "./listSymptoms";
