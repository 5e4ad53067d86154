import { test } from "../support/fixtures";

const STORED_ACCOUNT_BY_FAILURE = {
  damagedData: '{"version":1,"val',
  newerData: '{"version":2,"value":{}}',
};

/** Runs in the page. */
function overwriteAccount(storedText) {
  const accountKey = Object.keys(localStorage).find((key) => key.endsWith("snapshot/account"));
  localStorage.setItem(accountKey, storedText);
}

/** Runs in the page. */
function failStorageReads() {
  const { getItem } = Storage.prototype;
  Storage.prototype.getItem = function (key) {
    if (key.startsWith("twotide/")) throw new Error(`Cannot read ${key}`);
    return getItem.call(this, key);
  };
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

for (const [failure, storedText] of Object.entries(STORED_ACCOUNT_BY_FAILURE)) {
  test(`startup with ${failure}`, async ({ app, createAccounts, t }) => {
    const { tracker } = await createAccounts("emptyTracker");
    await app.launchApp(tracker);
    await app.getText(t("home:steps.addPeriod.title")).waitFor();

    await app.page.addInitScript(overwriteAccount, storedText);
    await app.launchApp();
    await app.getText(t(`sync:startup.${failure}.title`)).waitFor();
    await app.captureScreen(`startup-${failure}`, { isFullHeight: true });
  });
}
