import { PHASES } from "@twotide/domain";

import { test } from "../support/fixtures";

test("guide @main", async ({ app, createAccounts, t }) => {
  const { tracker, partner } = await createAccounts("couple");
  await app.launchApp(partner);
  await app.openTab(t("common:tabs.guide"));
  await app.getText(t("guide:currentPhaseTag", { name: tracker.user.displayName })).waitFor();
  await app.captureScreen("guide-current-phase", { isFullHeight: true });
});

test("guide phases without a link", async ({ app, createAccounts, t }) => {
  const { partner } = await createAccounts("unlinkedPartner");
  await app.launchApp(partner);
  await app.openTab(t("common:tabs.guide"));

  for (const phase of PHASES) {
    await app.pressControl("radio", t(`records:phases.${phase}`));
    await app.getText(t(`guide:phases.${phase}.body`)).waitFor();
    await app.captureScreen(`guide-${phase}`);
  }
});
