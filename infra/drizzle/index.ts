export * from "./schema/accountTables";
export * from "./schema/authTables";
export * from "./schema/coupleTables";
export * from "./schema/trackerTables";
