import { emailSchema } from "@twotide/contracts";
import type { Clock } from "@twotide/domain";
import { createRemoteJWKSet, errors, jwtVerify } from "jose";
import * as z from "zod";

const PROVIDER_TIMEOUT_MS = 5000;

/** jose's codes for a key set that could not be loaded. Its other errors mean an invalid token. */
const KEY_SET_ERROR_CODES = [
  errors.JOSEError.code,
  errors.JWKSInvalid.code,
  errors.JWKSTimeout.code,
];

export type ClientIds = { iosClientId: string | null; webClientId: string | null };

const claimsSchema = z.object({
  sub: z.string().min(1),
  aud: z.string(),
  nonce: z.string(),
  email: emailSchema.nullable().catch(null),
  // Apple sends this claim as a boolean or as a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
  hd: z.string().optional(),
});
export type IdTokenClaims = z.infer<typeof claimsSchema>;

const tokenResponseSchema = z.object({
  id_token: z.string(),
  refresh_token: z.string().optional(),
});

/** Resolves to `null` for an invalid token. Rejects when the provider's keys cannot be loaded. */
type IdTokenVerifier = (idToken: string, nonceHash: string) => Promise<IdTokenClaims | null>;

export function createIdTokenVerifier(options: {
  keysUrl: string;
  issuers: string[];
  clientIds: ClientIds;
  clock: Clock;
}): IdTokenVerifier {
  const keySet = createRemoteJWKSet(new URL(options.keysUrl), {
    timeoutDuration: PROVIDER_TIMEOUT_MS,
  });
  return async (idToken, nonceHash) => {
    try {
      const { payload } = await jwtVerify(idToken, keySet, {
        algorithms: ["RS256"],
        issuer: options.issuers,
        audience: Object.values(options.clientIds).filter((clientId) => clientId !== null),
        requiredClaims: ["exp"],
        currentDate: options.clock.getNow(),
      });
      const claims = claimsSchema.safeParse(payload).data;
      return claims?.nonce === nonceHash ? claims : null;
    } catch (error) {
      if (error instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(error.code)) {
        return null;
      }
      throw error;
    }
  };
}

/** Omits the parameters whose value is `undefined`. */
export async function postForm(
  url: string,
  parameters: Record<string, string | undefined>,
): Promise<Response> {
  const body = new URLSearchParams();
  for (const [name, value] of Object.entries(parameters)) {
    if (value !== undefined) body.set(name, value);
  }
  return fetch(url, { method: "POST", body, signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS) });
}

/** Resolves to `null` when the provider refuses the code. */
export async function exchangeAuthorizationCode(
  tokenUrl: string,
  parameters: Record<string, string | undefined>,
): Promise<z.infer<typeof tokenResponseSchema> | null> {
  const response = await postForm(tokenUrl, { grant_type: "authorization_code", ...parameters });
  if (response.status === 400) return null;
  if (!response.ok) throw new Error(`The token endpoint responded with status ${response.status}`);
  return tokenResponseSchema.parse(await response.json());
}
