import { failDateFormatting, failStorageReads } from "../support/browserFaults";
import { test } from "../support/fixtures";

const UNREADABLE_ACCOUNTS = [
  { name: "damaged-data", failure: "damagedData", storedText: '{"version":1,"val' },
  { name: "newer-data", failure: "newerData", storedText: '{"version":2,"value":{}}' },
];

/** Runs in the page. */
function overwriteAccount(storedText) {
  const accountKey = Object.keys(localStorage).find((key) => key.endsWith("snapshot/account"));
  localStorage.setItem(accountKey, storedText);
}

test("startup without a network", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  await app.setNetworkStatus("offline");
  await app.launchApp(tracker);
  await app.getText(t("sync:startup.network.title")).waitFor();
  await app.captureScreen("startup-network", { isFullHeight: true });
});

test("startup with failing storage", async ({ app, t }) => {
  await app.page.addInitScript(failStorageReads);
  await app.launchApp();
  await app.getText(t("sync:startup.storage.title")).waitFor();
  await app.captureScreen("startup-storage", { isFullHeight: true });
});

for (const { name, failure, storedText } of UNREADABLE_ACCOUNTS) {
  test(`startup with ${name}`, async ({ app, createAccounts, t }) => {
    const { tracker } = await createAccounts("emptyTracker");
    await app.launchApp(tracker);
    await app.getText(t("home:steps.addPeriod.title")).waitFor();

    await app.page.addInitScript(overwriteAccount, storedText);
    await app.launchApp();
    await app.getText(t(`sync:startup.${failure}.title`)).waitFor();
    await app.captureScreen(`startup-${name}`, { isFullHeight: true });
  });
}

test("render error", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  await app.launchApp(tracker);
  await app.getText(t("home:steps.addPeriod.title")).waitFor();

  await app.page.evaluate(failDateFormatting);
  await app.openTab(t("common:tabs.calendar"));
  await app.getText(t("sync:renderError.title")).waitFor();
  await app.captureScreen("render-error", { isFullHeight: true });
});
