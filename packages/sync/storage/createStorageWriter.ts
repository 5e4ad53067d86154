import isEqual from "fast-deep-equal";

import type { QueuedEdit } from "../queue/queuedEdit";
import type { LocalData } from "../replica/localData";
import { FORMAT_VERSION, getKey, type UserStorage } from "./storageKeys";
import { encodeDayLog } from "./storedDayLog";

/** Writes the keys whose values differ from `data`. Calls must not overlap. */
export type StorageWriter = (data: LocalData) => Promise<void>;

type Entry = {
  key: string;
  value: unknown;
  /** Defaults to `value`. Called only if the entry is written. */
  encodeValue?: () => unknown;
  isImmutable?: boolean;
};

/** Zero padding makes key order equal to queue order. */
const CHUNK_ID_LENGTH = 10;

function groupByChunk(edits: QueuedEdit[]): Map<number, QueuedEdit[]> {
  const editsByChunkId = new Map<number, QueuedEdit[]>();
  for (const edit of edits) {
    const chunk = editsByChunkId.get(edit.chunkId) ?? [];
    chunk.push(edit);
    editsByChunkId.set(edit.chunkId, chunk);
  }
  return editsByChunkId;
}

/** Returns every entry except the cursor, starting with those that exist only on the device. */
function listEntries(userId: string, data: LocalData): Entry[] {
  return [
    ...[...groupByChunk(data.queuedEdits)].map(([chunkId, value]) => ({
      key: getKey(userId, "queue/", String(chunkId).padStart(CHUNK_ID_LENGTH, "0")),
      value,
      isImmutable: true,
    })),
    ...data.rejectedEdits.map((value) => ({ key: getKey(userId, "rejected/", value.id), value })),
    ...data.intimateDays.map((value) => ({ key: getKey(userId, "intimate/", value.date), value })),
    { key: getKey(userId, "snapshot/account"), value: data.account },
    { key: getKey(userId, "snapshot/cycleSettings"), value: data.cycleSettings },
    { key: getKey(userId, "snapshot/sharingSettings"), value: data.sharingSettings },
    { key: getKey(userId, "snapshot/anniversaries"), value: data.anniversaries },
    ...[...data.dayLogsByMonth].map(([month, value]) => ({
      key: getKey(userId, "snapshot/logs/", month),
      value,
      encodeValue: () => value.map(encodeDayLog),
    })),
  ];
}

/**
 * `valueByKey` holds what the storage contains. It changes only after a successful write,
 * so the next call retries a failed one.
 *
 * The order makes a kill between any two writes harmless. An edit is removed only after the value
 * that replaces it is stored, and the cursor advances only after everything that it covers.
 */
export function createStorageWriter(
  { storage, userId }: UserStorage,
  valueByKey: Map<string, unknown>,
): StorageWriter {
  function needsWrite({ key, value, isImmutable }: Entry): boolean {
    return isImmutable ? !valueByKey.has(key) : !isEqual(valueByKey.get(key), value);
  }

  async function writeEntry({ key, value, encodeValue }: Entry): Promise<void> {
    const envelope = { version: FORMAT_VERSION, value: encodeValue?.() ?? value };
    await storage.setItem(key, JSON.stringify(envelope));
    valueByKey.set(key, value);
  }

  async function removeKey(key: string): Promise<void> {
    await storage.removeItem(key);
    valueByKey.delete(key);
  }

  return async (data) => {
    const entries = listEntries(userId, data);
    const cursorEntry = {
      key: getKey(userId, "snapshot/cursor"),
      value: { ...data.cursor, months: [...data.dayLogsByMonth.keys()].sort() },
    };
    const currentKeys = new Set([...entries, cursorEntry].map(({ key }) => key));
    const obsoleteKeys = [...valueByKey.keys()].filter((key) => !currentKeys.has(key));

    for (const entry of entries.filter(needsWrite)) await writeEntry(entry);
    for (const key of obsoleteKeys.sort()) await removeKey(key);
    if (needsWrite(cursorEntry)) await writeEntry(cursorEntry);
  };
}
