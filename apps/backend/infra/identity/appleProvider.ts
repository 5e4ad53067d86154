import { createPrivateKey } from "node:crypto";

import { type Clock, MINUTE_MS } from "@twotide/domain";
import { decodeJwt, SignJWT } from "jose";

import type { IdentityProvider } from "../../dependencies";
import {
  type ClientIds,
  createIdTokenVerifier,
  exchangeAuthorizationCode,
  postForm,
} from "./openIdClient";

const APPLE_ISSUER = "https://appleid.apple.com";
const APPLE_ENDPOINTS = {
  keysUrl: `${APPLE_ISSUER}/auth/keys`,
  tokenUrl: `${APPLE_ISSUER}/auth/token`,
  revocationUrl: `${APPLE_ISSUER}/auth/revoke`,
};
const CLIENT_SECRET_LIFETIME_MS = 5 * MINUTE_MS;

type AppleOptions = {
  clientIds: ClientIds;
  teamId: string;
  keyId: string;
  privateKey: string;
  /** The callback URL of the web client. Apple requires it again in the code exchange. */
  webRedirectUri: string | undefined;
  clock: Clock;
};

export function createAppleProvider(
  { clientIds, teamId, keyId, privateKey, webRedirectUri, clock }: AppleOptions,
  { keysUrl, tokenUrl, revocationUrl }: typeof APPLE_ENDPOINTS = APPLE_ENDPOINTS,
): IdentityProvider<"apple"> {
  const verifyIdToken = createIdTokenVerifier({
    keysUrl,
    issuers: [APPLE_ISSUER],
    clientIds,
    clock,
  });
  const signingKey = createPrivateKey(privateKey);

  function signClientSecret(clientId: string): Promise<string> {
    const now = clock.getNow();
    return new SignJWT({ iss: teamId, sub: clientId, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: "ES256", kid: keyId })
      .setIssuedAt(now)
      .setExpirationTime(new Date(now.getTime() + CLIENT_SECRET_LIFETIME_MS))
      .sign(signingKey);
  }

  return {
    clientIds,
    async verifyIdentity({ idToken, authorizationCode }, nonceHash) {
      const claims = await verifyIdToken(idToken, nonceHash);
      if (!claims) return null;

      const clientId = claims.aud;
      const tokens = await exchangeAuthorizationCode(tokenUrl, {
        code: authorizationCode,
        client_id: clientId,
        client_secret: await signClientSecret(clientId),
        redirect_uri: clientId === clientIds.webClientId ? webRedirectUri : undefined,
      });
      if (!tokens || decodeJwt(tokens.id_token).sub !== claims.sub) return null;

      const email = claims.email_verified ? claims.email : null;
      return { subject: claims.sub, email, clientId, refreshToken: tokens.refresh_token ?? null };
    },
    async revokeToken(clientId, refreshToken) {
      const { ok, status } = await postForm(revocationUrl, {
        client_id: clientId,
        client_secret: await signClientSecret(clientId),
        token: refreshToken,
        token_type_hint: "refresh_token",
      });
      if (!ok) throw new Error(`The revocation endpoint responded with status ${status}`);
    },
  };
}
