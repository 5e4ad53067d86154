export * from "./keyValueStorage";
export * from "./openSyncStore";
export { deleteSnapshot, deleteUserData } from "./storage/deleteStoredData";
export * from "./storage/recoverUnreadableData";
export * from "./storage/unreadableDataError";
export * from "./syncStore";
