import * as z from "zod";

import { localDateSchema } from "../date";

export const sharingSwitchesSchema = z.object({
  cycle: z.boolean(),
  symptoms: z.boolean(),
  mood: z.boolean(),
  sleep: z.boolean(),
  cravings: z.boolean(),
  gynecology: z.boolean(),
  notes: z.boolean(),
});

export const SHARING_CATEGORIES = sharingSwitchesSchema.keyof().options;
export type SharingCategory = (typeof SHARING_CATEGORIES)[number];

export const sharingSettingsSchema = sharingSwitchesSchema.extend({
  hiddenDates: z.array(localDateSchema),
});
export type SharingSettings = z.infer<typeof sharingSettingsSchema>;

export const DEFAULT_SHARING_SETTINGS: SharingSettings = {
  cycle: true,
  symptoms: true,
  mood: true,
  sleep: true,
  cravings: true,
  gynecology: false,
  notes: false,
  hiddenDates: [],
};
