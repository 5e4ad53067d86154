import { test } from "../support/fixtures";

async function openSettings(app, t) {
  await app.pressButton(t("common:settings"));
  await app.getText(t("settings:theme.title")).waitFor();
}

/** Opens the sheet of the row with `rowTitle`, captures it as `name`, and closes it. */
async function captureSheet(app, rowTitle, name) {
  await app.getText(rowTitle).click();
  await app.page.getByRole("dialog").waitFor();
  await app.captureScreen(name, { isFullHeight: true });
  await app.page.keyboard.press("Escape");
  await app.page.getByRole("dialog").waitFor({ state: "detached" });
}

test("settings @main", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("newCouple");
  await app.launchApp(tracker);
  await openSettings(app, t);
  await app.captureScreen("settings-tracker", { isFullHeight: true });
});

test("settings sheets", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("newCouple");
  await app.launchApp(tracker);
  await openSettings(app, t);

  await captureSheet(app, t("common:language"), "settings-language");
  await captureSheet(app, t("settings:signOut.action"), "settings-sign-out");
  await captureSheet(app, t("settings:signOutOthers.action"), "settings-sign-out-others");
  await captureSheet(app, t("settings:deleteRecords.action"), "settings-delete-records");
  await captureSheet(app, t("settings:deleteAccount.action"), "settings-delete-account");

  await app.setNetworkStatus("offline");
  await app.getText(t("settings:name.title")).click();
  await app.typeText(t("settings:name.label"), "");
  await app.pressButton(t("common:actions.save"));
  await app.captureScreen("settings-name-error");
  await app.typeText(t("settings:name.label"), "Maria Alexandra Guadalupe de los Ángeles");
  await app.pressButton(t("common:actions.save"));
  await captureSheet(app, t("settings:signOut.action"), "settings-sign-out-unsynced");

  await app.getText(t("settings:deleteRecords.action")).click();
  await app.pressButton(t("settings:deleteForever"));
  await app.getText(t("common:errors.network")).waitFor();
  await app.captureScreen("settings-delete-records-offline", { isFullHeight: true });
});

test("deleted account", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  await app.launchApp(tracker);
  await openSettings(app, t);

  await app.getText(t("settings:deleteAccount.action")).click();
  await app.pressButton(t("settings:deleteForever"));
  await app.getText(t("auth:welcome.accountDeleted")).waitFor();
  await app.captureScreen("sign-in-welcome-account-deleted", { isFullHeight: true });
});

test("legal documents", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  await app.launchApp(tracker);
  await openSettings(app, t);

  for (const document of ["privacy", "terms"]) {
    await app.pressButton(t(`legal:${document}.title`));
    await app.getText(t(`legal:${document}.summary`)).waitFor();
    await app.captureScreen(`legal-${document}`, { isFullHeight: true });
    await app.pressButton(t("common:actions.back"));
  }
});

test("settings of a partner", async ({ app, createAccounts, t }) => {
  const { partner } = await createAccounts("newCouple");
  await app.launchApp(partner);
  await openSettings(app, t);
  await app.captureScreen("settings-partner", { isFullHeight: true });
});

test("app lock", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  await app.launchApp(tracker, {
    deviceSettings: { isAppLockEnabled: true },
    fakeStates: { appLock: { authenticationResult: "refused" } },
  });
  await app.getText(t("settings:appLock.lockedTitle")).waitFor();
  await app.captureScreen("settings-app-locked");
});
