import type {
  NotificationPermission,
  NotificationService,
} from "@twotide/mobile/src/services/notificationService";

type FakeNotificationState = {
  permission: NotificationPermission;
  /** The user's answer to the system prompt. */
  promptResult: NotificationPermission;
  /** `triggerAt` is an ISO instant. */
  pendingNotifications: { identifier: string; body: string; triggerAt: string }[];
};

export type FakeNotificationService = NotificationService & { state: FakeNotificationState };

export function createFakeNotificationService(
  initialState: Partial<FakeNotificationState> = {},
): FakeNotificationService {
  const state: FakeNotificationState = {
    permission: "granted",
    promptResult: "granted",
    pendingNotifications: [],
    ...initialState,
  };

  return {
    state,
    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === "requestable") state.permission = state.promptResult;
    },
    async replaceNotifications(notifications) {
      state.pendingNotifications = notifications.map((notification) => ({
        ...notification,
        triggerAt: notification.triggerAt.toISOString(),
      }));
    },
    async cancelAllNotifications() {
      state.pendingNotifications = [];
    },
  };
}
