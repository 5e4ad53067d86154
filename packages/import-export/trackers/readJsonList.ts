import * as z from "zod";

import type { ImportEntry } from "../parse/importEntry";
import type { EntryPosition } from "../parse/skippedEntry";

/** The first 10 characters are the calendar day: a conversion through UTC could shift it. */
export const trackerDateSchema = z
  .string()
  .transform((text) => /^\d{4}-\d{2}-\d{2}/.exec(text.trim())?.[0] ?? text);

/** An item that fails `itemSchema` is reported, and the others are still read. */
export function readJsonList<Item>(
  items: unknown[] | null | undefined,
  itemSchema: z.ZodType<Item>,
  readItem: (item: Item, position: EntryPosition) => ImportEntry[],
): ImportEntry[] {
  return (items ?? []).flatMap((item, index): ImportEntry[] => {
    const position = { entryNumber: index + 1 };
    const validation = itemSchema.safeParse(item);
    if (validation.success) return readItem(validation.data, position);
    return [{ position, date: "", value: JSON.stringify(item), skipReason: "invalidValue" }];
  });
}
