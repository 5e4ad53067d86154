import { putCycleSettingsRequestSchema } from "@twotide/contracts";
import { Hono } from "hono";

import type { AppDependencies } from "../../dependencies";
import { requireUser } from "../../middleware/authentication";
import { validateRequest } from "../../middleware/validation";
import { getCycleSettings, updateCycleSettings } from "./cycleSettingsUsecase";

export function createCycleSettingsRoute(dependencies: AppDependencies): Hono {
  const route = new Hono();
  const trackerGuard = requireUser(dependencies, "tracker");

  route.get("/cycle-settings", trackerGuard, async (context) =>
    context.json(await getCycleSettings(dependencies, context.get("user"))),
  );

  route.put(
    "/cycle-settings",
    trackerGuard,
    validateRequest("json", putCycleSettingsRequestSchema),
    async (context) => {
      const request = context.req.valid("json");
      return context.json(await updateCycleSettings(dependencies, context.get("user"), request));
    },
  );

  return route;
}
