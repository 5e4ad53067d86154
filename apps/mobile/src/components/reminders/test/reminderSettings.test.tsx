import { screen, waitFor } from "@testing-library/react-native";

import { pressButton, pressControl } from "../../../../test/launchApp";
import { launchTracker } from "../../../../test/launchTracker";
import {
  GENERIC_TEXT,
  launchWithReminders,
  WITH_DETAIL,
  waitForNotifications,
} from "./reminderHelpers";

const DENIED_TEXT = "Notifications are off for Twotide, so reminders can’t arrive.";

async function openSettingsWithPermission(permission, deviceSettings) {
  const { phone } = await launchTracker({
    deviceSettings,
    fakeStates: { notifications: { permission } },
  });
  await pressButton("Settings");
  return phone;
}

it("turns pending reminders generic as soon as detail is switched off", async () => {
  const { phone } = await launchWithReminders(WITH_DETAIL);
  await pressButton("Settings");

  await pressControl("switch", "Detail on lock screen");

  await waitForNotifications(phone, [{ body: GENERIC_TEXT }, { body: GENERIC_TEXT }]);
});

it("cancels pending reminders when reminders are switched off", async () => {
  const { phone } = await launchWithReminders();
  await pressButton("Settings");

  await pressControl("switch", "Period reminders");

  await waitForNotifications(phone, []);
});

it("requests the permission when reminders are switched on", async () => {
  const phone = await openSettingsWithPermission("requestable", { areRemindersEnabled: false });

  await pressControl("switch", "Period reminders");

  expect(phone.services.notifications.state.permission).toBe("granted");
});

it("requests a requestable permission from the banner", async () => {
  const phone = await openSettingsWithPermission("requestable");

  await pressButton("Turn on");

  expect(phone.services.notifications.state.permission).toBe("granted");
});

it("opens the system settings from the banner when the permission is denied", async () => {
  const phone = await openSettingsWithPermission("denied");

  await pressButton("Turn on");

  expect(phone.services.device.openSystemSettings).toHaveBeenCalled();
});

it("removes the banner after the permission is granted in the system settings", async () => {
  const phone = await openSettingsWithPermission("denied");
  await screen.findByText(DENIED_TEXT);

  await phone.setAppState("background");
  phone.services.notifications.state.permission = "granted";
  await phone.setAppState("active");

  await waitFor(() => expect(screen.queryByText(DENIED_TEXT)).not.toBeOnTheScreen());
});
