import type { Account } from "@twotide/contracts";
import { DEFAULT_CYCLE_SETTINGS, DEFAULT_SHARING_SETTINGS } from "@twotide/domain";

import type { QueuedEdit } from "../queue/queuedEdit";
import { INITIAL_CURSOR, type LocalData } from "../replica/localData";
import { deleteCursor } from "./deleteStoredData";
import { readStoredValues } from "./readStoredValues";
import { getKey, type UserStorage } from "./storageKeys";
import { UnreadableDataError } from "./unreadableDataError";

type LoadedData = {
  data: Omit<LocalData, "account">;
  storedAccount: Account | undefined;
  valueByKey: Map<string, unknown>;
};

function compareIds(left: QueuedEdit, right: QueuedEdit): number {
  return left.id - right.id;
}

/** Fills absent values with defaults. Throws an UnreadableDataError if any value is invalid. */
export async function loadLocalData(userStorage: UserStorage): Promise<LoadedData> {
  const { sections, valueByKey, reasonByUnreadableKey } = await readStoredValues(userStorage);
  if (reasonByUnreadableKey.size > 0) {
    const isNewer = [...reasonByUnreadableKey.values()].includes("newerVersion");
    throw new UnreadableDataError(isNewer ? "newerVersion" : "damaged");
  }

  // iOS can lose a value that shrinks during a kill. Only a full download restores that month.
  const { months, ...cursor } = sections.cursor ?? { ...INITIAL_CURSOR, months: [] };
  const isMonthMissing = months.some((month) => !sections.dayLogsByMonth.has(month));
  if (isMonthMissing) {
    await deleteCursor(userStorage);
    valueByKey.delete(getKey(userStorage.userId, "snapshot/cursor"));
  }

  const data = {
    cycleSettings: sections.cycleSettings ?? DEFAULT_CYCLE_SETTINGS,
    sharingSettings: sections.sharingSettings ?? DEFAULT_SHARING_SETTINGS,
    anniversaries: sections.anniversaries ?? [],
    dayLogsByMonth: sections.dayLogsByMonth,
    cursor: isMonthMissing ? INITIAL_CURSOR : cursor,
    queuedEdits: sections.queuedEdits.sort(compareIds),
    rejectedEdits: sections.rejectedEdits.sort(compareIds),
    intimateDays: sections.intimateDays,
  };
  return { data, storedAccount: sections.account, valueByKey };
}
