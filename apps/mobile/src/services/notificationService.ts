import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { ignoreError } from "../utils/ignoreError";

const CHANNEL_ID = "reminders";

/** The system prompt can grant a `requestable` permission. A `denied` one needs the system settings. */
export type NotificationPermission = "granted" | "requestable" | "denied";

type LocalNotification = { identifier: string; body: string; triggerAt: Date };

/** `channelName` appears in Android's notification settings. */
export type NotificationService = {
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system prompt if the permission is `requestable`. */
  requestPermission: (channelName: string) => Promise<void>;
  /** Makes `notifications` the only pending ones. Runs after every earlier change has settled. */
  replaceNotifications: (notifications: LocalNotification[], channelName: string) => Promise<void>;
  /** Removes pending and delivered notifications. Runs after every earlier change has settled. */
  cancelAllNotifications: () => Promise<void>;
};

async function getPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) return "granted";
  // Android reports the status `denied` before its first prompt too. It also sets `granted`
  // when the runtime permission is held but the app's notifications are disabled.
  return canAskAgain && !granted ? "requestable" : "denied";
}

async function saveChannel(name: string): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function requestPermission(channelName: string): Promise<void> {
  if ((await getPermission()) !== "requestable") return;
  await saveChannel(channelName);
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

async function replaceNotifications(
  notifications: LocalNotification[],
  channelName: string,
): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (notifications.length > 0) await saveChannel(channelName);
  for (const { identifier, body, triggerAt } of notifications) {
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title: "Twotide", body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: triggerAt,
        channelId: CHANNEL_ID,
      },
    });
  }
}

async function cancelAllNotifications(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

export function createNotificationService(): NotificationService {
  // Without a handler, a notification that is due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  let queueTail = Promise.resolve();

  function enqueueChange(applyChange: () => Promise<void>): Promise<void> {
    const result = queueTail.then(applyChange);
    // The caller receives the rejection through `result`.
    queueTail = result.catch(ignoreError);
    return result;
  }

  return {
    getPermission,
    requestPermission,
    replaceNotifications: (notifications, channelName) =>
      enqueueChange(() => replaceNotifications(notifications, channelName)),
    cancelAllNotifications: () => enqueueChange(cancelAllNotifications),
  };
}
