import { screen, waitFor } from "@testing-library/react-native";

import { pressButton, pressControl, restartApp } from "../../../../test/launchApp";
import { launchTracker } from "../../../../test/launchTracker";
import { START } from "../../../../test/testApi";

function launchOnboarding({ importedLogs, promptResult = "granted" } = {}) {
  return launchTracker({
    dayLogs: importedLogs,
    deviceSettings: { isOnboarding: true },
    fakeStates: { notifications: { permission: "requestable", promptResult } },
  });
}

async function submitStartDate(dateLabel) {
  await pressButton(dateLabel);
  await pressButton("Continue");
}

async function getStartDates(tracker) {
  const { dayLogs } = await tracker.api.getDayLogs();
  return dayLogs.filter((log) => log.periodFlag === "start").map((log) => log.date);
}

function findSelectedTab() {
  return screen.findByRole("tab", { selected: true });
}

describe("the cycle step", () => {
  it("saves the selected date as a period start", async () => {
    const { tracker } = await launchOnboarding();

    await submitStartDate("Monday, March 1");

    await waitFor(async () => expect(await getStartDates(tracker)).toEqual(["2027-03-01"]));
  });

  it.each([
    ["going back", () => pressButton("Back")],
    ["a restart", restartApp],
  ])("moves the saved start when the date changes after %s", async (_title, returnToStep) => {
    const { tracker, phone } = await launchOnboarding();
    await submitStartDate("Monday, March 1");
    await returnToStep(phone);

    await submitStartDate("Wednesday, March 3");

    await waitFor(async () => expect(await getStartDates(tracker)).toEqual(["2027-03-03"]));
  });

  it("disables future dates", async () => {
    await launchOnboarding();

    expect(screen.getByLabelText("Thursday, March 25")).toBeDisabled();
  });

  it("saves the typical lengths", async () => {
    const { tracker } = await launchOnboarding();

    await pressButton("Increase Typical cycle");
    await pressButton("Decrease Typical period");
    await pressButton("Continue");

    await waitFor(async () =>
      expect(await tracker.api.getCycleSettings()).toMatchObject({
        typicalCycleLength: 29,
        typicalPeriodLength: 4,
      }),
    );
  });

  it("discards the selected date when skipped", async () => {
    const { phone } = await launchOnboarding();
    await pressButton("Monday, March 1");

    await pressButton("Skip");
    await restartApp(phone);

    expect(screen.getByLabelText("Monday, March 1")).not.toBeSelected();
  });

  it("opens the import screen", async () => {
    await launchOnboarding();

    await pressButton("Import from another app");

    expect(await screen.findByRole("heading", { name: /^Import/ })).toBeOnTheScreen();
  });

  it("shows the last start of an imported history instead of asking for it", async () => {
    await launchOnboarding({ importedLogs: { "2027-02-01": START, "2027-03-01": START } });

    expect(screen.getByText("Mar 1, 2027")).toBeOnTheScreen();
    expect(screen.queryByText("When did your last period start?")).toBeNull();
  });
});

describe("the reminders step", () => {
  it("schedules both reminders once the permission is granted", async () => {
    const { phone } = await launchOnboarding();
    await submitStartDate("Monday, March 1");

    await pressButton("Turn on reminders");

    const { state } = phone.services.notifications;
    await waitFor(() => expect(state.pendingNotifications).toHaveLength(2));
  });

  it("previews the detailed text when detail is switched on", async () => {
    await launchOnboarding();
    await pressButton("Skip");

    await pressControl("switch", "Detail on lock screen");

    expect(
      screen.getByLabelText("Lock screen preview: Your period may start in 2 days"),
    ).toBeOnTheScreen();
  });

  it("opens Today when the permission is denied", async () => {
    await launchOnboarding({ promptResult: "denied" });
    await pressButton("Skip");

    await pressButton("Turn on reminders");

    expect(await findSelectedTab()).toHaveAccessibleName("Today");
  });

  it("leaves reminders off when skipped", async () => {
    await launchOnboarding();
    await pressButton("Skip");

    await pressButton("Skip");
    await pressButton("Settings");

    expect(await screen.findByLabelText("Period reminders")).not.toBeChecked();
  });

  it("does not return after a restart", async () => {
    const { phone } = await launchOnboarding();
    await pressButton("Skip");
    await pressButton("Skip");

    await restartApp(phone);

    expect(await findSelectedTab()).toHaveAccessibleName("Today");
  });
});
