import { Hono } from "hono";

import type { AppDependencies } from "../../dependencies";
import { requireSession } from "../../middleware/authentication";
import { endSession } from "./sessionUsecase";

export function createSessionRoute(dependencies: AppDependencies): Hono {
  const route = new Hono();
  const sessionGuard = requireSession(dependencies);

  route.post("/auth/sign-out", sessionGuard, async (context) => {
    await endSession(dependencies, context.get("session"));
    return context.body(null, 204);
  });

  route.post("/auth/sign-out-others", sessionGuard, async (context) => {
    await dependencies.repositories.session.deleteOtherSessions(context.get("session"));
    return context.body(null, 204);
  });

  return route;
}
