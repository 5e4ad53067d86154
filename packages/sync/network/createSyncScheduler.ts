import { ApiError } from "@twotide/contracts";
import { MINUTE_MS } from "@twotide/domain";

import { isRejectionError } from "./apiErrors";
import { pullDayLogPage, pullSettings } from "./pullChanges";
import { replayQueue } from "./replayQueue";
import type { SyncContext } from "./syncContext";

const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 2 * MINUTE_MS;

type SyncScheduler = { syncChanges: () => Promise<void>; cancelRetry: () => void };

async function replayAndPull(context: SyncContext): Promise<void> {
  const { replica, connection } = context;
  const isTracker = replica.getData().account.user.role === "tracker";
  let hasMore = true;
  // The replay precedes every page, so that a restriction never waits for a long download.
  while (hasMore) {
    await replayQueue(context);
    hasMore = isTracker && (await connection.runTask(() => pullDayLogPage(context))).hasMore;
  }
  await connection.runTask(() => pullSettings(context));
}

/** The jitter spreads out the devices that failed in the same outage. */
function calculateBackoffMs(failureCount: number): number {
  const jitterFactor = 0.5 + Math.random() / 2;
  return Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS) * jitterFactor;
}

/** Runs one sync at a time. Calls made during a sync share one further sync. */
export function createSyncScheduler(context: SyncContext): SyncScheduler {
  const { replica, connection } = context;
  let activeSync: Promise<void> | null = null;
  let isSyncRequested = false;
  let isRateLimited = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelRetry(): void {
    clearTimeout(retryTimer);
  }

  function scheduleRetry(error: ApiError): void {
    const retryAfterMs = (error.body?.retryAfterSeconds ?? 0) * 1000;
    const delayMs = Math.max(retryAfterMs, calculateBackoffMs(failureCount));
    failureCount += 1;
    isRateLimited = retryAfterMs > 0;
    retryTimer = setTimeout(() => {
      isRateLimited = false;
      void syncChanges();
    }, delayMs);
  }

  async function attemptSync(): Promise<void> {
    if (isRateLimited || connection.isClosed()) return;
    cancelRetry();
    try {
      await replayAndPull(context);
      failureCount = 0;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // A rejected restriction or pull stops the sync although the server answers.
      if (isRejectionError(error)) replica.updateState({ connectionStatus: "serverError" });
      if (!connection.isClosed()) scheduleRetry(error);
    }
  }

  async function runRequestedSyncs(): Promise<void> {
    try {
      while (isSyncRequested) {
        await replica.persistData();
        isSyncRequested = false;
        await attemptSync();
      }
    } finally {
      activeSync = null;
      replica.updateState({ isSyncing: false });
    }
  }

  function syncChanges(): Promise<void> {
    isSyncRequested = true;
    activeSync ??= runRequestedSyncs();
    replica.updateState({ isSyncing: true });
    return activeSync;
  }

  return { syncChanges, cancelRetry };
}
