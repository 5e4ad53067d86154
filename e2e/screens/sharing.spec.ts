import { TODAY } from "../support/appDriver";
import { putDayLogs, test } from "../support/fixtures";

const AFTER_CODE_EXPIRY = `${TODAY}T20:05:00.000Z`;

test("sharing with a linked partner @main", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("couple");
  await putDayLogs(tracker, { [TODAY]: { mood: "drained" } });
  await app.launchApp(tracker);

  await app.openTab(t("common:tabs.partner"));

  await app.getText(t("partnerHome:card.moods.drained")).waitFor();
  await app.captureScreen("sharing-linked", { isFullHeight: true });
});

test("invitation", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  const { partner } = await createAccounts("unlinkedPartner");
  await app.launchApp(tracker);
  await app.openTab(t("common:tabs.partner"));
  await app.getText(t("sharing:invitation.title")).waitFor();
  await app.captureScreen("sharing-first-use");

  await app.pressButton(t("sharing:invitation.create"));
  await app.getText(t("sharing:invitation.share")).waitFor();
  await app.captureScreen("sharing-code", { isFullHeight: true });

  await partner.api.joinLink((await tracker.api.getPendingLink()).linkCode.code);
  await app.getText(t("partnerHome:card.emptyTitle")).waitFor();
  await app.captureScreen("sharing-joined");
});

test("an expired code without a connection", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  await tracker.api.createLinkCode();
  await app.page.clock.setSystemTime(AFTER_CODE_EXPIRY);
  await app.launchApp(tracker);
  await app.openTab(t("common:tabs.partner"));
  await app.getText(t("sharing:invitation.expired")).waitFor();

  await app.setNetworkStatus("offline");
  await app.pressButton(t("sharing:invitation.create"));

  await app.getText(t("common:errors.network")).waitFor();
  await app.captureScreen("sharing-code-expired-offline", { isFullHeight: true });
});

test("the preview while loading and after a timeout", async ({ app, createAccounts, t }) => {
  const { tracker, partner } = await createAccounts("newCouple");
  await partner.api.updateProfile({ displayName: "Maximiliano Alejandro de Jesús" });
  const stalledRoutes = [];
  await app.page.route("**/shared/today", (route) => stalledRoutes.push(route));
  await app.launchApp(tracker);
  await app.openTab(t("common:tabs.partner"));
  await app.captureScreen("sharing-preview-loading");

  await Promise.all(stalledRoutes.map((route) => route.abort()));
  await app.getText(t("sharing:preview.unavailable")).waitFor();
  await app.captureScreen("sharing-preview-timeout", { isFullHeight: true });
});

test("confirmations and restrictions", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("newCouple");
  await putDayLogs(tracker, {
    [TODAY]: {
      mood: "okay",
      gyn: { cystitis: true, sawDoctor: true, notes: "Check-up in a week" },
    },
  });
  await app.launchApp(tracker);
  await app.openTab(t("common:tabs.partner"));

  await app.pressControl("switch", t("records:categories.gynecology"));
  await app.captureScreen("sharing-reveal");
  await app.pressButton(t("common:actions.cancel"));

  await app.pressButton(t("sharing:unlink.action"));
  await app.captureScreen("sharing-unlink");
  await app.pressButton(t("common:actions.cancel"));

  await app.setNetworkStatus("offline");
  await app.pressControl("switch", t("records:categories.mood"));
  await app.pressButton(t("sharing:hide.status.shared"));
  await app.captureScreen("sharing-hide-notice");
  await app.pressButton(t("sharing:hide.notice.dismiss"));
  await app.captureScreen("sharing-offline", { isFullHeight: true });

  await app.openTab(t("common:tabs.today"));
  await app.captureScreen("sharing-home-not-hidden-yet", { isFullHeight: true });
  await app.setNetworkStatus("online");
  await app.getText(t("sharing:hide.status.hidden")).waitFor();
  await app.captureScreen("sharing-home-hidden", { isFullHeight: true });
});

test("sharing after expiry", async ({ app, createAccounts, t }) => {
  const { tracker, partner } = await createAccounts("expiredCouple");
  const name = partner.user.displayName;
  await app.launchApp(tracker);
  await app.openTab(t("common:tabs.partner"));
  await app.getText(t("sharing:preview.locked", { name })).waitFor();
  await app.captureScreen("sharing-locked");

  await app.pressButton(t("sharing:unlink.action"));
  await app.getText(t("sharing:unlink.title", { name })).waitFor();
  await app.pressButton(t("sharing:unlink.action"));
  await app.getText(t("sharing:invitation.locked")).waitFor();
  await app.captureScreen("sharing-locked-unlinked", { isFullHeight: true });
});
