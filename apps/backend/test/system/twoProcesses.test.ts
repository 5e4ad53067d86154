import { expect } from "vitest";

import { it } from "./systemTest";

it("applies a switch-off made through one process to the other's next response", async ({
  startServer,
}) => {
  const [firstServer, secondServer] = await Promise.all([startServer(), startServer()]);
  const { tracker, partner } = await firstServer.createLinkedCouple();
  const { date } = await partner.getSharedToday();
  await tracker.putDayLog(date, { periodFlag: "start" });
  expect(await partner.getSharedToday()).toHaveProperty("sharedDay.phase", "menstrual");

  await secondServer.createClient(tracker.token).putSharing({ cycle: false });

  expect(await partner.getSharedToday()).toHaveProperty("sharedDay", null);
});

it("accepts a sign-in code once when both processes receive it", async ({ startServer, inbox }) => {
  const servers = await Promise.all([startServer(), startServer()]);
  const email = "once@example.com";
  await servers[0].createClient().startEmailSignIn({ email, language: "en" });
  const request = {
    method: "POST",
    path: "/auth/email/verify",
    body: { email, code: inbox.findEmailCode(email) },
  };

  const responses = await Promise.all(servers.map((server) => server.createTransport()(request)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
});

it("counts the requests to both processes against one rate limit", async ({ startServer }) => {
  const environment = { HOURLY_LIMIT_PER_IP: "5" };
  const servers = await Promise.all([startServer(environment), startServer(environment)]);

  const responses = await Promise.all(
    Array.from({ length: 8 }, (_, index) =>
      servers[index % 2].createTransport()({ method: "POST", path: "/auth/nonce" }),
    ),
  );

  expect(responses.filter(({ status }) => status === 429)).toHaveLength(3);
});
