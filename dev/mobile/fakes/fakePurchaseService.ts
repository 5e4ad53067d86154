import type { PurchaseService } from "@twotide/mobile/src/services/purchaseService";

export type FakePurchaseService = PurchaseService & { state: never };

export function createFakePurchaseService(_initialState?: unknown): FakePurchaseService {
  return { cancelAllNotifications: async () => undefined } as never; // STUB
}
