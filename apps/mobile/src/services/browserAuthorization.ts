import type { AuthRequest } from "expo-auth-session";
import { openAuthSessionAsync } from "expo-web-browser";

/** Google's and Apple's `error` values for a user who declined. */
const CANCELLATION_ERROR_CODES = ["access_denied", "user_cancelled_authorize"];

type BrowserAuthorization = {
  request: AuthRequest;
  authorizationEndpoint: string;
  /** The URL that reopens the app. On Android it is not the request's `redirectUri`. */
  returnUrl: string;
};

/**
 * Resolves to the provider's response parameters, or `null` when the user cancels.
 * Rejects when the provider reports an error or the response's `state` is not the request's.
 */
export async function authorizeInBrowser({
  request,
  authorizationEndpoint,
  returnUrl,
}: BrowserAuthorization): Promise<Record<string, string> | null> {
  const authorizationUrl = await request.makeAuthUrlAsync({ authorizationEndpoint });
  // Apple requires spaces to be percent-encoded.
  const result = await openAuthSessionAsync(authorizationUrl.replaceAll("+", "%20"), returnUrl);
  if (result.type !== "success") return null;

  const response = request.parseReturnUrl(result.url);
  if (response.type === "success") return response.params;

  const errorCode = response.type === "error" ? response.error?.code : undefined;
  if (errorCode && CANCELLATION_ERROR_CODES.includes(errorCode)) return null;
  throw new Error(`Authorization failed with error code ${errorCode}`);
}
