import type { AppDependencies } from "../../dependencies";
import { hashWithSecret } from "../../infra/crypto";
import { getLoggableFields } from "../../infra/logger";
import { endActiveLink } from "../link/linkUsecase";
import type { IdentityRow } from "../oauth/oauthRepository";

/** Never rejects: the account is deleted whether or not the provider answers. */
async function revokeIdentity(
  { identityProviders, logger }: AppDependencies,
  { provider, clientId, refreshToken }: IdentityRow,
): Promise<void> {
  if (refreshToken === null) return;
  try {
    await identityProviders[provider]?.revokeToken?.(clientId, refreshToken);
  } catch (error) {
    logger.warn(getLoggableFields(error), "Token revocation failed");
  }
}

export async function deleteAccount(
  dependencies: AppDependencies,
  accountId: string,
): Promise<void> {
  const identities = await dependencies.repositories.oauth.listIdentities(accountId);

  await dependencies.runTransaction(async (repositories) => {
    const account = await repositories.account.lockAccount(accountId);
    // The user's lock keeps a partner from joining a link between the unlink and the deletion.
    await repositories.account.lockUser(accountId);
    await endActiveLink(repositories, accountId);

    // Codes and counters exist before an account does, so no foreign key removes them.
    if (account?.email) {
      const emailHash = hashWithSecret(dependencies.settings.authSecret, account.email);
      await repositories.emailCode.deleteCode(emailHash);
      await repositories.rateLimit.deleteCounters([emailHash]);
    }
    await repositories.rateLimit.deleteCounters([accountId]);
    await repositories.account.deleteAccount(accountId);
  });

  await Promise.all(identities.map((identity) => revokeIdentity(dependencies, identity)));
}
