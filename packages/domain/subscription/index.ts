export * from "./entitlement";
export * from "./resolveEntitlement";
