import { putSharingRequestSchema } from "@twotide/contracts";
import { Hono } from "hono";

import type { AppDependencies } from "../../dependencies";
import { requireUser } from "../../middleware/authentication";
import { validateRequest } from "../../middleware/validation";
import { getSharedToday, getSharingSettings, updateSharingSettings } from "./sharingUsecase";

export function createSharingRoute(dependencies: AppDependencies): Hono {
  const route = new Hono();
  const trackerGuard = requireUser(dependencies, "tracker");

  route.get("/sharing", trackerGuard, async (context) =>
    context.json(await getSharingSettings(dependencies, context.get("user"))),
  );

  route.put(
    "/sharing",
    trackerGuard,
    validateRequest("json", putSharingRequestSchema),
    async (context) => {
      const request = context.req.valid("json");
      return context.json(await updateSharingSettings(dependencies, context.get("user"), request));
    },
  );

  route.get("/shared/today", requireUser(dependencies), async (context) =>
    context.json(await getSharedToday(dependencies, context.get("user"))),
  );

  return route;
}
