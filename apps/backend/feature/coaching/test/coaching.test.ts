import { randomUUID } from "node:crypto";

import { it, NOW, TODAY } from "@twotide/dev-backend/testing/serverTest";
import { expect } from "vitest";

const RECORD = { id: randomUUID(), suggestionId: "makeTea" };

it("acceptance check 9: gives the tracker the partner's name and what was done", async ({
  server,
}) => {
  const { tracker, partner } = await server.createLinkedCouple();

  await partner.markCoachingDone(RECORD);

  expect((await tracker.getAccount()).link?.partnerName).toBe("Jun");
  expect((await tracker.getCoachingRecords()).records).toEqual([
    { ...RECORD, date: TODAY, doneAt: NOW },
  ]);
});

it("dates a record by the tracker's day", async ({ server }) => {
  const { partner } = await server.createLinkedCouple({
    tracker: { timeZone: "Pacific/Auckland" },
  });

  expect((await partner.markCoachingDone(RECORD)).date).toBe("2026-03-25");
});

it("keeps the first record when its ID is replayed", async ({ server }) => {
  const { partner } = await server.createLinkedCouple();
  const firstRecord = await partner.markCoachingDone(RECORD);
  server.clock.advanceTime(1000);

  await partner.markCoachingDone(RECORD);

  expect((await partner.getCoachingRecords()).records).toEqual([firstRecord]);
});

it("lists the latest record first", async ({ server }) => {
  const { tracker, partner } = await server.createLinkedCouple();
  const firstRecord = await partner.markCoachingDone(RECORD);
  const secondRecord = await partner.markCoachingDone({ id: randomUUID(), suggestionId: "cook" });

  expect((await tracker.getCoachingRecords()).records).toEqual([secondRecord, firstRecord]);
});
