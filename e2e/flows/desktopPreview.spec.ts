import { expect } from "@playwright/test";

import { test } from "../support/fixtures";

const PHONE_WIDTH = 390;

test.use({ viewport: { width: 1440, height: 900 } });

test("a desktop window shows the Day Log's whole week within a phone's width", async ({
  app,
  createAccounts,
}) => {
  await app.launchApp((await createAccounts("emptyTracker")).tracker);

  await app.getText("How do you feel today?").click();

  const sunday = app.getControl("button", "Sunday, March 21");
  const saturday = app.getControl("button", "Saturday, March 27");
  await expect(sunday).toBeInViewport();
  await expect(saturday).toBeInViewport();
  const weekWidth = (await saturday.boundingBox()).x - (await sunday.boundingBox()).x;
  expect(weekWidth).toBeLessThan(PHONE_WIDTH);
});
