import { expect, it } from "vitest";

import { openSyncStore } from "..";
import storageFormat1 from "./fixtures/storageFormat1.json";
import { createTestStorage } from "./support/testStorage";

const USER_ID = "5f0c7f0e-2d1b-4c53-8a47-9b6e1d3c7a20";

// The fixture stands for the phones that hold format 1. If a test fails, change the reader.
async function readFixtureState() {
  const entries = Object.entries(storageFormat1).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  const storage = createTestStorage(Object.fromEntries(entries));
  const store = await openSyncStore({ userId: USER_ID, storage });
  return store.state.getState();
}

it("reads every log field of format 1", async () => {
  const { dayLogs } = await readFixtureState();

  expect(dayLogs[0]).toMatchObject({
    date: "2026-02-27",
    periodFlag: "start",
    isOneDayPeriod: true,
    flow: "heavy",
    mood: "drained",
    symptoms: { cramps: "severe" },
    gyn: { cystitis: false, sawDoctor: true, notes: "Check-up" },
    sleepHours: 6.5,
    sleepQuality: 2,
    cravings: ["chocolate", "떡볶이"],
    exercised: true,
    exerciseType: "custom",
    exerciseCustom: "Climbing",
    ovulationTest: "negative",
    notes: "今日は頭痛がひどい",
    conflictingNotes: [{ field: "notes", text: "Written on the tablet" }],
    updatedAt: "2026-03-24T12:01:00.000Z",
  });
});

it("reads the account and settings of format 1", async () => {
  expect(await readFixtureState()).toMatchObject({
    user: { id: USER_ID, role: "tracker", displayName: "Mina" },
    link: { partnerName: "Jun" },
    entitlement: { status: "trial" },
    cycleSettings: {
      typicalCycleLength: 30,
      excludedCycleStarts: ["2025-11-02"],
      confirmedCycleStarts: ["2025-09-01"],
      pauseRanges: [{ startDate: "2025-01-10", endDate: "2025-06-01" }],
    },
    sharingSettings: { mood: true, cravings: false },
    hasCompletedPull: true,
  });
});

it("reads every type of queued edit of format 1", async () => {
  expect(await readFixtureState()).toMatchObject({
    pendingEditCount: 9,
    dayLogs: [{ date: "2026-02-27" }, { date: "2026-03-01" }, { notes: "Queued" }],
    cycleSettings: { typicalPeriodLength: 4 },
    user: { theme: "mint" },
    anniversaries: [{ title: "First date" }, { title: "Wedding" }],
    pendingRestrictions: ["sleep"],
    pendingHiddenDates: ["2026-03-24"],
    pendingNoteEdits: [
      { fields: { date: "2026-03-27", text: "Restock ginger tea" } },
      { noteId: "7d2e4b86-1c5a-4e39-b0f7-6a8c3d9e5f02", fields: null },
    ],
  });
});

it("reads the rejected edits and intimate days of format 1", async () => {
  expect(await readFixtureState()).toMatchObject({
    rejectedEdits: [{ date: "2026-04-23", changedFields: { mood: "down" } }],
    intimateDates: ["2026-02-14"],
  });
});
