import { expect } from "@playwright/test";

import { TODAY } from "../support/appDriver";
import { putDayLogs, test } from "../support/fixtures";

const TOMORROW = "2027-03-25";
const NEXT_MORNING = `${TOMORROW}T08:00:00.000Z`;
const LONG_NAME = "María de los Ángeles Montserrat";

const PERIOD_DAY_LOG = {
  periodFlag: "ongoing",
  mood: "drained",
  symptoms: { cramps: "severe", backPain: "moderate" },
  sleepHours: 6.5,
  sleepQuality: 3,
  cravings: ["chocolate"],
};

test("partner home @main", async ({ app, createAccounts, devClient, t }) => {
  const { tracker, partner } = await createAccounts("newCouple");
  await putDayLogs(tracker, { [TODAY]: { periodFlag: "start" }, [TOMORROW]: PERIOD_DAY_LOG });
  await devClient.setClock(NEXT_MORNING);
  await app.page.clock.setSystemTime(NEXT_MORNING);

  await app.launchApp(partner);

  await app.getText(t("partnerHome:card.moods.drained")).waitFor();
  await app.captureScreen("partner-home", { isFullHeight: true });
});

test("every field, coaching and an outdated card", async ({ app, createAccounts, t }) => {
  const { tracker, partner } = await createAccounts("couple");
  await tracker.api.putSharing({ gynecology: true, notes: true });
  await putDayLogs(tracker, {
    [TODAY]: {
      mood: "overwhelmed",
      symptoms: { headache: "moderate", bloating: "mild", breastTenderness: "mild" },
      sleepHours: 5,
      cravings: ["chocolate", "salty", "The noodles from the place by the river"],
      gyn: { cystitis: true, sawDoctor: true, onMedication: true, notes: "Check-up in a week" },
      notes: "A long day of meetings. I would love a quiet evening and an early night.",
    },
  });
  await app.launchApp(partner);
  await app.pressButton(t("partnerHome:coaching.markDone"));
  await app.captureScreen("partner-home-every-field", { isFullHeight: true });

  await app.setNetworkStatus("offline");
  await app.pressButton(t("partnerHome:coaching.next"));
  await app.pressButton(t("partnerHome:coaching.markDone"));
  await app.getText(t("partnerHome:coaching.notSent")).waitFor();
  await app.captureScreen("partner-home-done-failed", { isFullHeight: true });

  await app.page.clock.setSystemTime(NEXT_MORNING);
  await app.launchApp(partner);
  await app.getText(t("common:offline")).waitFor();
  await app.captureScreen("partner-home-outdated", { isFullHeight: true });
});

test("from linking to the end of the link", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  const { partner } = await createAccounts("unlinkedPartner");
  const codeLabel = t("partnerHome:link.codeLabel");
  await app.launchApp(partner);
  await app.typeText(codeLabel, "k7m4");
  await app.captureScreen("partner-link", { isFullHeight: true });

  await app.typeText(codeLabel, "k7m4qx");
  await app.pressButton(t("partnerHome:link.submit"));
  await app.getText(t("partnerHome:link.invalidCode")).waitFor();
  await app.captureScreen("partner-link-invalid", { isFullHeight: true });

  await app.typeText(codeLabel, (await tracker.api.createLinkCode()).code);
  await app.pressButton(t("partnerHome:link.submit"));
  await app.getText(t("partnerHome:card.emptyTitle")).waitFor();
  await app.captureScreen("partner-link-success");

  await app.setNetworkStatus("offline");
  await app.launchApp(partner);
  await app.getText(t("common:offline")).waitFor();
  await app.captureScreen("partner-home-nothing-shared-offline");

  await tracker.api.endLink();
  await app.setNetworkStatus("online");
  await app.getText(t("partnerHome:link.endedTitle")).waitFor();
  await app.captureScreen("partner-link-ended", { isFullHeight: true });
});

test("a visible card is emptied by Hide today", async ({ app, createAccounts, t }) => {
  const { tracker, partner } = await createAccounts("couple");
  await app.launchApp(partner);
  await app.getText(t("records:categories.sleep")).waitFor();

  await tracker.api.putSharing({ hideDate: TODAY, timeZone: "UTC" });

  // Each attempt advances the clock to the next poll.
  await expect(async () => {
    await app.page.clock.fastForward("00:10");
    await app.getText(t("partnerHome:card.emptyTitle")).waitFor({ timeout: 2000 });
  }).toPass();
  await app.captureScreen("partner-home-nothing-shared");
});

test("a long name on the partner's tabs", async ({ app, createAccounts, t }) => {
  const { tracker, partner } = await createAccounts("couple");
  await tracker.api.updateProfile({ displayName: LONG_NAME });
  await app.launchApp(partner);
  await app.pressButton(t("partnerHome:coaching.markDone"));
  await app.captureScreen("partner-home-long-name", { isFullHeight: true });

  await app.openTab(t("common:tabs.guide"));
  await app.captureScreen("guide-long-name");

  await app.openTab(t("common:tabs.messages"));
  await app.getText(t("openers:dinnerIsOnMe")).waitFor();
  await app.captureScreen("messages-long-name");
});

test("loading and timeout", async ({ app, createAccounts, t }) => {
  const { partner } = await createAccounts("newCouple");
  const stalledRoutes = [];
  await app.page.route("**/shared/today", (route) => stalledRoutes.push(route));
  await app.launchApp(partner);
  await app.getControl("progressbar", t("common:loading")).waitFor();
  await app.captureScreen("partner-home-loading");

  await Promise.all(stalledRoutes.map((route) => route.abort()));
  await app.getText(t("common:errors.networkTitle")).waitFor();
  await app.captureScreen("partner-home-timeout");
});

test("partner home after expiry", async ({ app, createAccounts, t }) => {
  const { partner } = await createAccounts("expiredCouple");

  await app.launchApp(partner);

  await app.getText(t("partnerHome:locked.title")).waitFor();
  await app.captureScreen("partner-home-locked", { isFullHeight: true });
});
