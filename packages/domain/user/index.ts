export * from "./userSchema";
