import { launchSignedIn, pressButton } from "../../../../test/launchApp";
import { launchTracker } from "../../../../test/launchTracker";
import { createAccounts, NOW, putDayLogs, START, TODAY } from "../../../../test/testApi";
import {
  GENERIC_TEXT,
  launchWithReminders,
  WITH_DETAIL,
  waitForNotifications,
} from "./reminderHelpers";

function getMorningInstant(date, utcOffset = "Z") {
  return new Date(`${date}T09:00${utcOffset}`).toISOString();
}

describe("scheduling", () => {
  it("acceptance check 4: reminds at 09:00 two days before the predicted start", async () => {
    const { phone } = await launchWithReminders({ now: "2027-03-27T08:00:00Z", ...WITH_DETAIL });

    await waitForNotifications(phone, [
      { triggerAt: getMorningInstant("2027-03-27"), body: "Your period may start in 2 days" },
      { triggerAt: getMorningInstant("2027-03-31"), body: expect.stringContaining("2 days ago") },
    ]);
  });

  it("acceptance check 4: uses the generic text while detail is off, as it is by default", async () => {
    const { phone } = await launchWithReminders();

    await waitForNotifications(phone, [{ body: GENERIC_TEXT }, { body: GENERIC_TEXT }]);
  });

  it("reminds at 09:00 in New York after the clock change", async () => {
    const { phone } = await launchTracker({
      dayLogs: { "2026-03-01": START },
      now: "2026-03-09T00:10:00-04:00",
      timeZone: "America/New_York",
    });

    await waitForNotifications(phone, [
      { triggerAt: getMorningInstant("2026-03-27", "-04:00") },
      { triggerAt: getMorningInstant("2026-03-31", "-04:00") },
    ]);
  });

  it("follows a time zone change in the background", async () => {
    const { phone } = await launchWithReminders({ timeZone: "Asia/Seoul" });

    phone.timeZone = "America/Los_Angeles";
    await phone.resumeApp();

    await waitForNotifications(phone, [
      { triggerAt: getMorningInstant("2027-03-27", "-07:00") },
      { triggerAt: getMorningInstant("2027-03-31", "-07:00") },
    ]);
  });

  it("drops a reminder whose time passed in the background", async () => {
    const { phone } = await launchWithReminders({ now: "2027-03-27T08:59:00Z" });

    phone.now = "2027-03-27T09:01:00Z";
    await phone.setAppState("active");

    await waitForNotifications(phone, [{ triggerAt: getMorningInstant("2027-03-31") }]);
  });

  it("schedules nothing in the past when the app opens six months after the last start", async () => {
    const { phone } = await launchWithReminders({
      dayLogs: { "2026-02-01": START },
      now: "2026-02-02T12:00:00Z",
    });

    phone.now = "2026-07-30T12:00:00Z";
    await phone.setAppState("active");

    await waitForNotifications(phone, []);
  });

  it("replaces the late notice after another device logs a start", async () => {
    const { tracker, phone } = await launchTracker({
      dayLogs: { "2026-04-12": START },
      now: "2026-05-09T12:00:00Z",
    });
    await waitForNotifications(phone, [{ triggerAt: getMorningInstant("2026-05-12") }]);

    await putDayLogs(tracker, { "2026-05-09": START });
    await phone.restoreConnection();

    await waitForNotifications(phone, [
      { triggerAt: getMorningInstant("2026-06-03") },
      { triggerAt: getMorningInstant("2026-06-07") },
    ]);
  });

  it("keeps one reminder and one late notice after five quick saves", async () => {
    const { phone } = await launchWithReminders();

    for (const buttonName of ["Start", "Undo", "Start", "Undo", "Start"]) {
      await pressButton(buttonName);
    }

    await waitForNotifications(phone, [
      { triggerAt: getMorningInstant("2027-04-14") },
      { triggerAt: getMorningInstant("2027-04-18") },
    ]);
  });

  it("translates pending reminders when the language changes", async () => {
    const { tracker, phone } = await launchWithReminders();

    await tracker.api.updateProfile({ language: "ko" });
    await phone.restoreConnection();

    await waitForNotifications(phone, [{ body: "알림이 있어요" }, { body: "알림이 있어요" }]);
  });

  it("leaves no reminder on a partner's phone", async () => {
    const { partner } = await createAccounts("unlinkedPartner");
    const pendingNotifications = [{ identifier: "reminder-0", body: GENERIC_TEXT, triggerAt: NOW }];

    const phone = await launchSignedIn(partner, {
      fakeStates: { notifications: { pendingNotifications } },
    });

    await waitForNotifications(phone, []);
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

    await waitForNotifications(phone, []);
  });
});
