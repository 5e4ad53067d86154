import type { AppLockService } from "@twotide/mobile/src/services/appLockService";

export type FakeAppLockService = AppLockService & { state: never };

export function createFakeAppLockService(_initialState?: unknown): FakeAppLockService {
  return { cancelAllNotifications: async () => undefined } as never; // STUB
}
