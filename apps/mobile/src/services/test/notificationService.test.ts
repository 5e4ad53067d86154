import { setImmediate } from "node:timers/promises";

import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createNotificationService } from "../notificationService";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  PermissionStatus: { GRANTED: "granted" },
  SchedulableTriggerInputTypes: { DATE: "date" },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TRIGGER_AT = new Date("2027-03-27T09:00:00Z");

let pendingRequests = [];

beforeEach(() => {
  jest.resetAllMocks();
  pendingRequests = [];
  // Scheduling is slower than cancelling, so calls that overlap leave stale requests.
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
    await setImmediate();
    pendingRequests.push(request);
  });
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    pendingRequests = [];
  });
});

afterEach(() => jest.restoreAllMocks());

function replaceWithBody(service, body) {
  return service.replaceNotifications(
    [{ identifier: "reminder-0", body, triggerAt: TRIGGER_AT }],
    "Reminders",
  );
}

it("schedules a date trigger with the app's name as title and no data", async () => {
  await replaceWithBody(createNotificationService(), "You have a reminder");

  expect(pendingRequests).toEqual([
    {
      identifier: "reminder-0",
      content: { title: "Twotide", body: "You have a reminder", sound: true },
      trigger: { type: "date", date: TRIGGER_AT, channelId: "reminders" },
    },
  ]);
});

it("keeps only the last of five concurrent replacements", async () => {
  const service = createNotificationService();

  await Promise.all(["1", "2", "3", "4", "5"].map((body) => replaceWithBody(service, body)));

  expect(pendingRequests).toMatchObject([{ content: { body: "5" } }]);
});

it("cancels a replacement that was still in progress", async () => {
  const service = createNotificationService();

  await Promise.all([replaceWithBody(service, "1"), service.cancelAllNotifications()]);

  expect(pendingRequests).toEqual([]);
});

it("dismisses delivered notifications when cancelling", async () => {
  await createNotificationService().cancelAllNotifications();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it("applies the next replacement after one has failed", async () => {
  const service = createNotificationService();
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error("Not authorized"));

  await Promise.allSettled([replaceWithBody(service, "1"), replaceWithBody(service, "2")]);

  expect(pendingRequests).toMatchObject([{ content: { body: "2" } }]);
});

it("creates the Android channel before requesting permission", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  Notifications.getPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain: true });

  await createNotificationService().requestPermission("Reminders");

  const [channelCallIndex] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  const [requestCallIndex] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelCallIndex).toBeLessThan(requestCallIndex);
});

it("does not request a permission that is already granted", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: "granted" });

  await createNotificationService().requestPermission("Reminders");

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [{ status: "undetermined", granted: false, canAskAgain: true }, "requestable"],
  [{ status: "denied", granted: false, canAskAgain: true }, "requestable"],
  [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
  [{ status: "denied", granted: true, canAskAgain: true }, "denied"],
])("maps the permission response %j to %s", async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotificationService().getPermission()).toBe(expectedPermission);
});
