import { putDayLogs, test } from "../support/fixtures";

test("archive @main", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("soloTracker");
  await app.launchApp(tracker);
  await app.openTab(t("common:tabs.archive"));
  await app.getText(t("archive:cycleHistory.count", { count: 4 })).waitFor();
  await app.captureScreen("archive-log");

  await app.typeText(t("archive:search.label"), t("records:symptoms.headache").slice(0, 4));
  await app.captureScreen("archive-search");
});

test("archive without records", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  await app.launchApp(tracker);
  await app.openTab(t("common:tabs.archive"));
  await app.getText(t("archive:empty.title")).waitFor();
  await app.captureScreen("archive-empty", { isFullHeight: true });
});

test("archive with a long note", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  const filler = "A long day at work and a slow walk home by the river. ".repeat(15);
  await putDayLogs(tracker, {
    "2027-03-20": {
      mood: "drained",
      symptoms: { constipation: "mild", poorConcentration: "moderate" },
      notes: `${filler}Ibuprofen helped within the hour. ${filler}`,
      gyn: { sawDoctor: true, notes: "Ask how much ibuprofen is safe." },
    },
  });
  await app.launchApp(tracker);
  await app.openTab(t("common:tabs.archive"));
  await app.getText(/^A long day/).waitFor();
  await app.captureScreen("archive-long-day", { isFullHeight: true });

  await app.typeText(t("archive:search.label"), "ibuprofen");
  await app.getText("Ibuprofen").waitFor();
  await app.captureScreen("archive-long-note");

  await app.pressControl("radio", t("records:categories.symptoms"));
  await app.getText(t("archive:noResults.title")).waitFor();
  await app.captureScreen("archive-no-results", { isFullHeight: true });
});
