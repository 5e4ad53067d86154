import type { Clock } from "@twotide/domain";

import type { IdentityProvider } from "../../dependencies";
import {
  type ClientIds,
  createIdTokenVerifier,
  exchangeAuthorizationCode,
  type IdTokenClaims,
} from "./openIdClient";

const GOOGLE_ISSUERS = ["https://accounts.google.com", "accounts.google.com"];
const GOOGLE_ENDPOINTS = {
  keysUrl: "https://www.googleapis.com/oauth2/v3/certs",
  tokenUrl: "https://oauth2.googleapis.com/token",
};

type GoogleOptions = { clientIds: ClientIds; webClientSecret: string | undefined; clock: Clock };

/**
 * Google hosts only Gmail and Workspace (`hd`) addresses. Any other address was verified once and
 * may have changed owner since, so it must not open the account that has that address.
 */
function getHostedEmail({ email, email_verified, hd }: IdTokenClaims): string | null {
  return email_verified && (hd || email?.endsWith("@gmail.com")) ? email : null;
}

export function createGoogleProvider(
  { clientIds, webClientSecret, clock }: GoogleOptions,
  { keysUrl, tokenUrl }: typeof GOOGLE_ENDPOINTS = GOOGLE_ENDPOINTS,
): IdentityProvider<"google"> {
  const verifyIdToken = createIdTokenVerifier({
    keysUrl,
    issuers: GOOGLE_ISSUERS,
    clientIds,
    clock,
  });

  return {
    clientIds,
    async verifyIdentity({ clientId, authorizationCode, codeVerifier, redirectUri }, nonceHash) {
      if (!Object.values(clientIds).includes(clientId)) return null;
      const tokens = await exchangeAuthorizationCode(tokenUrl, {
        code: authorizationCode,
        code_verifier: codeVerifier,
        redirect_uri: redirectUri,
        client_id: clientId,
        client_secret: clientId === clientIds.webClientId ? webClientSecret : undefined,
      });
      const claims = tokens && (await verifyIdToken(tokens.id_token, nonceHash));
      if (!claims) return null;
      return { subject: claims.sub, email: getHostedEmail(claims), clientId, refreshToken: null };
    },
  };
}
