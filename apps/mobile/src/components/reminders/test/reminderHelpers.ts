import { waitFor } from "@testing-library/react-native";

import { launchTracker } from "../../../../test/launchTracker";
import { START } from "../../../../test/testApi";

export const GENERIC_TEXT = "You have a reminder";
export const WITH_DETAIL = { deviceSettings: { isLockScreenDetailShown: true } };

export function waitForNotifications(phone, expectedNotifications) {
  const { state } = phone.services.notifications;
  return waitFor(() => expect(state.pendingNotifications).toMatchObject(expectedNotifications));
}

/** Waits until both reminders are pending. The default start predicts the next on 2027-03-29. */
export async function launchWithReminders(options) {
  const result = await launchTracker({ dayLogs: { "2027-03-01": START }, ...options });
  await waitForNotifications(result.phone, [
    { identifier: "reminder-0" },
    { identifier: "reminder-1" },
  ]);
  return result;
}
