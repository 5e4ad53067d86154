import { joinLinkRequestSchema } from "@twotide/contracts";
import { Hono } from "hono";

import type { AppDependencies } from "../../dependencies";
import { requireUser } from "../../middleware/authentication";
import { limitRequestsPerIp } from "../../middleware/ipRateLimit";
import { validateRequest } from "../../middleware/validation";
import { createLinkCode, findLinkCode } from "./linkCodeUsecase";
import { endActiveLink, joinLink } from "./linkUsecase";

export function createLinkRoute(dependencies: AppDependencies): Hono {
  const route = new Hono();
  const trackerGuard = requireUser(dependencies, "tracker");

  route.get("/link/code", trackerGuard, async (context) =>
    context.json({ linkCode: await findLinkCode(dependencies, context.get("user").id) }),
  );

  route.post("/link/code", trackerGuard, async (context) =>
    context.json(await createLinkCode(dependencies, context.get("user").id)),
  );

  route.post(
    "/link/join",
    requireUser(dependencies, "partner"),
    validateRequest("json", joinLinkRequestSchema),
    limitRequestsPerIp(dependencies),
    async (context) => {
      const { code } = context.req.valid("json");
      return context.json(await joinLink(dependencies, context.get("user").id, code));
    },
  );

  route.post("/unlink", requireUser(dependencies), async (context) => {
    const userId = context.get("user").id;
    await dependencies.runTransaction((repositories) => endActiveLink(repositories, userId));
    return context.body(null, 204);
  });

  return route;
}
