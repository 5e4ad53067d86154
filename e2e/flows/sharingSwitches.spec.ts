import { expect } from "@playwright/test";

import { TODAY } from "../support/appDriver";
import { putDayLogs, test } from "../support/fixtures";

test("the switches keep their position when the preview loses a category", async ({
  app,
  createAccounts,
}) => {
  const { tracker } = await createAccounts("newCouple");
  await putDayLogs(tracker, { [TODAY]: { mood: "drained", symptoms: { cramps: "severe" } } });
  await app.launchApp(tracker);
  await app.openTab("Partner");
  await app.getText("Cramps, severe").waitFor();
  const symptomsSwitch = app.page.getByRole("switch", { name: /^Symptoms/ });
  const expectedBox = await symptomsSwitch.boundingBox();

  await symptomsSwitch.click();
  await app.getText("Cramps, severe").waitFor({ state: "hidden" });

  expect(await symptomsSwitch.boundingBox()).toEqual(expectedBox);
});
