import type { SessionResponse } from "@twotide/contracts";
import { DAY_MS } from "@twotide/domain";

import { createSessionEndedError } from "../../appError";
import type { AppDependencies } from "../../dependencies";
import { generateToken, hashToken } from "../../infra/crypto";
import type { UserRow } from "../account/accountRepository";
import { buildUserResponse } from "../account/accountUsecase";
import type { SessionRow } from "./sessionRepository";

const SESSION_LIFETIME_MS = 365 * DAY_MS;
/** A session in use is extended at most this often, so that most requests write nothing. */
const EXTENSION_INTERVAL_MS = 30 * DAY_MS;

export async function createSession(
  { repositories, clock }: AppDependencies,
  accountId: string,
): Promise<SessionResponse> {
  const token = generateToken();
  const expiresAt = new Date(clock.getNow().getTime() + SESSION_LIFETIME_MS);
  await repositories.session.insertSession({ tokenHash: hashToken(token), accountId, expiresAt });
  const user = await repositories.account.findUser(accountId);
  return { token, user: user ? await buildUserResponse(repositories, user) : null };
}

export async function authenticateToken(
  { repositories, clock }: AppDependencies,
  token: string,
): Promise<{ session: SessionRow; user: UserRow | null }> {
  const tokenHash = hashToken(token);
  const now = clock.getNow();
  const result = await repositories.session.findSession(tokenHash);
  if (!result || result.session.expiresAt <= now) throw createSessionEndedError();

  const extendedExpiryTime = now.getTime() + SESSION_LIFETIME_MS;
  if (extendedExpiryTime - result.session.expiresAt.getTime() >= EXTENSION_INTERVAL_MS) {
    await repositories.session.extendSession(tokenHash, new Date(extendedExpiryTime));
  }
  return result;
}

/** Also removes the push token, so that the phone's next user gets no alert for this account. */
export async function endSession(
  { repositories }: AppDependencies,
  session: SessionRow,
): Promise<void> {
  await repositories.account.updateUser(session.accountId, { pushToken: null });
  await repositories.session.deleteSession(session.tokenHash);
}
