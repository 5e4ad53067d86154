import type { KeyValueStorage } from "../keyValueStorage";

export const FORMAT_VERSION = 1;

export type UserStorage = { storage: KeyValueStorage; userId: string };

/** A section is one key, or the prefix of several if it ends with a slash. */
export type Section =
  | "snapshot/"
  | "snapshot/account"
  | "snapshot/cycleSettings"
  | "snapshot/sharingSettings"
  | "snapshot/anniversaries"
  | "snapshot/logs/"
  | "snapshot/cursor"
  | "queue/"
  | "rejected/"
  | "intimate/"
  | "unreadable/"
  | "unreadable/snapshot/";

export function getUserPrefix(userId: string): string {
  return `sync/${userId}/`;
}

export function getKey(userId: string, section: Section, id: string | number = ""): string {
  return `${getUserPrefix(userId)}${section}${id}`;
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
