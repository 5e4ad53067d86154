import type { Role } from "@twotide/domain";
import type { Context, MiddlewareHandler } from "hono";

import { AppError, createSessionEndedError } from "../appError";
import type { AppDependencies } from "../dependencies";
import type { UserRow } from "../feature/account/accountRepository";
import type { SessionRow } from "../feature/session/sessionRepository";
import { authenticateToken } from "../feature/session/sessionUsecase";

function getBearerToken(context: Context): string {
  const token = context.req.header("Authorization")?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw createSessionEndedError();
  return token;
}

/** Also admits a session whose account has no user yet. */
export function requireSession(
  dependencies: AppDependencies,
): MiddlewareHandler<{ Variables: { session: SessionRow } }> {
  return async (context, next) => {
    const { session } = await authenticateToken(dependencies, getBearerToken(context));
    context.set("session", session);
    await next();
  };
}

/** Admits both roles when `role` is omitted. */
export function requireUser(
  dependencies: AppDependencies,
  role?: Role,
): MiddlewareHandler<{ Variables: { user: UserRow } }> {
  return async (context, next) => {
    const { user } = await authenticateToken(dependencies, getBearerToken(context));
    if (!user) throw new AppError("account_required", "Expected POST /account before this call");
    if (role && user.role !== role) {
      throw new AppError("wrong_role", `Expected role ${role}, received ${user.role}`);
    }
    context.set("user", user);
    await next();
  };
}
