import { NOW } from "../support/appDriver";
import { test } from "../support/fixtures";

async function openSyncStatus(app, t) {
  await app.pressButton(t("common:settings"));
  await app.getText(t("sync:title")).click();
}

test("pending and rejected changes", async ({ app, createAccounts, t }) => {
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
  await app.captureScreen("sync-pending", { isFullHeight: true });

  await app.setNetworkStatus("online");
  await app.getText(t("sync:rejectedHeading")).waitFor();
  await app.captureScreen("sync-rejected", { isFullHeight: true });

  await app.pressButton(t("sync:discard.action"));
  await app.captureScreen("sync-discard");

  await app.pressButton(t("sync:discard.action"));
  await app.getText(t("sync:status.synced.title")).waitFor();
  await app.captureScreen("sync-done");
});

test("first download", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  await app.page.route("**/daylogs?*", () => undefined);
  await app.launchApp(tracker);
  await openSyncStatus(app, t);
  await app.captureScreen("sync-downloading");
});

test("storage failure and notes conflict", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  const edit = { editedAt: NOW, replacedText: { notes: "" }, recordsEpoch: 0 };
  await tracker.api.putDayLog("2027-03-20", { ...edit, changedFields: { notes: "Phone" } });
  await tracker.api.putDayLog("2027-03-20", { ...edit, changedFields: { notes: "Tablet" } });
  await app.launchApp(tracker);
  await app.getText(t("sync:conflict.description")).waitFor();

  await app.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("Storage is full");
    };
  });
  await app.pressButton(t("records:periodFlags.start"));
  await app.getText(t("common:actions.undo")).waitFor({ state: "hidden" });
  await app.getText(t("sync:status.storageFailure.title")).click();
  await app.captureScreen("sync-storage-failure", { isFullHeight: true });
});
