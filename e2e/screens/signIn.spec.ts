import { randomUUID } from "node:crypto";

import { createFormatter, LANGUAGE_NAMES } from "@twotide/i18n";

import { putDayLogs, test } from "../support/fixtures";

const EMAIL = "mina@example.com";
const FULL_HEIGHT = { isFullHeight: true };

test("welcome @main", async ({ app, t }) => {
  await app.launchApp();
  await app.getText(t("auth:welcome.continueWith.google")).waitFor();
  await app.captureScreen("sign-in-welcome", FULL_HEIGHT);
});

test("welcome states", async ({ app, language, t }) => {
  const deviceSettings = { userId: randomUUID() };
  const fakeStates = { identity: { outcome: "failed" } };

  await app.setNetworkStatus("stalled");
  await app.launchApp(null, { deviceSettings });
  await app.getText(t("auth:welcome.sessionEnded")).waitFor();
  await app.captureScreen("sign-in-welcome-loading", FULL_HEIGHT);

  await app.setNetworkStatus("offline");
  await app.launchApp(null, { fakeStates });
  await app.getText(t("auth:welcome.providersFailed")).waitFor();
  await app.captureScreen("sign-in-welcome-offline", FULL_HEIGHT);

  await app.setNetworkStatus("online");
  await app.getText(t("auth:welcome.continueWith.google")).waitFor();
  await app.captureScreen("sign-in-welcome-session-ended", FULL_HEIGHT);

  await app.pressButton(t("auth:welcome.continueWith.google"));
  await app.getText(t("common:errors.unexpected")).waitFor();
  await app.captureScreen("sign-in-welcome-provider-error", FULL_HEIGHT);

  await app.pressButton(t("auth:welcome.language", { name: LANGUAGE_NAMES[language] }));
  await app.captureScreen("sign-in-language");
});

test("email and code", async ({ app, devClient, t }) => {
  await app.launchApp();
  await app.pressButton(t("auth:welcome.continueWith.email"));
  await app.captureScreen("sign-in-email");

  await app.typeText(t("auth:email.label"), "mina@example");
  await app.pressButton(t("auth:email.send"));
  await app.captureScreen("sign-in-email-invalid", FULL_HEIGHT);

  await app.typeText(t("auth:email.label"), EMAIL);
  await app.pressButton(t("auth:email.send"));
  await app.typeText(t("auth:code.label"), "48");
  await app.captureScreen("sign-in-code", FULL_HEIGHT);

  const code = await devClient.getEmailCode(EMAIL);
  await app.setNetworkStatus("offline");
  await app.typeText(t("auth:code.label"), code === "482915" ? "482916" : "482915");
  await app.getText(t("common:errors.network")).waitFor();
  await app.captureScreen("sign-in-code-offline", FULL_HEIGHT);

  await app.setNetworkStatus("online");
  await app.page.clock.setSystemTime("2027-03-24T19:05:00Z");
  await app.pressButton(t("common:actions.retry"));
  await app.getText(t("auth:code.invalid")).waitFor();
  await app.getText(t("auth:code.resend")).waitFor();
  await app.captureScreen("sign-in-code-refused", FULL_HEIGHT);

  await app.setNetworkStatus("stalled");
  await app.typeText(t("auth:code.label"), code);
  await app.captureScreen("sign-in-code-checking", FULL_HEIGHT);
});

test("signup and onboarding @main", async ({ app, locale, t }) => {
  const identity = { subject: randomUUID(), firstName: "Mina" };
  await app.launchApp(null, { fakeStates: { identity } });
  await app.pressButton(t("auth:welcome.continueWith.apple"));
  await app.getText(t("auth:account.title")).waitFor();
  await app.captureScreen("sign-in-role", FULL_HEIGHT);

  await app.pressControl("radio", t("auth:account.roles.partner.title"));
  await app.captureScreen("sign-in-role-partner", FULL_HEIGHT);

  await app.pressControl("radio", t("auth:account.roles.tracker.title"));
  await app.pressControl("checkbox", t("auth:account.consent"));
  await app.captureScreen("sign-in-role-tracker", FULL_HEIGHT);

  await app.pressButton(t("common:actions.continue"));
  await app.pressButton(createFormatter(locale, "UTC").formatDate("2027-03-01", "longWithWeekday"));
  await app.captureScreen("onboarding-cycle", FULL_HEIGHT);

  await app.pressButton(t("common:actions.continue"));
  await app.getText(t("onboarding:reminders.title")).waitFor();
  await app.captureScreen("onboarding-reminders", FULL_HEIGHT);
});

test("imported history and denied reminders", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  await putDayLogs(tracker, {
    "2027-02-01": { periodFlag: "start" },
    "2027-03-01": { periodFlag: "start" },
  });
  await app.launchApp(tracker, {
    deviceSettings: { isOnboarding: true },
    fakeStates: { notifications: { permission: "requestable", promptResult: "denied" } },
  });
  await app.getText(t("onboarding:imported.title")).waitFor();
  await app.captureScreen("onboarding-imported", FULL_HEIGHT);

  await app.pressButton(t("common:actions.continue"));
  await app.pressControl("switch", t("reminders:settings.detail"));
  await app.captureScreen("onboarding-reminders-detail", FULL_HEIGHT);

  await app.pressButton(t("onboarding:reminders.enable"));
  await app.pressButton(t("common:settings"));
  await app.getText(t("reminders:settings.denied")).waitFor();
  await app.getText(t("reminders:settings.enabled")).scrollIntoViewIfNeeded();
  await app.captureScreen("reminders-denied");
});
