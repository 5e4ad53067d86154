import { generateKeyPairSync, type KeyObject } from "node:crypto";

import type { OAuthProvider, OAuthRequest } from "@twotide/contracts";
import type { TestServer } from "@twotide/dev-backend/testing/createTestServer";
import type { JWTPayload } from "jose";

import { createAppleProvider } from "../../../infra/identity/appleProvider";
import { createGoogleProvider } from "../../../infra/identity/googleProvider";
import { NOW_SECONDS, signIdToken, startProviderServer } from "./providerServer";

export const CALLBACK_URL = "https://api.example.com/auth/oauth/callback";
export const appleClientKeys = generateKeyPairSync("ec", { namedCurve: "P-256" });

const ISSUER_BY_PROVIDER = {
  apple: "https://appleid.apple.com",
  google: "https://accounts.google.com",
};

type RequestOptions = { claims?: JWTPayload; signingKey?: KeyObject; clientId?: string };

/** Returns a client of an app whose real Apple and Google verifiers call a local server. */
export async function setUpProviders(server: TestServer) {
  const { endpoints, formByPath, errorStatusByPath } = await startProviderServer();
  const commonOptions = {
    clientIds: { iosClientId: "ios-client", webClientId: "web-client" },
    clock: server.clock,
  };
  const privateKey = appleClientKeys.privateKey.export({ type: "pkcs8", format: "pem" }).toString();
  const appleOptions = { teamId: "team", keyId: "key", privateKey, webRedirectUri: CALLBACK_URL };
  const { createClient } = server.overrideDependencies({
    identityProviders: {
      apple: createAppleProvider({ ...commonOptions, ...appleOptions }, endpoints),
      google: createGoogleProvider({ ...commonOptions, webClientSecret: "web-secret" }, endpoints),
    },
  });
  const client = createClient();

  async function buildRequest(
    provider: OAuthProvider,
    { claims, signingKey, clientId = "ios-client" }: RequestOptions = {},
  ): Promise<OAuthRequest> {
    const { nonce, nonceHash } = await client.createNonce();
    const validClaims = {
      iss: ISSUER_BY_PROVIDER[provider],
      aud: clientId,
      sub: "subject",
      exp: NOW_SECONDS + 3600,
      nonce: nonceHash,
    };
    const idToken = await signIdToken({ ...validClaims, ...claims }, signingKey);
    const request = { nonce, authorizationCode: idToken };
    return provider === "apple"
      ? { ...request, provider, idToken }
      : { ...request, provider, clientId, codeVerifier: "verifier", redirectUri: CALLBACK_URL };
  }

  async function signIn(provider: OAuthProvider, options?: RequestOptions) {
    return client.signInWithOAuth(await buildRequest(provider, options));
  }

  return { client, createClient, buildRequest, signIn, formByPath, errorStatusByPath };
}
