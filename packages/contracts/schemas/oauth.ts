import { createTextSchema } from "@twotide/domain";
import * as z from "zod";

export type OAuthProvider = "apple" | "google";

/** The HTTPS callback of the Android browser flows. It redirects to `OAUTH_APP_REDIRECT_URL`. */
export const OAUTH_CALLBACK_PATH = "/auth/oauth/callback";
export const OAUTH_APP_REDIRECT_URL = "twotide://oauth";

/** A `null` client ID turns the provider off on that platform. Android uses the web client. */
const clientIdsSchema = z.object({
  iosClientId: z.string().nullable(),
  webClientId: z.string().nullable(),
});

export const providersResponseSchema = z.object({
  apple: clientIdsSchema,
  google: clientIdsSchema,
});
export type ProvidersResponse = z.infer<typeof providersResponseSchema>;

/**
 * The provider receives `nonceHash` and the server later receives `nonce`,
 * so an intercepted ID token cannot be redeemed.
 */
export const nonceResponseSchema = z.object({ nonce: z.string(), nonceHash: z.string() });
export type NonceResponse = z.infer<typeof nonceResponseSchema>;

const parameterSchema = createTextSchema(4096).min(1);

export const oauthRequestSchema = z.discriminatedUnion("provider", [
  z.object({
    provider: z.literal("apple"),
    nonce: parameterSchema,
    idToken: parameterSchema,
    authorizationCode: parameterSchema,
  }),
  z.object({
    provider: z.literal("google"),
    nonce: parameterSchema,
    clientId: parameterSchema,
    authorizationCode: parameterSchema,
    codeVerifier: parameterSchema,
    redirectUri: parameterSchema,
  }),
]);
export type OAuthRequest = z.infer<typeof oauthRequestSchema>;
