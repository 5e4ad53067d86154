import { expect } from "@playwright/test";

import { test } from "../support/fixtures";

test("a test login opens the account's Home", async ({ app, createAccounts }) => {
  const { email, displayName } = (await createAccounts("soloTracker")).tracker.user;
  // The scratch database has no seeded logins.
  await app.page.route("**/dev/test-logins", async (route) => {
    const json = [{ email, displayName, description: "Solo tracker" }];
    await route.fulfill({ response: await route.fetch(), json });
  });
  await app.launchApp(null, { hasTestLogins: true });

  await app.pressButton("Test logins");
  await app.getText("Solo tracker").click();

  await expect(app.getText(`Hi, ${displayName}`)).toBeVisible();
});
