import { emailSchema } from "@twotide/contracts";
import { instantSchema, LANGUAGES, THEME_NAMES, timeZoneSchema, userSchema } from "@twotide/domain";
import * as z from "zod";

export const testLoginSchema = z.object({
  email: z.string(),
  displayName: z.string(),
  description: z.string(),
});
export type TestLogin = z.infer<typeof testLoginSchema>;

export const emailRequestSchema = z.object({ email: emailSchema });

export const emailCodeResponseSchema = z.object({ code: z.string() });

export const clockRequestSchema = z.object({ instant: instantSchema.nullable() });

export const pushNotificationSchema = z.object({
  token: z.string(),
  title: z.string(),
  body: z.string(),
});
export type PushNotification = z.infer<typeof pushNotificationSchema>;

/** `timeZone` defaults to that of the dev API's machine. */
export const scenarioRequestSchema = z.object({
  name: z.enum([
    "couple",
    "soloTracker",
    "emptyTracker",
    "expiredCouple",
    "unlinkedPartner",
    "newCouple",
  ]),
  language: z.enum(LANGUAGES).optional(),
  timeZone: timeZoneSchema.optional(),
  theme: z.enum(THEME_NAMES).optional(),
});
export type ScenarioRequest = z.infer<typeof scenarioRequestSchema>;
export type ScenarioName = ScenarioRequest["name"];

const scenarioSessionSchema = z.object({ token: z.string(), user: userSchema });
export type ScenarioSession = z.infer<typeof scenarioSessionSchema>;

export const scenarioSchema = z.object({
  tracker: scenarioSessionSchema.nullable(),
  partner: scenarioSessionSchema.nullable(),
});
export type Scenario = z.infer<typeof scenarioSchema>;
