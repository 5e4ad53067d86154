export type AppLockService = Record<string, never>;

export const appLockService: AppLockService = {}; // STUB
