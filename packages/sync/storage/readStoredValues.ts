import { accountSchema } from "@twotide/contracts";
import { anniversarySchema, cycleSettingsSchema, sharingSettingsSchema } from "@twotide/domain";
import * as z from "zod";

import { queuedEditSchema, queuedLogEditSchema } from "../queue/queuedEdit";
import { cursorSchema, intimateDaySchema, type LocalData } from "../replica/localData";
import {
  FORMAT_VERSION,
  getKey,
  getUserPrefix,
  listKeys,
  type Section,
  type UserStorage,
} from "./storageKeys";
import { storedMonthSchema } from "./storedDayLog";
import type { UnreadableDataReason } from "./unreadableDataError";

const envelopeSchema = z.object({ version: z.int().min(1), value: z.unknown().optional() });

/** `months` lists the months that were stored when the cursor was written. */
const storedCursorSchema = cursorSchema.extend({ months: z.array(z.string()) });

type CollectionName = "dayLogsByMonth" | "queuedEdits" | "rejectedEdits" | "intimateDays";

type StoredValues = {
  sections: Pick<LocalData, CollectionName> &
    Partial<LocalData> & { cursor?: z.infer<typeof storedCursorSchema> };
  /** The decoded value of each readable key. */
  valueByKey: Map<string, unknown>;
  reasonByUnreadableKey: Map<string, UnreadableDataReason>;
};

function parseEnvelope(text: string): z.infer<typeof envelopeSchema> | null {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Reads and validates every key of `userId`, and writes nothing. */
export async function readStoredValues({ storage, userId }: UserStorage): Promise<StoredValues> {
  const userKeys = await listKeys(storage, getUserPrefix(userId));
  const keys = userKeys.filter((key) => !key.startsWith(getKey(userId, "unreadable/")));
  const rawValueByKey = new Map<string, unknown>();
  const valueByKey = new Map<string, unknown>();
  const reasonByUnreadableKey = new Map<string, UnreadableDataReason>();

  for (const [key, text] of await storage.multiGet(keys)) {
    if (text === null) continue;
    const envelope = parseEnvelope(text);
    if (envelope?.version === FORMAT_VERSION) rawValueByKey.set(key, envelope.value);
    else reasonByUnreadableKey.set(key, envelope ? "newerVersion" : "damaged");
  }

  /** Returns the valid values of `section` by the remainder of their key. */
  function parseSection<Value>(section: Section, schema: z.ZodType<Value>): Map<string, Value> {
    const prefix = getKey(userId, section);
    const valueById = new Map<string, Value>();
    for (const [key, rawValue] of rawValueByKey) {
      if (!key.startsWith(prefix)) continue;
      const result = schema.safeParse(rawValue);
      if (result.success) {
        valueByKey.set(key, result.data);
        valueById.set(key.slice(prefix.length), result.data);
      } else {
        reasonByUnreadableKey.set(key, "damaged");
      }
    }
    return valueById;
  }

  function listValues<Value>(section: Section, schema: z.ZodType<Value>): Value[] {
    return [...parseSection(section, schema).values()];
  }

  const sections = {
    account: listValues("snapshot/account", accountSchema)[0],
    cycleSettings: listValues("snapshot/cycleSettings", cycleSettingsSchema)[0],
    sharingSettings: listValues("snapshot/sharingSettings", sharingSettingsSchema)[0],
    anniversaries: listValues("snapshot/anniversaries", z.array(anniversarySchema))[0],
    cursor: listValues("snapshot/cursor", storedCursorSchema)[0],
    dayLogsByMonth: parseSection("snapshot/logs/", storedMonthSchema),
    queuedEdits: listValues("queue/", z.array(queuedEditSchema)).flat(),
    rejectedEdits: listValues("rejected/", queuedLogEditSchema),
    intimateDays: listValues("intimate/", intimateDaySchema),
  };
  return { sections, valueByKey, reasonByUnreadableKey };
}
