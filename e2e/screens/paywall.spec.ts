import { test } from "../support/fixtures";

async function openPaywall(app, t) {
  await app.pressButton(t("common:settings"));
  await app.getText(t("settings:account.subscription")).click();
}

test("paywall @main", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("newCouple");
  await app.launchApp(tracker);
  await openPaywall(app, t);
  await app.getText(t("paywall:plans.yearly.name")).waitFor();
  await app.captureScreen("paywall-plans", { isFullHeight: true });
});

test("paywall from an ended trial to a subscription", async ({
  app,
  createApp,
  createAccounts,
  t,
}) => {
  const { tracker, partner } = await createAccounts("expiredCouple");
  await app.launchApp(partner);
  await openPaywall(app, t);
  await app.getText(t("paywall:plans.monthly.name")).click();
  await app.captureScreen("paywall-partner-expired", { isFullHeight: true });

  await app.setNetworkStatus("offline");
  await app.pressButton(t("paywall:subscribeWithSecondTrial", { count: 7 }));
  await app.getText(t("paywall:undelivered.title")).waitFor();
  await app.captureScreen("paywall-undelivered", { isFullHeight: true });

  await app.setNetworkStatus("online");
  await app.getText(t("paywall:subscribed.title")).waitFor();
  await app.captureScreen("paywall-subscribed", { isFullHeight: true });

  const trackerApp = await createApp();
  await trackerApp.launchApp(tracker);
  await openPaywall(trackerApp, t);
  await trackerApp.getText(t("paywall:covered.description")).waitFor();
  await trackerApp.captureScreen("paywall-covered", { isFullHeight: true });
});

test("paywall of a solo tracker with a pending purchase", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  await app.launchApp(tracker, { fakeStates: { purchases: { purchaseOutcome: "pending" } } });
  await openPaywall(app, t);
  await app.getText(t("paywall:plans.yearly.name")).waitFor();
  await app.captureScreen("paywall-solo", { isFullHeight: true });

  await app.pressButton(t("paywall:subscribeWithTrial", { count: 7 }));
  await app.getText(t("paywall:pending.title")).waitFor();
  await app.captureScreen("paywall-pending", { isFullHeight: true });
});

const STORE_STATES = [
  { name: "loading", purchases: { connectionStatus: "stalled" }, textKey: "restore.action" },
  {
    name: "error",
    purchases: { connectionStatus: "unreachable" },
    textKey: "store.unreachableTitle",
  },
  { name: "unavailable", purchases: { priceByPlan: {} }, textKey: "store.unavailableTitle" },
  {
    name: "refused",
    purchases: { subscription: { id: "", plan: "monthly", status: "active" } },
    textKey: "refused.invalid",
  },
];

for (const { name, purchases, textKey } of STORE_STATES) {
  test(`paywall store ${name}`, async ({ app, createAccounts, t }) => {
    const { tracker } = await createAccounts("emptyTracker");
    await app.launchApp(tracker, { fakeStates: { purchases } });
    await openPaywall(app, t);
    await app.getText(t(`paywall:${textKey}`)).waitFor();
    await app.captureScreen(`paywall-${name}`, { isFullHeight: true });
  });
}

test("paywall of an unlinked partner", async ({ app, createAccounts, t }) => {
  const { partner } = await createAccounts("unlinkedPartner");
  await app.launchApp(partner);
  await openPaywall(app, t);
  await app.getText(t("paywall:plans.yearly.name")).waitFor();
  await app.captureScreen("paywall-partner-unlinked", { isFullHeight: true });
});
