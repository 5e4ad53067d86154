import { createApiClient } from "@twotide/contracts";
import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";

import { createDevClient } from "../devClient";
import { createHttpTransport } from "../fetchTransport";
import { startDevApiProcess } from "../testing/startDevApiProcess";

let devApi: Awaited<ReturnType<typeof startDevApiProcess>>;
let devClient: ReturnType<typeof createDevClient>;

function createClient(token?: string) {
  return createApiClient(createHttpTransport(devApi.url, token));
}

beforeAll(async () => {
  devApi = await startDevApiProcess();
  devClient = createDevClient(createHttpTransport(devApi.url));
});

afterAll(() => devApi.stopServer());

it("returns the mailed sign-in code", async () => {
  const email = "code+tag@example.com";
  await createClient().startEmailSignIn({ email, language: "ja" });

  const code = await devClient.getEmailCode(email);

  expect(await createClient().verifyEmailCode({ email, code })).toHaveProperty("user", null);
});

it("ends the resend cooldown when rate limits are reset", async () => {
  const request = { email: "resend@example.com", language: "en" } as const;
  await createClient().startEmailSignIn(request);

  await devClient.resetRateLimits();

  await expect(createClient().startEmailSignIn(request)).resolves.toBeUndefined();
});

it("applies the language, time zone and theme of a scenario", async () => {
  const profile = { language: "ko", timeZone: "Asia/Seoul", theme: "mono" } as const;

  const scenario = await devClient.createScenario({ name: "unlinkedPartner", ...profile });

  expect(scenario).toMatchObject({ tracker: null, partner: { user: profile } });
});

it("creates a scenario at the time of the set clock", async () => {
  await devClient.setClock("2026-05-01T09:00:00Z");
  onTestFinished(() => devClient.setClock(null));

  const { tracker } = await devClient.createScenario({ name: "newCouple" });

  expect(await createClient(tracker.token).getAccount()).toHaveProperty(
    "link.linkedAt",
    "2026-05-01",
  );
});

it("records a push notification", async () => {
  const { tracker, partner } = await devClient.createScenario({ name: "newCouple" });
  await createClient(tracker.token).putPushToken("device");

  await createClient(partner.token).sendMessage({ id: crypto.randomUUID(), text: "Hello" });

  await expect
    .poll(devClient.getPushNotifications, { timeout: 10_000 })
    .toMatchObject([{ token: "device" }]);
});

it("allows the browser preview's origin, also on an error", async () => {
  const response = await fetch(`${devApi.url}/account`, {
    headers: { Origin: "http://preview.test" },
  });

  expect(response.status).toBe(401);
  expect(response.headers.get("Access-Control-Allow-Origin")).toBe("*");
});

it("keeps its address and data across a restart", async () => {
  const { tracker } = await devClient.createScenario({ name: "emptyTracker" });

  await devApi.restartServer();

  expect(await createClient(tracker.token).getAccount()).toHaveProperty("user", tracker.user);
});
