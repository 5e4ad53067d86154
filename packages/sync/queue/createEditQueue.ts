import type { Clock } from "@twotide/domain";

import type { Replica } from "../replica/createReplica";
import type { LocalData } from "../replica/localData";
import {
  isLogEdit,
  isNoteEdit,
  isRestriction,
  type NewEdit,
  type Origin,
  type QueuedEdit,
  queuedEditSchema,
} from "./queuedEdit";

/** Keeps an import to few writes, and a value of full-length notes under Android's 2 MB limit. */
const MAX_CHUNK_EDIT_COUNT = 50;

type Deferral = { firstId: number; ended: Promise<void> };

export type EditQueue = {
  /** Throws a ZodError and changes nothing if an edit is invalid, since it could not be read back. */
  addEdits: (newEdits: NewEdit[], otherChanges?: Partial<LocalData>) => Promise<void>;
  removeEdits: (edits: QueuedEdit[], otherChanges?: Partial<LocalData>) => Promise<void>;
  /** Returns restrictions first, then the other edits in order. Omits deferred and over-limit edits. */
  listSendableEdits: () => QueuedEdit[];
  /** Defers log edits added from now on, until the returned function is called. */
  startDeferral: () => () => void;
  /** Returns `undefined` when no deferral is active. */
  getFirstDeferredId: () => number | undefined;
  waitForDeferrals: () => Promise<unknown>;
};

export function createOrigin({ cursor }: LocalData, clock: Clock): Origin {
  return { recordsEpoch: cursor.recordsEpoch, createdAtMs: clock.getNow().getTime() };
}

function findMaxId({ queuedEdits, rejectedEdits }: LocalData): number {
  return [...queuedEdits, ...rejectedEdits].reduce((maxId, { id }) => Math.max(maxId, id), 0);
}

export function createEditQueue(replica: Replica, clock: Clock): EditQueue {
  let nextId = findMaxId(replica.getData()) + 1;
  let deferrals: Deferral[] = [];

  function getFirstDeferredId(): number | undefined {
    return deferrals[0]?.firstId;
  }

  function isDeferred(edit: QueuedEdit): boolean {
    return isLogEdit(edit) && edit.id >= (getFirstDeferredId() ?? Number.POSITIVE_INFINITY);
  }

  function isSendable(edit: QueuedEdit): boolean {
    return isNoteEdit(edit) ? !edit.isOverLimit : !isDeferred(edit);
  }

  return {
    addEdits: (newEdits, otherChanges) => {
      const data = replica.getData();
      const origin = createOrigin(data, clock);
      const edits = newEdits.map((newEdit, index) => {
        const id = nextId + index;
        const chunkId = id - (index % MAX_CHUNK_EDIT_COUNT);
        return queuedEditSchema.parse({ ...newEdit, ...origin, id, chunkId });
      });
      nextId += edits.length;
      return replica.updateData({ ...otherChanges, queuedEdits: [...data.queuedEdits, ...edits] });
    },
    removeEdits: (edits, otherChanges) => {
      const removedIds = new Set(edits.map(({ id }) => id));
      const queuedEdits = replica.getData().queuedEdits.filter(({ id }) => !removedIds.has(id));
      return replica.updateData({ ...otherChanges, queuedEdits });
    },
    listSendableEdits: () => {
      const edits = replica.getData().queuedEdits.filter(isSendable);
      return [...edits.filter(isRestriction), ...edits.filter((edit) => !isRestriction(edit))];
    },
    startDeferral: () => {
      let resolveEnded: () => void;
      const ended = new Promise<void>((resolve) => {
        resolveEnded = resolve;
      });
      deferrals.push({ firstId: nextId, ended });
      return () => {
        deferrals = deferrals.filter((deferral) => deferral.ended !== ended);
        resolveEnded();
      };
    },
    getFirstDeferredId,
    waitForDeferrals: () => Promise.all(deferrals.map(({ ended }) => ended)),
  };
}
