import { screen, waitFor } from "@testing-library/react-native";

import { launchSignedIn, pressButton, pressControl } from "../../../../test/launchApp";
import { createAccounts, NOW, putDayLogs, TODAY } from "../../../../test/testApi";

const GENERIC_TEXT = "You have a reminder";
const DENIED_TEXT = "Notifications are off for Twotide, so reminders can’t arrive.";
const WITH_DETAIL = { deviceSettings: { isLockScreenDetailShown: true } };

/** A date-time without an offset is parsed in the local time zone. */
function getMorningInstant(date) {
  return new Date(`${date}T09:00`).toISOString();
}

/** The default start predicts the next period on 2027-03-29. */
async function launchTracker({ startDate = "2027-03-01", ...launchOptions } = {}) {
  const { tracker } = await createAccounts("emptyTracker");
  await putDayLogs(tracker, { [startDate]: { periodFlag: "start" } });
  const phone = await launchSignedIn(tracker, launchOptions);
  return { tracker, phone };
}

function expectPending(phone, expectedNotifications) {
  const { state } = phone.services.notifications;
  return waitFor(() => expect(state.pendingNotifications).toMatchObject(expectedNotifications));
}

async function launchWithReminders(options) {
  const launch = await launchTracker(options);
  await expectPending(launch.phone, [{ identifier: "reminder-0" }, { identifier: "reminder-1" }]);
  return launch;
}

describe("scheduling", () => {
  it("acceptance check 4: reminds at 09:00 two days before the predicted start", async () => {
    const { phone } = await launchTracker({ now: "2027-03-27T08:00", ...WITH_DETAIL });

    await expectPending(phone, [
      { triggerAt: getMorningInstant("2027-03-27"), body: "Your period may start in 2 days" },
      { triggerAt: getMorningInstant("2027-03-31"), body: expect.stringContaining("2 days ago") },
    ]);
  });

  it("acceptance check 4: uses the generic text while detail is off, as it is by default", async () => {
    const { phone } = await launchTracker();

    await expectPending(phone, [{ body: GENERIC_TEXT }, { body: GENERIC_TEXT }]);
  });

  it("drops a reminder whose time passed in the background", async () => {
    const { phone } = await launchWithReminders({ now: "2027-03-27T08:59" });

    phone.now = "2027-03-27T09:01";
    await phone.setAppState("active");

    await expectPending(phone, [{ triggerAt: getMorningInstant("2027-03-31") }]);
  });

  it("schedules nothing in the past when the app opens six months after the last start", async () => {
    const { phone } = await launchWithReminders({
      startDate: "2026-02-01",
      now: "2026-02-02T12:00Z",
    });

    phone.now = "2026-07-30T12:00Z";
    await phone.setAppState("active");

    await expectPending(phone, []);
  });

  it("replaces the late notice after another device logs a start", async () => {
    const { tracker, phone } = await launchTracker({
      startDate: "2026-04-12",
      now: "2026-05-09T12:00Z",
    });
    await expectPending(phone, [{ triggerAt: getMorningInstant("2026-05-12") }]);

    await putDayLogs(tracker, { "2026-05-09": { periodFlag: "start" } });
    await phone.restoreConnection();

    await expectPending(phone, [
      { triggerAt: getMorningInstant("2026-06-03") },
      { triggerAt: getMorningInstant("2026-06-07") },
    ]);
  });

  it("keeps one reminder and one late notice after five quick saves", async () => {
    const { phone } = await launchWithReminders();

    for (const buttonName of ["Start", "Undo", "Start", "Undo", "Start"]) {
      await pressButton(buttonName);
    }

    await expectPending(phone, [
      { triggerAt: getMorningInstant("2027-04-14") },
      { triggerAt: getMorningInstant("2027-04-18") },
    ]);
  });

  it("translates pending reminders when the language changes", async () => {
    const { tracker, phone } = await launchWithReminders();

    await tracker.api.updateProfile({ language: "ko" });
    await phone.restoreConnection();

    await expectPending(phone, [{ body: "알림이 있어요" }, { body: "알림이 있어요" }]);
  });

  it("leaves no reminder on a partner's phone", async () => {
    const { partner } = await createAccounts("unlinkedPartner");
    const pendingNotifications = [{ identifier: "reminder-0", body: GENERIC_TEXT, triggerAt: NOW }];

    const phone = await launchSignedIn(partner, {
      fakeStates: { notifications: { pendingNotifications } },
    });

    await expectPending(phone, []);
  });
});

describe("cancelling", () => {
  const editedAt = `${TODAY}T12:01:00.000Z`;
  const clearStart = { changedFields: { periodFlag: "none" }, editedAt, recordsEpoch: 0 };
  const pauseRanges = [{ startDate: TODAY, endDate: null }];

  it.each([
    ["the only start is cleared", (api) => api.putDayLog("2027-03-01", clearStart)],
    ["predictions are paused", (api) => api.putCycleSettings({ pauseRanges, editedAt })],
    ["the records are deleted", (api) => api.deleteRecords()],
    ["the session ends", (api) => api.signOut()],
  ])("removes both reminders when %s", async (_title, changeServerState) => {
    const { tracker, phone } = await launchWithReminders();

    await changeServerState(tracker.api);
    await phone.restoreConnection();

    await expectPending(phone, []);
  });
});

describe("the settings", () => {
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

    await expectPending(phone, [{ body: GENERIC_TEXT }, { body: GENERIC_TEXT }]);
  });

  it("cancels pending reminders when reminders are switched off", async () => {
    const { phone } = await launchWithReminders();
    await pressButton("Settings");

    await pressControl("switch", "Period reminders");

    await expectPending(phone, []);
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
});
