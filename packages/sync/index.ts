export * from "./keyValueStorage";
export * from "./syncStore";
