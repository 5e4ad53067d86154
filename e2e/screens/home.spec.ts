import { addDays } from "@twotide/domain";

import { TODAY } from "../support/appDriver";
import { putDayLogs, test } from "../support/fixtures";

async function createTracker(createAccounts, cycleDay, cycleLengths = [28, 28, 28]) {
  const { tracker } = await createAccounts("emptyTracker");
  let startDate = addDays(TODAY, 1 - cycleDay);
  const dayLogs = {};
  for (const cycleLength of [0, ...cycleLengths]) {
    startDate = addDays(startDate, -cycleLength);
    dayLogs[startDate] = { periodFlag: "start" };
    dayLogs[addDays(startDate, 4)] = { periodFlag: "end" };
  }
  await putDayLogs(tracker, dayLogs);
  return tracker;
}

test("home @main", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("couple");
  await app.launchApp(tracker);
  await app.getText(t("home:ring.countdown.overline")).waitFor();
  await app.captureScreen("home-countdown");
});

test("home prediction details", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("couple");
  await app.launchApp(tracker);
  await app.getText(t("home:ring.countdown.overline")).click();
  await app.getText(t("home:prediction.settings")).waitFor();
  await app.captureScreen("home-prediction");
});

test("home pattern warning", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("couple");
  await app.launchApp(tracker);
  await app.getText(t("home:ring.countdown.overline")).waitFor();
  await app.captureScreen("home-rows", { isFullHeight: true });
  await app.page.getByText(t("records:symptoms.headache")).last().click();
  await app.getText(t("common:disclaimer")).waitFor();
  await app.captureScreen("home-pattern");
});

test("home from first use to a period", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  await app.launchApp(tracker);
  await app.getText(t("home:ring.empty.headline")).waitFor();
  await app.captureScreen("home-empty", { isFullHeight: true });

  await app.pressButton(t("records:periodFlags.end"));
  await app.getText(t("home:period.startDate.title")).waitFor();
  await app.captureScreen("home-start-date");
  await app.pressButton(t("common:actions.cancel"));

  await app.pressButton(t("records:periodFlags.start"));
  await app.getText(t("home:period.saved.start")).waitFor();
  await app.captureScreen("home-started");
});

test("home in a period", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("newCouple");
  await putDayLogs(tracker, {
    [addDays(TODAY, -1)]: { periodFlag: "start" },
    [TODAY]: {
      periodFlag: "ongoing",
      mood: "drained",
      symptoms: { cramps: "severe", backPain: "moderate", fatigue: "mild" },
      sleepHours: 6.5,
      cravings: ["chocolate"],
    },
  });
  await app.launchApp(tracker);
  await app.getText(t("records:moods.drained")).waitFor();
  await app.captureScreen("home-period", { isFullHeight: true });

  await app.pressButton(t("records:periodFlags.start"));
  await app.getText(t("home:period.sameOrNew.title")).waitFor();
  await app.captureScreen("home-same-or-new");
});

test("home on the expected day, with the fertile window hidden", async ({
  app,
  createAccounts,
  t,
}) => {
  const tracker = await createTracker(createAccounts, 29, [16, 48, 20]);
  await tracker.api.putCycleSettings({ isFertileWindowHidden: true });
  await app.launchApp(tracker);
  await app.getText(t("home:ring.due.overline")).waitFor();
  await app.captureScreen("home-due");

  await app.getText(t("home:ring.due.overline")).click();
  await app.getText(t("home:prediction.settings")).waitFor();
  await app.captureScreen("home-prediction-wide-range");
});

test("home late and offline", async ({ app, createAccounts, t }) => {
  await app.launchApp(await createTracker(createAccounts, 32, [26, 30, 28]));
  await app.getText(t("home:ring.late.inRangeCaption")).waitFor();
  await app.setNetworkStatus("offline");
  await app.pressButton(t("records:periodFlags.start"));
  await app.pressButton(t("common:actions.undo"));
  await app.getText(t("common:offline")).waitFor();
  await app.captureScreen("home-late", { isFullHeight: true });
});

test("home loading, then stale", async ({ app, createAccounts, t }) => {
  await app.page.route("**/daylogs?*", (route) => route.abort());
  await app.launchApp(await createTracker(createAccounts, 120));
  await app.getText(t("home:ring.loading.offlineCaption")).waitFor();
  await app.captureScreen("home-loading");

  await app.page.unroute("**/daylogs?*");
  await app.setNetworkStatus("online");
  await app.getText(t("home:ring.stale.caption")).waitFor();
  await app.captureScreen("home-stale", { isFullHeight: true });
});

test("home paused", async ({ app, createAccounts, t }) => {
  const tracker = await createTracker(createAccounts, 20);
  await tracker.api.putCycleSettings({ pauseRanges: [{ startDate: TODAY, endDate: null }] });
  await app.launchApp(tracker);
  await app.getText(t("home:ring.paused.headline")).waitFor();
  await app.captureScreen("home-paused", { isFullHeight: true });
});
