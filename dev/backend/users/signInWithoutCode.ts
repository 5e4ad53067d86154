import { randomUUID } from "node:crypto";

import type { AppDependencies } from "@twotide/backend/dependencies";
import { createSession } from "@twotide/backend/feature/session/sessionUsecase";
import type { SessionResponse } from "@twotide/contracts";

/** Creates the account when `email` is new. It touches no rate limit and sends no mail. */
export async function signInWithoutCode(
  dependencies: AppDependencies,
  email: string,
): Promise<SessionResponse> {
  const account = await dependencies.repositories.account.findOrInsertAccount({
    id: randomUUID(),
    email,
    createdAt: dependencies.clock.getNow(),
  });
  return createSession(dependencies, account.id);
}
