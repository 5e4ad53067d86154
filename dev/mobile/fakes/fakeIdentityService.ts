import type { IdentityService } from "@twotide/mobile/src/services/identityService";

type FakeIdentityState = {
  outcome: "authorized" | "cancelled" | "failed";
  /** The provider's user ID. The dev API treats an email address as verified. */
  subject: string;
  /** Apple returns it with the first authorization only. */
  firstName: string;
  appleAuthorizationCount: number;
};

export type FakeIdentityService = IdentityService & { state: FakeIdentityState };

/** Returns credentials in the format that the dev API's fake providers accept. */
export function createFakeIdentityService(
  initialState: Partial<FakeIdentityState> = {},
): FakeIdentityService {
  const state: FakeIdentityState = {
    outcome: "authorized",
    subject: "dev-user",
    firstName: "Alex",
    appleAuthorizationCount: 0,
    ...initialState,
  };

  return {
    state,
    async requestCredential({ provider, clientId }, { nonce, nonceHash }) {
      if (state.outcome === "cancelled") return null;
      if (state.outcome === "failed") throw new Error(`Fake ${provider} authorization failed`);

      const authorizationCode = `dev:${state.subject}:${nonceHash}`;
      if (provider === "google") {
        const clientFields = { clientId, codeVerifier: "dev", redirectUri: "dev" };
        return { request: { provider, nonce, authorizationCode, ...clientFields } };
      }
      state.appleAuthorizationCount += 1;
      return {
        request: { provider, nonce, authorizationCode, idToken: authorizationCode },
        firstName: state.appleAuthorizationCount === 1 ? state.firstName : undefined,
      };
    },
  };
}
