export * from "./client/apiClient";
export * from "./client/apiError";
export * from "./client/createApiClient";
export * from "./client/transport";
export * from "./schemas";
