import { test } from "../support/fixtures";

const LONG_TEXT = "Soup or noodles tonight? I can pick either up on the way home. ".repeat(4);

test("the partner's thread @main", async ({ app, createAccounts, t }) => {
  const { partner } = await createAccounts("couple");
  await app.launchApp(partner);

  await app.openTab(t("common:tabs.messages"));

  await app.getText(t("openers:thatHelped")).waitFor();
  await app.captureScreen("messages-thread");
});

test("the tracker's thread", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("couple");
  await app.launchApp(tracker);

  await app.getText(t("coaching:suggestions.stockFavoriteSnack.done", { name: "Jun" })).click();

  await app.getText(t("openers:dinnerIsOnMe")).waitFor();
  await app.captureScreen("messages-say-thanks");
});

test("writing, sending and failing", async ({ app, createAccounts, t }) => {
  const { partner } = await createAccounts("newCouple");
  await app.launchApp(partner);
  await app.openTab(t("common:tabs.messages"));
  await app.getText(t("messages:empty.description")).waitFor();
  await app.captureScreen("messages-empty");

  await app.typeText(t("messages:composer.label"), LONG_TEXT);
  await app.captureScreen("messages-long-draft");

  await app.setNetworkStatus("offline");
  await app.pressButton(t("messages:composer.send"));
  await app.getText(t("common:offline")).waitFor();
  await app.setNetworkStatus("stalled");
  await app.pressButton(t("openers:howAreYouFeeling"));
  await app.pressButton(t("messages:composer.send"));
  await app.getText(t("messages:message.sending")).waitFor();
  await app.captureScreen("messages-failed-and-sending");
});

test("loading and timeout", async ({ app, createAccounts, t }) => {
  const { partner } = await createAccounts("newCouple");
  const stalledRoutes = [];
  await app.page.route("**/messages", (route) => stalledRoutes.push(route));
  await app.launchApp(partner);
  await app.getText(t("partnerHome:card.emptyTitle")).waitFor();
  await app.openTab(t("common:tabs.messages"));
  await app.captureScreen("messages-loading");

  await Promise.all(stalledRoutes.map((route) => route.abort()));
  await app.getText(t("common:errors.networkTitle")).waitFor();
  await app.captureScreen("messages-timeout", { isFullHeight: true });
});

test("messages without a subscription or a link", async ({ app, createAccounts, t }) => {
  const { tracker, partner } = await createAccounts("expiredCouple");
  await app.launchApp(partner);
  await app.openTab(t("common:tabs.messages"));
  await app.getText(t("messages:locked.title")).waitFor();
  await app.captureScreen("messages-locked", { isFullHeight: true });

  await tracker.api.endLink();
  await app.openTab(t("common:tabs.today"));
  await app.openTab(t("common:tabs.messages"));
  await app.getText(t("messages:unlinked.title")).waitFor();
  await app.captureScreen("messages-unlinked", { isFullHeight: true });
});
