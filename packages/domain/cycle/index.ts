export * from "./cycleSettings";
export * from "./phase";
