import { randomUUID } from "node:crypto";

import { expect } from "@playwright/test";

import { NOW } from "../support/appDriver";
import { test } from "../support/fixtures";

async function openAccountForm(app, devClient) {
  const email = `${randomUUID()}@example.com`;
  await app.launchApp();
  await app.pressButton("Continue with email");
  await app.typeText("Email address", email);
  await app.pressButton("Send code");
  await app.getText("Check your email").waitFor();
  await app.typeText("Sign-in code", await devClient.getEmailCode(email));
}

test("a new tracker logs a period and links a new partner, and it survives a server restart", async ({
  createApp,
  devClient,
  server,
}) => {
  const trackerApp = await createApp();
  const partnerApp = await createApp();

  await test.step("the tracker signs up", async () => {
    await openAccountForm(trackerApp, devClient);
    await trackerApp.pressControl("radio", "I track my cycle");
    await trackerApp.typeText("First name", "Mina");
    await trackerApp.pressControl("checkbox", /may store my health records/);
    await trackerApp.pressButton("Continue");
    await trackerApp.pressButton("Skip");
    await trackerApp.pressButton("Turn on reminders");
  });

  await test.step("Start predicts the next period 28 days out", async () => {
    await trackerApp.pressButton("Start");
    await expect(trackerApp.getText("Next in 28 days · Apr 21")).toBeVisible();
  });

  await test.step("the partner signs up", async () => {
    await openAccountForm(partnerApp, devClient);
    await partnerApp.pressControl("radio", "I support my partner");
    await partnerApp.typeText("First name", "Jun");
    await partnerApp.pressButton("Continue");
  });

  await test.step("the tracker's code links the partner, whose card shows the phase", async () => {
    await trackerApp.openTab("Partner");
    await trackerApp.pressButton("Create a code");
    await partnerApp.typeText(
      "Invitation code",
      await trackerApp.getControl("button", /^Copy code/).innerText(),
    );
    await partnerApp.pressButton("Link");
    await expect(partnerApp.getText("You’re linked with Mina")).toBeVisible();
    await partnerApp.pressButton("Continue");
    await expect(partnerApp.getText("Period day 1")).toBeVisible();
  });

  await test.step("the restarted server still serves the card", async () => {
    await server.restartServer();
    await devClient.setClock(NOW);
    const cardResponse = partnerApp.page.waitForResponse("**/shared/today");
    await partnerApp.launchApp();
    expect(await (await cardResponse).json()).toMatchObject({ sharedDay: { phase: "menstrual" } });
  });

  await test.step("the tracker reopens to the same prediction", async () => {
    await trackerApp.launchApp();
    await expect(trackerApp.getText("Next in 28 days · Apr 21")).toBeVisible();
  });
});
