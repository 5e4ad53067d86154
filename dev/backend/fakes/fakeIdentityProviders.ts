import type { IdentityProviders, VerifiedIdentity } from "@twotide/backend/dependencies";

export type FakeIdentityProviders = Required<IdentityProviders> & { revokedTokens: string[] };

const CLIENT_IDS = { iosClientId: "dev-ios-client", webClientId: "dev-web-client" };

function parseCredential(
  credential: string,
  expectedNonceHash: string,
): Pick<VerifiedIdentity, "subject" | "email"> | null {
  const [prefix, subject, nonceHash] = credential.split(":");
  if (prefix !== "dev" || !subject || nonceHash !== expectedNonceHash) return null;
  return { subject, email: subject.includes("@") ? subject.toLowerCase() : null };
}

/**
 * Accepts `dev:<subject>:<nonceHash>` as Apple's `idToken` or Google's `authorizationCode`.
 * A subject that is an email address is also the verified address.
 */
export function createFakeIdentityProviders(): FakeIdentityProviders {
  const revokedTokens: string[] = [];

  return {
    revokedTokens,
    apple: {
      clientIds: CLIENT_IDS,
      async verifyIdentity({ idToken }, nonceHash) {
        const identity = parseCredential(idToken, nonceHash);
        if (!identity) return null;
        const refreshToken = `dev-refresh:${identity.subject}`;
        return { ...identity, clientId: CLIENT_IDS.iosClientId, refreshToken };
      },
      async revokeToken(_clientId, refreshToken) {
        revokedTokens.push(refreshToken);
      },
    },
    google: {
      clientIds: CLIENT_IDS,
      async verifyIdentity({ authorizationCode, clientId }, nonceHash) {
        const identity = parseCredential(authorizationCode, nonceHash);
        return identity && { ...identity, clientId, refreshToken: null };
      },
    },
  };
}
