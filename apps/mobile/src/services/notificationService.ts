export type NotificationService = {
  cancelAllNotifications: () => Promise<void>;
};

export function createNotificationService(): NotificationService {
  throw new Error("STUB");
}
