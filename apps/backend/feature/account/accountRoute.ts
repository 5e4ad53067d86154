import {
  createAccountRequestSchema,
  profileChangesSchema,
  pushTokenRequestSchema,
} from "@twotide/contracts";
import { Hono } from "hono";

import type { AppDependencies } from "../../dependencies";
import { requireSession, requireUser } from "../../middleware/authentication";
import { validateRequest } from "../../middleware/validation";
import { deleteAccount } from "./accountDeletionUsecase";
import { createUser, getAccount, updateProfile } from "./accountUsecase";

export function createAccountRoute(dependencies: AppDependencies): Hono {
  const route = new Hono();
  const sessionGuard = requireSession(dependencies);
  const userGuard = requireUser(dependencies);

  route.post(
    "/account",
    sessionGuard,
    validateRequest("json", createAccountRequestSchema),
    async (context) => {
      const { accountId } = context.get("session");
      return context.json(await createUser(dependencies, accountId, context.req.valid("json")));
    },
  );

  route.get("/account", userGuard, async (context) =>
    context.json(await getAccount(dependencies, context.get("user"))),
  );

  route.patch(
    "/account",
    userGuard,
    validateRequest("json", profileChangesSchema),
    async (context) => {
      const changes = context.req.valid("json");
      return context.json(await updateProfile(dependencies, context.get("user"), changes));
    },
  );

  route.put(
    "/account/push-token",
    userGuard,
    validateRequest("json", pushTokenRequestSchema),
    async (context) => {
      const { pushToken } = context.req.valid("json");
      await dependencies.repositories.account.updateUser(context.get("user").id, { pushToken });
      return context.body(null, 204);
    },
  );

  route.delete("/account", sessionGuard, async (context) => {
    await deleteAccount(dependencies, context.get("session").accountId);
    return context.body(null, 204);
  });

  return route;
}
