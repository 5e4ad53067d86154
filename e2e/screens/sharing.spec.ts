import { TODAY } from "../support/appDriver";
import { putDayLogs, test } from "../support/fixtures";

const name = "Jun";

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
  const { tracker } = await createAccounts("expiredCouple");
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
