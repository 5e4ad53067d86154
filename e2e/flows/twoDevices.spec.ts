import { expect } from "@playwright/test";

import { test } from "../support/fixtures";

test("acceptance check 12: a mood logged in airplane mode reaches a second device", async ({
  createApp,
  createAccounts,
  devClient,
}) => {
  const { tracker } = await createAccounts("emptyTracker");
  const firstDevice = await createApp();
  const secondDevice = await createApp();
  const pendingNotice = firstDevice.getText("1 change saved on this phone");

  await test.step("the first device logs offline and restarts", async () => {
    await firstDevice.launchApp(tracker);
    await firstDevice.setNetworkStatus("offline");
    await firstDevice.getText("How do you feel today?").click();
    await firstDevice.page.getByLabel("Drained").click();
    await firstDevice.launchApp();
    await expect(pendingNotice).toBeVisible();
  });

  await test.step("it reconnects", async () => {
    await firstDevice.setNetworkStatus("online");
    await expect(pendingNotice).toBeHidden();
  });

  await test.step("the second device shows the mood", async () => {
    await secondDevice.launchApp(await devClient.signIn(tracker.user.email));
    await expect(secondDevice.getText("Drained")).toBeVisible();
  });
});
