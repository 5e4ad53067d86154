import * as z from "zod";

import { createTextSchema } from "../text";

export const ROLES = ["tracker", "partner"] as const;
export type Role = (typeof ROLES)[number];

export const LANGUAGES = ["en", "ko", "ja", "zh", "es"] as const;
export type Language = (typeof LANGUAGES)[number];

export const THEME_NAMES = [
  "aquaCream",
  "goldenOlive",
  "mint",
  "linenBlue",
  "ivoryBeige",
  "lilacPink",
  "mono",
] as const;
export type ThemeName = (typeof THEME_NAMES)[number];
export const DEFAULT_THEME_NAME: ThemeName = "aquaCream";

export const MAX_DISPLAY_NAME_LENGTH = 40;

export const userSchema = z.object({
  id: z.uuid(),
  role: z.enum(ROLES),
  displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH).trim().min(1),
  /** `null` when the sign-in provider gave no verified address. */
  email: z.string().nullable(),
  language: z.enum(LANGUAGES),
  theme: z.enum(THEME_NAMES),
  timeZone: z.string(),
  createdAt: z.iso.datetime(),
  /** `null` for a partner: the trial is the tracker's. */
  trialEndsAt: z.iso.datetime().nullable(),
});
export type User = z.infer<typeof userSchema>;
