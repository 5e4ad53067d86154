import type { TestServer } from "@twotide/dev-backend/testing/createTestServer";
import { it } from "@twotide/dev-backend/testing/serverTest";
import { DAY_MS, MINUTE_MS } from "@twotide/domain";
import { expect, vi } from "vitest";

import { expectRefusal } from "../../../test/expectRefusal";

const EMAIL = "mina@example.com";

async function requestCode(server: TestServer, email = EMAIL) {
  await server.createClient().startEmailSignIn({ email, language: "en" });
  return String(server.fakes.mailSender.findEmailCode(EMAIL));
}

function verifyCode(server: TestServer, code: string, email = EMAIL) {
  return server.createClient().verifyEmailCode({ email, code });
}

async function failVerification(server: TestServer, code: string, attemptCount: number) {
  const wrongCode = code === "000000" ? "000001" : "000000";
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await expectRefusal(verifyCode(server, wrongCode), "invalid_code");
  }
}

it("signs in a new address without a user", async ({ server }) => {
  const session = await verifyCode(server, await requestCode(server));

  expect(session).toEqual({ token: expect.any(String), user: null });
});

it("finds the user whatever the case and surrounding spaces of the address", async ({ server }) => {
  const { user } = await server.signUpTracker({ email: EMAIL });
  const code = await requestCode(server, " Mina@Example.com ");

  expect((await verifyCode(server, code, "MINA@example.com")).user).toEqual(user);
});

it("writes the email in the requested language", async ({ server }) => {
  await server.createClient().startEmailSignIn({ email: EMAIL, language: "ko" });

  expect(server.fakes.mailSender.sentMails).toMatchObject([
    { to: EMAIL, subject: "Twotide 로그인 코드" },
  ]);
});

it("stores only hashes of the code and the address", async ({ server }) => {
  await requestCode(server);

  const hash = expect.stringMatching(/^[0-9a-f]{64}$/);
  expect((await server.database.readTables()).emailCodes).toEqual([
    { emailHash: hash, codeHash: hash, attemptCount: 0, expiresAt: expect.any(Date) },
  ]);
});

it("accepts a code once, also under concurrent requests", async ({ server }) => {
  const code = await requestCode(server);

  const results = await Promise.allSettled([verifyCode(server, code), verifyCode(server, code)]);

  expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
});

it("refuses the code of another address", async ({ server }) => {
  const code = await requestCode(server);

  await expectRefusal(verifyCode(server, code, "jun@example.com"), "invalid_code");
});

it("refuses a code after 10 minutes", async ({ server }) => {
  const code = await requestCode(server);
  server.clock.advanceTime(10 * MINUTE_MS);

  await expectRefusal(verifyCode(server, code), "invalid_code");
});

it("accepts the right code on the fifth attempt", async ({ server }) => {
  const code = await requestCode(server);
  await failVerification(server, code, 4);

  await expect(verifyCode(server, code)).resolves.toHaveProperty("token");
});

it("refuses the right code on the sixth attempt", async ({ server }) => {
  const code = await requestCode(server);
  await failVerification(server, code, 5);

  await expectRefusal(verifyCode(server, code), "invalid_code");
});

it("blocks an address for a day after 10 failures", async ({ server }) => {
  await failVerification(server, await requestCode(server), 10);
  server.clock.advanceTime(MINUTE_MS);
  await expectRefusal(verifyCode(server, await requestCode(server)), "rate_limited");

  server.clock.advanceTime(DAY_MS);

  await expect(verifyCode(server, await requestCode(server))).resolves.toHaveProperty("token");
});

it("refuses a resend during the cooldown and states the remaining seconds", async ({ server }) => {
  await requestCode(server);
  server.clock.advanceTime(10_000);

  await expect(requestCode(server)).rejects.toMatchObject({
    status: 429,
    body: { retryAfterSeconds: 20 },
  });
});

it("allows an immediate retry after the mail server fails", async ({ server }) => {
  vi.spyOn(server.fakes.mailSender, "sendMail").mockRejectedValueOnce(new Error("Timeout"));
  await expectRefusal(requestCode(server), "service_unavailable");

  await expect(requestCode(server)).resolves.toMatch(/^\d{6}$/);
});
