export * from "./listReminders";
