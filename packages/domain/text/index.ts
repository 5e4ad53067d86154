export * from "./textSchema";
