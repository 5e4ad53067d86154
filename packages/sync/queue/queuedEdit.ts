import { counterSchema, partnerNoteFieldsSchema, profileChangesSchema } from "@twotide/contracts";
import {
  anniversarySchema,
  cycleSettingsSchema,
  dayLogEditSchema,
  localDateSchema,
  SHARING_CATEGORIES,
} from "@twotide/domain";
import * as z from "zod";

/** When a local change was made, which decides whether it survives a deletion of all records. */
export const originSchema = z.object({
  /** The latest epoch that the device knew. */
  recordsEpoch: counterSchema,
  /** Uncorrected device time. */
  createdAtMs: z.number(),
});
export type Origin = z.infer<typeof originSchema>;

const metadataSchema = originSchema.extend({
  /** Increases with every edit on this device. */
  id: z.int(),
  /** The `id` of the first edit that shares this edit's storage key. */
  chunkId: z.int(),
});

export const queuedLogEditSchema = metadataSchema.extend({
  type: z.literal("editDayLog"),
  ...dayLogEditSchema.shape,
  /** Set during a deferral: no log edit from this ID on had been sent when this one was made. */
  firstDeferredId: z.int().optional(),
});
export type QueuedLogEdit = z.infer<typeof queuedLogEditSchema>;

const noteEditSchema = metadataSchema.extend({
  noteId: z.uuid(),
  /** Set after `limit_reached`. A stored edit is never rewritten, so the next launch retries. */
  isOverLimit: z.boolean().optional(),
});

export const queuedEditSchema = z.discriminatedUnion("type", [
  queuedLogEditSchema,
  metadataSchema.extend({
    type: z.literal("updateCycleSettings"),
    changes: cycleSettingsSchema.partial(),
    editedAt: z.iso.datetime(),
  }),
  metadataSchema.extend({ type: z.literal("updateProfile"), changes: profileChangesSchema }),
  metadataSchema.extend({ type: z.literal("saveAnniversary"), anniversary: anniversarySchema }),
  metadataSchema.extend({ type: z.literal("deleteAnniversary"), anniversaryId: z.uuid() }),
  noteEditSchema.extend({ type: z.literal("savePartnerNote"), fields: partnerNoteFieldsSchema }),
  noteEditSchema.extend({ type: z.literal("deletePartnerNote") }),
  metadataSchema.extend({
    type: z.literal("disableSharing"),
    category: z.enum(SHARING_CATEGORIES),
  }),
  metadataSchema.extend({
    type: z.literal("hideDate"),
    date: localDateSchema,
    timeZone: z.string(),
  }),
]);
export type QueuedEdit = z.infer<typeof queuedEditSchema>;
export type QueuedNoteEdit = Extract<QueuedEdit, { noteId: string }>;
export type QueuedSettingEdit = Exclude<QueuedEdit, QueuedLogEdit | QueuedNoteEdit>;
type QueuedRestriction = Extract<QueuedEdit, { type: "disableSharing" | "hideDate" }>;

type OmitMetadata<Edit> = Edit extends unknown
  ? Omit<Edit, keyof z.infer<typeof metadataSchema>>
  : never;
export type NewEdit = OmitMetadata<QueuedEdit>;
export type NewLogEdit = OmitMetadata<QueuedLogEdit>;

export function isLogEdit(edit: QueuedEdit): edit is QueuedLogEdit {
  return edit.type === "editDayLog";
}

export function isNoteEdit(edit: QueuedEdit): edit is QueuedNoteEdit {
  return edit.type === "savePartnerNote" || edit.type === "deletePartnerNote";
}

export function isRestriction(edit: QueuedEdit): edit is QueuedRestriction {
  return edit.type === "disableSharing" || edit.type === "hideDate";
}
