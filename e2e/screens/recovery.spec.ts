import { NOW } from "../support/appDriver";
import { test } from "../support/fixtures";

function overwriteAccount(app, storedText) {
  return app.page.evaluate((text) => {
    const accountKey = Object.keys(localStorage).find((key) => key.endsWith("snapshot/account"));
    localStorage.setItem(accountKey, text);
  }, storedText);
}

test("sync status", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("newCouple");
  await app.launchApp(tracker, { deviceSettings: { hasSeenHideNotice: true } });
  await app.getText(t("home:steps.addPeriod.title")).waitFor();

  // A phone whose date is a week ahead logs a day that the server refuses.
  await app.setNetworkStatus("offline");
  await app.pressButton(t("sharing:hide.status.shared"));
  await app.page.clock.setSystemTime("2027-03-31T12:00:00Z");
  await app.pressButton(t("records:periodFlags.start"));
  await app.page.clock.setSystemTime(NOW);
  await app.getText(t("common:actions.undo")).waitFor({ state: "hidden" });
  await app.getText(t("sync:status.pending.title", { count: 2 })).click();
  await app.captureScreen("sync-pending");

  await app.setNetworkStatus("online");
  await app.getText(t("sync:rejectedHeading")).waitFor();
  await app.captureScreen("sync-rejected");

  await app.pressButton(t("sync:discard.action"));
  await app.captureScreen("sync-discard");

  await app.pressButton(t("sync:discard.action"));
  await app.getText(t("sync:status.synced.title")).waitFor();
  await app.captureScreen("sync-done");
});

test("unreadable data", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  await app.setNetworkStatus("offline");
  await app.launchApp(tracker);
  await app.captureScreen("startup-network");

  await app.setNetworkStatus("online");
  await app.pressButton(t("common:actions.retry"));
  await app.getText(t("home:steps.addPeriod.title")).waitFor();

  await overwriteAccount(app, '{"version":1,"val');
  await app.launchApp();
  await app.captureScreen("startup-damaged-data");

  await overwriteAccount(app, '{"version":2,"value":{}}');
  await app.launchApp();
  await app.captureScreen("startup-newer-data");
});
