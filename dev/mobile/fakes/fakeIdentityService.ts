import type { IdentityService } from "@twotide/mobile/src/services/identityService";

export type FakeIdentityService = IdentityService & { state: never };

export function createFakeIdentityService(_initialState?: unknown): FakeIdentityService {
  return { cancelAllNotifications: async () => undefined } as never; // STUB
}
