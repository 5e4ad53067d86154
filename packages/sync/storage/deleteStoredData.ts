import type { KeyValueStorage } from "../keyValueStorage";
import { getKey, getUserPrefix, listKeys, type UserStorage } from "./storageKeys";

async function removeKeys(storage: KeyValueStorage, prefix: string): Promise<void> {
  const keys = await listKeys(storage, prefix);
  if (keys.length > 0) await storage.multiRemove(keys);
}

/** Makes the next sync download the whole snapshot. */
export function deleteCursor({ storage, userId }: UserStorage): Promise<void> {
  return storage.removeItem(getKey(userId, "snapshot/cursor"));
}

/** Keeps the queue, rejected edits and intimate days. The user's store must be closed. */
export async function deleteSnapshot({ storage, userId }: UserStorage): Promise<void> {
  await deleteCursor({ storage, userId });
  await removeKeys(storage, getKey(userId, "snapshot/"));
  await removeKeys(storage, getKey(userId, "unreadable/snapshot/"));
}

/** Deletes every key that the store wrote for `userId`. The user's store must be closed. */
export function deleteUserData({ storage, userId }: UserStorage): Promise<void> {
  return removeKeys(storage, getUserPrefix(userId));
}
