export * from "./anniversaryOccurrences";
export * from "./anniversarySchema";
