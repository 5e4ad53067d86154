import { addDays } from "@twotide/domain";

import { putDayLogs, test } from "../support/fixtures";

const DAY_LOGS_URL = "**/daylogs?*";

function putPeriods(tracker, startDates) {
  const entries = startDates.flatMap((startDate) => [
    [startDate, { periodFlag: "start" }],
    [addDays(startDate, 4), { periodFlag: "end" }],
  ]);
  return putDayLogs(tracker, Object.fromEntries(entries));
}

async function openHistory(app, t) {
  await app.openTab(t("common:tabs.archive"));
  await app.page.getByRole("button", { name: t("cycle:history.title") }).click();
}

test("report @main", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("couple");
  await app.launchApp(tracker);
  await app.openTab(t("common:tabs.report"));
  await app.getText(t("report:patterns.title")).waitFor();
  await app.captureScreen("report-full", { isFullHeight: true });
});

test("locked report", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("expiredCouple");
  await app.launchApp(tracker);
  await app.openTab(t("common:tabs.report"));
  await app.getText(t("report:locked.title")).waitFor();
  await app.captureScreen("report-locked");
});

test("report and history without cycles", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  await app.launchApp(tracker);
  await app.openTab(t("common:tabs.report"));
  await app.getText(t("report:empty.title")).waitFor();
  await app.captureScreen("report-empty");

  await openHistory(app, t);
  await app.captureScreen("cycle-history-empty");
});

test("report and history with a gap", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  await putPeriods(tracker, [
    "2026-07-19",
    "2026-08-12",
    "2026-09-09",
    "2026-10-07",
    "2027-02-01",
    "2027-03-01",
  ]);
  await tracker.api.putCycleSettings({ excludedCycleStarts: ["2026-07-19"] });
  await app.launchApp(tracker);
  await app.openTab(t("common:tabs.report"));
  await app.getText(t("report:cycles.gap")).waitFor();
  await app.captureScreen("report-gap", { isFullHeight: true });

  await openHistory(app, t);
  await app.captureScreen("cycle-history-list", { isFullHeight: true });
  await app.page
    .getByRole("button", { name: t("common:dayCount", { count: 28 }) })
    .first()
    .click();
  await app.captureScreen("cycle-history-cycle");
});

test("cycle settings", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  await app.launchApp(tracker);
  await app.pressButton(t("common:settings"));
  await app.page.getByRole("button", { name: t("cycle:settings.title") }).click();
  await app.pressControl("switch", t("cycle:settings.pause"));
  await app.captureScreen("cycle-settings-paused", { isFullHeight: true });
});

test("report with one cycle", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  await putPeriods(tracker, ["2027-03-01"]);
  await app.launchApp(tracker);
  await app.openTab(t("common:tabs.report"));
  await app.getText(t("report:empty.oneCycle")).waitFor();
  await app.captureScreen("report-one-cycle");
});

test("tabs during the first pull", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("soloTracker");
  await app.page.route(DAY_LOGS_URL, () => undefined);
  await app.launchApp(tracker);
  for (const tabName of ["calendar", "archive", "report"]) {
    await app.openTab(t(`common:tabs.${tabName}`));
    await app.captureScreen(`${tabName}-loading`);
  }
});

test("report after a failed first pull", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("soloTracker");
  await app.page.route(DAY_LOGS_URL, (route) => route.abort());
  await app.launchApp(tracker);
  await app.openTab(t("common:tabs.report"));
  await app.getText(t("common:errors.networkTitle")).waitFor();
  await app.captureScreen("report-not-pulled");
});
