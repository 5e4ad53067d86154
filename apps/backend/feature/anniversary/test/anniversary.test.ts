import { randomUUID } from "node:crypto";

import { it } from "@twotide/dev-backend/testing/serverTest";
import { MAX_ANNIVERSARY_COUNT } from "@twotide/domain";
import { expect } from "vitest";

import { expectRefusal } from "../../../test/expectRefusal";

const ANNIVERSARY = { id: randomUUID(), month: 2, day: 29, title: "First date" };

it("replaces the anniversary that has the same ID", async ({ server }) => {
  const tracker = await server.signUpTracker();
  await tracker.putAnniversary(ANNIVERSARY);

  await tracker.putAnniversary({ ...ANNIVERSARY, title: "Wedding" });

  expect((await tracker.getAnniversaries()).anniversaries).toEqual([
    { ...ANNIVERSARY, title: "Wedding" },
  ]);
});

it("accepts a replayed deletion", async ({ server }) => {
  const tracker = await server.signUpTracker();
  await tracker.putAnniversary(ANNIVERSARY);

  await tracker.deleteAnniversary(ANNIVERSARY.id);
  await tracker.deleteAnniversary(ANNIVERSARY.id);

  expect((await tracker.getAnniversaries()).anniversaries).toEqual([]);
});

it("refuses a day that the month does not have", async ({ server }) => {
  const tracker = await server.signUpTracker();

  await expectRefusal(
    tracker.putAnniversary({ ...ANNIVERSARY, day: 30 }),
    "invalid_request",
    "day",
  );
});

it("keeps an anniversary unchanged when another tracker uses its ID", async ({ server }) => {
  const owner = await server.signUpTracker();
  const otherTracker = await server.signUpTracker();
  await owner.putAnniversary(ANNIVERSARY);

  await otherTracker.putAnniversary({ ...ANNIVERSARY, title: "Changed" });
  await otherTracker.deleteAnniversary(ANNIVERSARY.id);

  expect((await owner.getAnniversaries()).anniversaries).toEqual([ANNIVERSARY]);
});

it("allows edits but no additions at the limit", async ({ server }) => {
  const tracker = await server.signUpTracker();
  await tracker.putAnniversary(ANNIVERSARY);
  for (let count = 1; count < MAX_ANNIVERSARY_COUNT; count++) {
    await tracker.putAnniversary({ ...ANNIVERSARY, id: randomUUID() });
  }

  await expectRefusal(
    tracker.putAnniversary({ ...ANNIVERSARY, id: randomUUID() }),
    "limit_reached",
  );
  await expect(tracker.putAnniversary(ANNIVERSARY)).resolves.toEqual(ANNIVERSARY);
});
