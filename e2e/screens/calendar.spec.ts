import { randomUUID } from "node:crypto";

import { createFormatter } from "@twotide/i18n";

import { putDayLogs, test } from "../support/fixtures";

const LONG_PRESS_MS = 800;

function getDay(app, locale, date, role = "button") {
  const name = createFormatter(locale, "UTC").formatDate(date, "longWithWeekday");
  return app.page.getByRole(role, { name: new RegExp(`^${name}(,|$)`) });
}

async function swipeLeft(page, locator) {
  await locator.hover();
  const { y: top, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(40, top + height / 2, { steps: 12 });
  await page.mouse.up();
}

async function openCalendar(app, t, tracker) {
  await app.launchApp(tracker, { deviceSettings: { areHeartsShown: true } });
  await app.openTab(t("common:tabs.calendar"));
}

test("calendar @main", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("couple");
  await openCalendar(app, t, tracker);
  await app.getText(t("calendar:upcoming.fertileNote")).waitFor();
  await app.captureScreen("calendar-month", { isFullHeight: true });
});

test("calendar without records", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  await openCalendar(app, t, tracker);
  await app.getText(t("calendar:upcoming.empty.title")).waitFor();
  await app.captureScreen("calendar-empty", { isFullHeight: true });
});

test("calendar during a period", async ({ app, createAccounts, locale, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  await putDayLogs(tracker, {
    "2027-02-22": { periodFlag: "start" },
    "2027-03-22": { periodFlag: "start" },
    "2027-03-24": { periodFlag: "ongoing", mood: "okay" },
  });
  await openCalendar(app, t, tracker);
  await getDay(app, locale, "2027-03-13").click();
  await app.pressControl("switch", t("dayLog:intimate.title"));
  await app.pressButton(t("common:actions.back"));
  await app.getText(t("calendar:upcoming.fertileNote")).waitFor();
  await app.captureScreen("calendar-period-today");

  await getDay(app, locale, "2027-03-26").click();
  await app.captureScreen("calendar-future-day");
});

test("calendar with a late period", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  await putDayLogs(tracker, { "2027-02-14": { periodFlag: "start" } });
  await openCalendar(app, t, tracker);
  await app.getText(t("calendar:upcoming.late", { count: 10 })).waitFor();
  await app.captureScreen("calendar-late", { isFullHeight: true });
});

test("calendar month navigation", async ({ app, createAccounts, locale, t }) => {
  const { formatDate } = createFormatter(locale, "UTC");
  const { tracker } = await createAccounts("soloTracker");
  await openCalendar(app, t, tracker);
  await app.pressButton(
    t("calendar:chooseMonth", { month: formatDate("2027-03-01", "monthWithYear") }),
  );
  await app.captureScreen("calendar-month-picker");

  await app.pressButton(formatDate("2027-08-01", "monthWithYear"));
  await swipeLeft(app.page, getDay(app, locale, "2027-08-14"));
  await getDay(app, locale, "2027-09-20").waitFor();
  await app.captureScreen("calendar-other-month");
});

test("anniversaries", async ({ app, createAccounts, locale, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  const titles = [
    "Our first trip",
    "The day we moved into the little flat above the bakery",
    "Jun’s birthday",
    "Wedding",
  ];
  for (const [index, title] of titles.entries()) {
    await tracker.api.putAnniversary({ id: randomUUID(), month: 4 + index, day: 18, title });
  }
  await openCalendar(app, t, tracker);

  await getDay(app, locale, "2027-03-10").click({ delay: LONG_PRESS_MS });
  await app.pressButton(t("common:actions.save"));
  await app.captureScreen("anniversary-new");
  await app.pressButton(t("common:actions.cancel"));

  await app.getText(t("calendar:anniversary.all")).click();
  await app.captureScreen("anniversary-list");
  await app.getText("Wedding").click();
  await app.captureScreen("anniversary-edit");
  await app.page.getByRole("button", { name: t("calendar:anniversary.everyYear") }).click();
  await app.captureScreen("anniversary-date");
  await app.typeText(t("calendar:anniversary.name"), "Wedding day");
  await app.pressButton(t("common:actions.cancel"));
  await app.captureScreen("anniversary-discard");
});

test("edit period days", async ({ app, createAccounts, locale, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  await putDayLogs(tracker, {
    "2027-03-01": { periodFlag: "start" },
    "2027-03-05": { periodFlag: "end" },
  });
  await openCalendar(app, t, tracker);
  await app.getText(t("calendar:upcoming.fertileNote")).waitFor();
  await app.pressButton(t("cycle:editPeriods.title"));
  await app.captureScreen("edit-periods-unchanged");

  await getDay(app, locale, "2027-03-05", "checkbox").click();
  await app.pressButton(t("common:actions.previousMonth"));
  await getDay(app, locale, "2027-02-03", "checkbox").click();
  await app.captureScreen("edit-periods-changed", { isFullHeight: true });
});
