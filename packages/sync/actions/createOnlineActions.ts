import type { Account, Link, PutSharingRequest } from "@twotide/contracts";
import { getDateInTimeZone } from "@twotide/domain";

import { replayQueue } from "../network/replayQueue";
import type { SyncContext } from "../network/syncContext";
import type { Origin } from "../queue/queuedEdit";
import { clearRecords } from "../replica/clearRecords";
import type { OnlineActions } from "../syncStore";

export function createOnlineActions(
  context: SyncContext,
  syncChanges: () => Promise<void>,
): OnlineActions {
  const { api, clock, replica, queue, connection } = context;

  /** Syncs also after a failure, because the server may have applied a request that timed out. */
  function runMutation<Result>(task: () => Promise<Result>): Promise<Result> {
    return connection.runTask(task).finally(() => void syncChanges());
  }

  /** Sharing more must wait, or it could reveal a value that a queued edit removes. */
  async function drainQueue(): Promise<void> {
    await replayQueue(context);
    while (replica.getData().queuedEdits.length > 0) {
      await queue.waitForDeferrals();
      await replayQueue(context);
    }
  }

  async function liftRestriction(request: PutSharingRequest): Promise<void> {
    await drainQueue();
    await runMutation(async () => {
      await replica.updateData({ sharingSettings: await api.putSharing(request) });
    });
  }

  function updateAccount(changes: Partial<Account>): Promise<void> {
    return replica.updateData({ account: { ...replica.getData().account, ...changes } });
  }

  /** A link change also changes the entitlement. It stands even if that refresh fails. */
  async function applyLinkChange(link: Link | null): Promise<void> {
    await updateAccount(await api.getAccount().catch(() => ({ link })));
  }

  async function deleteRecords(): Promise<void> {
    const { queuedEdits, rejectedEdits, intimateDays } = replica.getData();
    const deletedRecords = new Set<Origin>([...queuedEdits, ...rejectedEdits, ...intimateDays]);
    const { recordsEpoch } = await api.deleteRecords();
    await replica.updateData(
      clearRecords(replica.getData(), recordsEpoch, (record) => !deletedRecords.has(record)),
    );
  }

  return {
    enableSharing: (category) => liftRestriction({ [category]: true }),
    unhideToday: () =>
      liftRestriction({ unhideDate: getDateInTimeZone(clock.getNow(), clock.getTimeZone()) }),
    createLinkCode: async () => {
      await drainQueue();
      return connection.runTask(() => api.createLinkCode());
    },
    joinLink: (code) =>
      runMutation(async () => {
        const link = await api.joinLink(code);
        await applyLinkChange(link);
        return link;
      }),
    endLink: () =>
      runMutation(async () => {
        await api.endLink();
        await applyLinkChange(null);
      }),
    deleteRecords: () => runMutation(deleteRecords),
    submitReceipt: (receipt) =>
      runMutation(async () => {
        await updateAccount({ entitlement: await api.submitReceipt(receipt) });
      }),
    refreshAccount: () => connection.runTask(async () => updateAccount(await api.getAccount())),
  };
}
