import { type NonceResponse, OAUTH_CALLBACK_PATH, type OAuthProvider } from "@twotide/contracts";

import { requestAppleCredential } from "./appleSignIn";
import { requestGoogleCredential } from "./googleSignIn";
import type { ProviderCredential } from "./providerCredential";

export type ProviderClient = { provider: OAuthProvider; clientId: string };

export type IdentityService = {
  /** Opens the provider's sign-in. Resolves to `null` when the user cancels. */
  requestCredential: (
    client: ProviderClient,
    nonce: NonceResponse,
  ) => Promise<ProviderCredential | null>;
};

export function createIdentityService(apiUrl: string): IdentityService {
  const callbackUrl = apiUrl.replace(/\/$/, "") + OAUTH_CALLBACK_PATH;

  return {
    requestCredential({ provider, clientId }, nonce) {
      const options = { ...nonce, clientId, callbackUrl };
      return provider === "apple"
        ? requestAppleCredential(options)
        : requestGoogleCredential(options);
    },
  };
}
