import { randomUUID } from "node:crypto";

import { it, TODAY } from "@twotide/dev-backend/testing/serverTest";
import { linkCouple } from "@twotide/dev-backend/users/createUserFactory";
import { DAY_MS } from "@twotide/domain";
import { expect } from "vitest";

import { expectRefusal } from "../../../test/expectRefusal";

it.for(["tracker", "partner"] as const)(
  "acceptance check 8: refuses the partner's next fetch after the %s unlinks",
  async (role, { server }) => {
    const couple = await server.createLinkedCouple();

    await couple[role].endLink();

    await expectRefusal(couple.partner.getSharedToday(), "not_linked");
  },
);

it("deletes the link's SharedDay, messages and coaching records", async ({ server }) => {
  const { tracker, partner } = await server.createLinkedCouple();
  await tracker.putDayLog(TODAY, { mood: "good" });
  await partner.sendMessage({ id: randomUUID(), text: "Hello" });
  await partner.markCoachingDone({ id: randomUUID(), suggestionId: "makeTea" });

  await tracker.endLink();

  expect(await server.database.readTables()).toMatchObject({
    links: [{ status: "unlinked" }],
    sharedDays: [],
    messages: [],
    coachingRecords: [],
  });
});

it("resets only the gynecology and notes switches", async ({ server }) => {
  const { tracker } = await server.createLinkedCouple();
  const settings = await tracker.putSharing({ gynecology: true, notes: true, mood: false });

  await tracker.endLink();

  expect(await tracker.getSharing()).toEqual({ ...settings, gynecology: false, notes: false });
});

it("accepts a replayed unlink", async ({ server }) => {
  const { tracker } = await server.createLinkedCouple();
  await tracker.endLink();

  await expect(tracker.endLink()).resolves.toBeUndefined();
});

it("gives a second link of the same couple a new date", async ({ server }) => {
  const couple = await server.createLinkedCouple();
  await couple.tracker.endLink();
  server.clock.advanceTime(2 * DAY_MS);

  await linkCouple(couple);

  expect((await couple.partner.getAccount()).link?.linkedAt).toBe("2026-03-26");
});
