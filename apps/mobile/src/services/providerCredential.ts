import type { NonceResponse, OAuthRequest } from "@twotide/contracts";

export type AuthorizationOptions = NonceResponse & {
  clientId: string;
  /** The API's HTTPS callback, through which Android's browser flows return. */
  callbackUrl: string;
};

export type ProviderCredential = {
  /** The body of `POST /auth/oauth`. */
  request: OAuthRequest;
  /** Apple sends it only with a user's first authorization. */
  firstName?: string;
};
