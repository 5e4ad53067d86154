import type { TestServer } from "@twotide/dev-backend/testing/createTestServer";
import { it } from "@twotide/dev-backend/testing/serverTest";
import { HOUR_MS } from "@twotide/domain";
import { expect } from "vitest";

import { expectRefusal } from "../../../test/expectRefusal";

async function createInvitation(server: TestServer) {
  const tracker = await server.signUpTracker({ timeZone: "Pacific/Auckland" });
  const partner = await server.signUpPartner();
  return { tracker, partner, ...(await tracker.createLinkCode()) };
}

it("links on the tracker's date and returns both names", async ({ server }) => {
  const { tracker, partner, code } = await createInvitation(server);

  const link = await partner.joinLink(code);

  expect(link).toMatchObject({ linkedAt: "2026-03-25", trackerName: "Mina", partnerName: "Jun" });
  expect((await tracker.getAccount()).link).toEqual(link);
});

it("accepts a code in lowercase with spaces", async ({ server }) => {
  const { partner, code } = await createInvitation(server);

  const link = await partner.joinLink(` ${[...code.toLowerCase()].join(" ")} `);

  expect(link.status).toBe("active");
});

it("returns the pending code until it expires", async ({ server }) => {
  const { tracker, code, expiresAt } = await createInvitation(server);
  expect(await tracker.getPendingLink()).toEqual({ linkCode: { code, expiresAt } });

  server.clock.advanceTime(HOUR_MS);

  expect(await tracker.getPendingLink()).toEqual({ linkCode: null });
});

it("refuses a code after an hour", async ({ server }) => {
  const { partner, code } = await createInvitation(server);
  server.clock.advanceTime(HOUR_MS);

  await expectRefusal(partner.joinLink(code), "invalid_code");
});

it("refuses a code that was renewed", async ({ server }) => {
  const { tracker, partner, code } = await createInvitation(server);
  await tracker.createLinkCode();

  await expectRefusal(partner.joinLink(code), "invalid_code");
});

it("refuses a used code, also after the link has ended", async ({ server }) => {
  const { tracker, partner, code } = await createInvitation(server);
  await partner.joinLink(code);
  await tracker.endLink();

  await expectRefusal(partner.joinLink(code), "invalid_code");
});

it("refuses the right code after five failures", async ({ server }) => {
  const { partner, code } = await createInvitation(server);
  for (let attempt = 0; attempt < 5; attempt++) {
    await expectRefusal(partner.joinLink("000000"), "invalid_code");
  }

  await expectRefusal(partner.joinLink(code), "rate_limited");
});

it("refuses a new code for a linked tracker", async ({ server }) => {
  const { tracker } = await server.createLinkedCouple();

  await expectRefusal(tracker.createLinkCode(), "already_linked");
});

it("refuses a second link for a linked partner", async ({ server }) => {
  const { partner } = await server.createLinkedCouple();
  const { code } = await createInvitation(server);

  await expectRefusal(partner.joinLink(code), "already_linked");
});
