import { OAUTH_APP_REDIRECT_URL, oauthRequestSchema } from "@twotide/contracts";
import { AuthRequest, Prompt } from "expo-auth-session";
import { Platform } from "react-native";

import { authorizeInBrowser } from "./browserAuthorization";
import type { AuthorizationOptions, ProviderCredential } from "./providerCredential";

const AUTHORIZATION_ENDPOINT = "https://accounts.google.com/o/oauth2/v2/auth";

/**
 * An iOS client redirects to its reversed ID. The authentication session intercepts that scheme,
 * so the app does not register it.
 */
function buildIosRedirectUri(clientId: string): string {
  return `${clientId.split(".").reverse().join(".")}:/oauthredirect`;
}

export async function requestGoogleCredential({
  clientId,
  callbackUrl,
  nonce,
  nonceHash,
}: AuthorizationOptions): Promise<ProviderCredential | null> {
  const isIos = Platform.OS === "ios";
  const redirectUri = isIos ? buildIosRedirectUri(clientId) : callbackUrl;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ["openid", "email"],
    prompt: Prompt.SelectAccount,
    usePKCE: true,
    extraParams: { nonce: nonceHash },
  });
  const parameters = await authorizeInBrowser({
    request,
    authorizationEndpoint: AUTHORIZATION_ENDPOINT,
    returnUrl: isIos ? redirectUri : OAUTH_APP_REDIRECT_URL,
  });
  if (!parameters) return null;

  return {
    request: oauthRequestSchema.parse({
      provider: "google",
      nonce,
      clientId,
      redirectUri,
      authorizationCode: parameters.code,
      codeVerifier: request.codeVerifier,
    }),
  };
}
