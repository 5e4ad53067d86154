import type { Account, CreateAccountRequest, ProfileChanges } from "@twotide/contracts";
import { DAY_MS, DEFAULT_THEME_NAME, TRIAL_DAY_COUNT, type User } from "@twotide/domain";

import { AppError, createSessionEndedError } from "../../appError";
import type { AppDependencies } from "../../dependencies";
import type { Repositories } from "../../infra/database/repositories";
import { toLinkResponse } from "../link/linkUsecase";
import { getEntitlement } from "../subscription/entitlement";
import { createTrackerRow } from "../tracker/trackerRow";
import type { UserRow } from "./accountRepository";

export async function buildUserResponse(repositories: Repositories, user: UserRow): Promise<User> {
  const { id, role, displayName, language, theme, timeZone } = user;
  const account = await repositories.account.findAccount(id);
  return {
    id,
    role,
    displayName,
    email: account?.email ?? null,
    language,
    theme,
    timeZone,
    createdAt: user.createdAt.toISOString(),
    trialEndsAt: user.trialEndsAt?.toISOString() ?? null,
  };
}

export async function createUser(
  { runTransaction, clock }: AppDependencies,
  accountId: string,
  { role, displayName, language, timeZone }: CreateAccountRequest,
): Promise<User> {
  const now = clock.getNow();
  const user: UserRow = {
    id: accountId,
    role,
    displayName,
    language,
    theme: DEFAULT_THEME_NAME,
    timeZone,
    createdAt: now,
    trialEndsAt: role === "tracker" ? new Date(now.getTime() + TRIAL_DAY_COUNT * DAY_MS) : null,
    pushToken: null,
  };

  return runTransaction(async (repositories) => {
    if (!(await repositories.account.lockAccount(accountId))) throw createSessionEndedError();
    const isInserted = await repositories.account.insertUser(user);
    if (!isInserted) throw new AppError("account_exists", "The account already has a user");
    if (role === "tracker") await repositories.tracker.insertTracker(createTrackerRow(user.id));
    return buildUserResponse(repositories, user);
  });
}

export async function getAccount(dependencies: AppDependencies, user: UserRow): Promise<Account> {
  const link = await dependencies.repositories.link.findActiveLink(user.id);
  return {
    user: await buildUserResponse(dependencies.repositories, user),
    link: link ? toLinkResponse(link) : null,
    entitlement: await getEntitlement(dependencies, user, link),
  };
}

export async function updateProfile(
  { repositories }: AppDependencies,
  user: UserRow,
  changes: ProfileChanges,
): Promise<User> {
  if (Object.keys(changes).length > 0) await repositories.account.updateUser(user.id, changes);
  return buildUserResponse(repositories, { ...user, ...changes });
}
