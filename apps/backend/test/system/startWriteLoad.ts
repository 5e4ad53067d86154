import { setTimeout } from "node:timers/promises";

import { isRetryableError } from "@twotide/contracts";
import { addDays } from "@twotide/domain";

import { waitUntil } from "./systemTest";

const WRITERS_PER_TRACKER = 2;
const MAX_WRITE_COUNT = 5000;
const FIRST_DATE = "2000-01-01";
const FAILURE_DELAY_MS = 50;

async function listStoredNotes(client) {
  const notes = [];
  let page = { revision: 0, hasMore: true };
  while (page.hasMore) {
    page = await client.getDayLogs(page.revision);
    notes.push(...page.dayLogs.map((dayLog) => dayLog.notes));
  }
  return notes;
}

/** Writes one new day log after another. A failed write is not retried, so it cannot hide a loss. */
export function startWriteLoad(trackers) {
  const acknowledgedNotes = [];
  const errors = [];
  let writeCount = 0;
  let isStopped = false;

  async function runWriter(tracker) {
    while (!isStopped && writeCount < MAX_WRITE_COUNT) {
      const notes = `Write ${++writeCount}`;
      try {
        await tracker.putDayLog(addDays(FIRST_DATE, writeCount), { notes });
        acknowledgedNotes.push(notes);
      } catch (error) {
        if (!isRetryableError(error)) throw error;
        errors.push(error);
        await setTimeout(FAILURE_DELAY_MS);
      }
    }
  }

  async function waitForGrowth(results, count) {
    const expectedLength = results.length + count;
    await waitUntil(() => results.length >= expectedLength);
  }

  const writers = trackers.flatMap((tracker) =>
    Array.from({ length: WRITERS_PER_TRACKER }, () => runWriter(tracker)),
  );

  return {
    waitForAcknowledgements: (count) => waitForGrowth(acknowledgedNotes, count),
    waitForFailures: (count) => waitForGrowth(errors, count),
    async stopWriters() {
      isStopped = true;
      await Promise.all(writers);
    },
    /** Returns the acknowledged writes that `server` does not serve. */
    async listLostWrites(server) {
      const notesByTracker = await Promise.all(
        trackers.map(({ token }) => listStoredNotes(server.createClient(token))),
      );
      const storedNotes = new Set(notesByTracker.flat());
      return acknowledgedNotes.filter((notes) => !storedNotes.has(notes));
    },
  };
}
