import { OAUTH_APP_REDIRECT_URL, oauthRequestSchema } from "@twotide/contracts";
import { AppleAuthenticationScope, signInAsync } from "expo-apple-authentication";
import { AuthRequest } from "expo-auth-session";
import { Platform } from "react-native";
import * as z from "zod";

import { authorizeInBrowser } from "./browserAuthorization";
import type { AuthorizationOptions, ProviderCredential } from "./providerCredential";

const AUTHORIZATION_ENDPOINT = "https://appleid.apple.com/auth/authorize";

const userParameterSchema = z.object({ name: z.object({ firstName: z.string() }) });

function isCancellation(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_REQUEST_CANCELED";
}

async function requestNativeCredential({
  nonce,
  nonceHash,
}: AuthorizationOptions): Promise<ProviderCredential | null> {
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      nonce: nonceHash,
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    });
    return {
      request: oauthRequestSchema.parse({
        provider: "apple",
        nonce,
        idToken: identityToken,
        authorizationCode,
      }),
      firstName: fullName?.givenName ?? undefined,
    };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

async function requestBrowserCredential({
  clientId,
  callbackUrl,
  nonce,
  nonceHash,
}: AuthorizationOptions): Promise<ProviderCredential | null> {
  const parameters = await authorizeInBrowser({
    request: new AuthRequest({
      clientId,
      redirectUri: callbackUrl,
      responseType: "code id_token",
      scopes: ["name", "email"],
      // Apple documents no PKCE parameters. The nonce binds the response to this request.
      usePKCE: false,
      extraParams: { nonce: nonceHash, response_mode: "form_post" },
    }),
    authorizationEndpoint: AUTHORIZATION_ENDPOINT,
    returnUrl: OAUTH_APP_REDIRECT_URL,
  });
  if (!parameters) return null;

  const { id_token: idToken, code: authorizationCode, user = "{}" } = parameters;
  return {
    request: oauthRequestSchema.parse({ provider: "apple", nonce, idToken, authorizationCode }),
    firstName: userParameterSchema.safeParse(JSON.parse(user)).data?.name.firstName,
  };
}

export function requestAppleCredential(
  options: AuthorizationOptions,
): Promise<ProviderCredential | null> {
  return Platform.OS === "ios"
    ? requestNativeCredential(options)
    : requestBrowserCredential(options);
}
