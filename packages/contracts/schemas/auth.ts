import { LANGUAGES, userSchema } from "@twotide/domain";
import * as z from "zod";

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;
export const EMAIL_CODE_MAX_ATTEMPTS = 5;
export const EMAIL_RESEND_COOLDOWN_SECONDS = 30;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const emailStartRequestSchema = z.object({
  email: emailSchema,
  language: z.enum(LANGUAGES),
});
export type EmailStartRequest = z.infer<typeof emailStartRequestSchema>;

export const emailVerifyRequestSchema = z.object({
  email: emailSchema,
  code: z.string().trim().length(EMAIL_CODE_LENGTH).regex(/^\d+$/, "Expected digits only"),
});
export type EmailVerifyRequest = z.infer<typeof emailVerifyRequestSchema>;

/** `user` is `null` until `POST /account`. */
export const sessionResponseSchema = z.object({ token: z.string(), user: userSchema.nullable() });
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
