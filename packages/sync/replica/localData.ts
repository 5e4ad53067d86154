import { type Account, counterSchema } from "@twotide/contracts";
import {
  type Anniversary,
  type CycleSettings,
  localDateSchema,
  type SharingSettings,
} from "@twotide/domain";
import * as z from "zod";

import { originSchema, type QueuedEdit, type QueuedLogEdit } from "../queue/queuedEdit";
import type { DayLogsByMonth } from "./dayLogsByMonth";

/** The progress of pulls from the server. */
export const cursorSchema = z.object({
  recordsEpoch: counterSchema,
  revision: counterSchema,
  hasCompletedPull: z.boolean(),
  /** Server time minus device time. */
  clockOffsetMs: z.number(),
});
export type Cursor = z.infer<typeof cursorSchema>;

export const INITIAL_CURSOR: Cursor = {
  recordsEpoch: 0,
  revision: 0,
  hasCompletedPull: false,
  clockOffsetMs: 0,
};

export const intimateDaySchema = originSchema.extend({ date: localDateSchema });

/** The values that the server last confirmed. */
type Snapshot = {
  account: Account;
  cycleSettings: CycleSettings;
  sharingSettings: SharingSettings;
  anniversaries: Anniversary[];
  /** Includes cleared logs, whose `updatedAt` a later edit has to exceed. */
  dayLogsByMonth: DayLogsByMonth;
  cursor: Cursor;
};

/** Everything that the device stores for one user. */
export type LocalData = Snapshot & {
  /** Sorted by ascending `id`. */
  queuedEdits: QueuedEdit[];
  rejectedEdits: QueuedLogEdit[];
  intimateDays: z.infer<typeof intimateDaySchema>[];
};
