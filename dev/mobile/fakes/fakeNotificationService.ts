import type { NotificationService } from "@twotide/mobile/src/services/notificationService";

export type FakeNotificationService = NotificationService & { state: never };

export function createFakeNotificationService(_initialState?: unknown): FakeNotificationService {
  return { cancelAllNotifications: async () => undefined } as never; // STUB
}
