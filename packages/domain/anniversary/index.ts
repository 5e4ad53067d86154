export * from "./anniversarySchema";
