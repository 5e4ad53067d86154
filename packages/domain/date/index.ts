export * from "./clock";
export * from "./getInstantInTimeZone";
export * from "./localDate";
