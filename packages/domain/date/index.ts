export * from "./clock";
export * from "./localDate";
