import { createTextSchema, entitlementSchema, timeZoneSchema, userSchema } from "@twotide/domain";
import * as z from "zod";

import { linkSchema } from "./link";

const { role, displayName, language, theme } = userSchema.shape;

export const createAccountRequestSchema = z
  .object({
    role,
    displayName,
    language,
    timeZone: timeZoneSchema,
    hasConsented: z.boolean().optional(),
  })
  .refine((request) => request.role === "partner" || request.hasConsented, {
    path: ["hasConsented"],
    message: "Expected true when role is tracker",
  });
export type CreateAccountRequest = z.infer<typeof createAccountRequestSchema>;

export const profileChangesSchema = z
  .strictObject({ displayName, language, theme, timeZone: timeZoneSchema })
  .partial();
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

export const pushTokenRequestSchema = z.object({
  pushToken: createTextSchema(512).min(1).nullable(),
});

export const accountSchema = z.object({
  user: userSchema,
  link: linkSchema.nullable(),
  entitlement: entitlementSchema,
});
export type Account = z.infer<typeof accountSchema>;
