import { it, TODAY } from "@twotide/dev-backend/testing/serverTest";
import { expect } from "vitest";

const TOMORROW = "2026-03-25";

it("acceptance check 6: shares nothing after Hide today", async ({ server }) => {
  const { tracker, partner } = await server.createLinkedCouple();
  await tracker.putDayLog(TODAY, { periodFlag: "start", mood: "down" });

  await tracker.putSharing({ hideDate: TODAY, timeZone: "UTC" });

  expect(await partner.getSharedToday()).toEqual({ date: TODAY, sharedDay: null });
});

it("shares the day again after unhiding", async ({ server }) => {
  const { tracker, partner } = await server.createLinkedCouple();
  await tracker.putSharing({ hideDate: TODAY, timeZone: "UTC" });
  await tracker.putDayLog(TODAY, { mood: "good" });

  await tracker.putSharing({ unhideDate: TODAY });

  expect((await partner.getSharedToday()).sharedDay).toEqual({ mood: "good" });
});

it("stores a replayed hide once", async ({ server }) => {
  const tracker = await server.signUpTracker();
  await tracker.putSharing({ hideDate: TODAY, timeZone: "UTC" });

  const { hiddenDates } = await tracker.putSharing({ hideDate: TODAY, timeZone: "UTC" });

  expect(hiddenDates).toEqual([TODAY]);
});

it("ends the hide at midnight", async ({ server }) => {
  const { tracker, partner } = await server.createLinkedCouple();
  await tracker.putSharing({ hideDate: TODAY, timeZone: "UTC" });
  server.clock.setNow(new Date(`${TOMORROW}T00:01:00Z`));

  await tracker.putDayLog(TOMORROW, { periodFlag: "start" });

  expect(await partner.getSharedToday()).toMatchObject({
    date: TOMORROW,
    sharedDay: { periodDay: 1 },
  });
});

it("empties the card when the account's time zone is a day behind the tap's", async ({
  server,
}) => {
  const { tracker, partner } = await server.createLinkedCouple();
  await tracker.putDayLog(TODAY, { mood: "down" });

  await tracker.putSharing({ hideDate: TOMORROW, timeZone: "Pacific/Auckland" });

  expect(await partner.getSharedToday()).toEqual({ date: TOMORROW, sharedDay: null });
});

it("keeps a date hidden when a second device restores a stale time zone", async ({ server }) => {
  const { tracker, partner } = await server.createLinkedCouple();
  await tracker.putSharing({ hideDate: TOMORROW, timeZone: "Pacific/Auckland" });
  await tracker.putDayLog(TOMORROW, { mood: "down" });

  await tracker.updateProfile({ timeZone: "UTC" });
  server.clock.setNow(new Date(`${TOMORROW}T23:00:00Z`));

  expect(await partner.getSharedToday()).toEqual({ date: TOMORROW, sharedDay: null });
});

it("keeps the time zone when a hide arrives after its day has ended", async ({ server }) => {
  const tracker = await server.signUpTracker();

  await tracker.putSharing({ hideDate: "2026-03-20", timeZone: "Asia/Seoul" });

  expect((await tracker.getAccount()).user.timeZone).toBe("UTC");
});
