import { deleteCursor } from "./deleteStoredData";
import { readStoredValues } from "./readStoredValues";
import { getKey, getUserPrefix, listKeys, type UserStorage } from "./storageKeys";

async function quarantineKey({ storage, userId }: UserStorage, key: string): Promise<void> {
  const copyPrefix = getKey(userId, "unreadable/", `${key.slice(getUserPrefix(userId).length)}/`);
  const copyCount = (await listKeys(storage, copyPrefix)).length;
  await storage.setItem(`${copyPrefix}${copyCount}`, (await storage.getItem(key)) ?? "");
  await storage.removeItem(key);
}

/**
 * Lets the store open after an UnreadableDataError. Keeps every readable value, moves the others
 * to the `unreadable/` section, and makes the next sync download the whole snapshot.
 */
export async function recoverUnreadableData(userStorage: UserStorage): Promise<void> {
  const { reasonByUnreadableKey } = await readStoredValues(userStorage);
  for (const key of reasonByUnreadableKey.keys()) await quarantineKey(userStorage, key);
  await deleteCursor(userStorage);
}
