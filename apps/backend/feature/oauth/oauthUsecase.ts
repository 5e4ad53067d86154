import { randomUUID } from "node:crypto";

import type {
  NonceResponse,
  OAuthProvider,
  OAuthRequest,
  ProvidersResponse,
  SessionResponse,
} from "@twotide/contracts";
import { MINUTE_MS } from "@twotide/domain";

import { AppError, callExternalService } from "../../appError";
import type { AppDependencies, VerifiedIdentity } from "../../dependencies";
import { generateToken, hashToken } from "../../infra/crypto";
import { createSession } from "../session/sessionUsecase";

const NONCE_LIFETIME_MS = 10 * MINUTE_MS;
const NO_CLIENT_IDS = { iosClientId: null, webClientId: null };

export function listProviders({ identityProviders }: AppDependencies): ProvidersResponse {
  return {
    apple: identityProviders.apple?.clientIds ?? NO_CLIENT_IDS,
    google: identityProviders.google?.clientIds ?? NO_CLIENT_IDS,
  };
}

export async function createNonce({
  repositories,
  clock,
}: AppDependencies): Promise<NonceResponse> {
  const nonce = generateToken();
  const nonceHash = hashToken(nonce);
  const expiresAt = new Date(clock.getNow().getTime() + NONCE_LIFETIME_MS);
  await repositories.oauth.insertNonce({ nonceHash, expiresAt });
  return { nonce, nonceHash };
}

async function verifyRequest(
  { repositories, clock, identityProviders }: AppDependencies,
  request: OAuthRequest,
): Promise<VerifiedIdentity> {
  const nonce = await repositories.oauth.deleteNonce(hashToken(request.nonce));
  if (!nonce || nonce.expiresAt <= clock.getNow()) {
    throw new AppError("invalid_identity", "nonce: unknown, used or expired");
  }

  const identity = await callExternalService("sign-in provider", async () =>
    request.provider === "apple"
      ? identityProviders.apple?.verifyIdentity(request, nonce.nonceHash)
      : identityProviders.google?.verifyIdentity(request, nonce.nonceHash),
  );
  if (!identity) {
    throw new AppError(
      "invalid_identity",
      `provider: ${request.provider} is off, or its credentials are invalid`,
    );
  }
  return identity;
}

/** Returns the account ID. A new identity joins the account that has its verified address. */
async function saveIdentity(
  { repositories, clock }: AppDependencies,
  provider: OAuthProvider,
  { email, ...identity }: VerifiedIdentity,
): Promise<string> {
  const storedIdentity = await repositories.oauth.findIdentity(provider, identity.subject);
  const newAccount = { id: randomUUID(), email, createdAt: clock.getNow() };
  const accountId =
    storedIdentity?.accountId ?? (await repositories.account.findOrInsertAccount(newAccount)).id;
  await repositories.oauth.saveIdentity({ ...identity, provider, accountId });
  return accountId;
}

export async function signInWithOAuth(
  dependencies: AppDependencies,
  request: OAuthRequest,
): Promise<SessionResponse> {
  const identity = await verifyRequest(dependencies, request);
  const accountId = await saveIdentity(dependencies, request.provider, identity);
  return createSession(dependencies, accountId);
}
