import { coachingDoneRequestSchema } from "@twotide/contracts";
import { Hono } from "hono";

import type { AppDependencies } from "../../dependencies";
import { requireUser } from "../../middleware/authentication";
import { validateRequest } from "../../middleware/validation";
import { listCoachingRecords, markCoachingDone } from "./coachingUsecase";

export function createCoachingRoute(dependencies: AppDependencies): Hono {
  const route = new Hono();

  route.get("/coaching/done", requireUser(dependencies), async (context) =>
    context.json({ records: await listCoachingRecords(dependencies, context.get("user")) }),
  );

  route.post(
    "/coaching/done",
    requireUser(dependencies, "partner"),
    validateRequest("json", coachingDoneRequestSchema),
    async (context) => {
      const request = context.req.valid("json");
      return context.json(await markCoachingDone(dependencies, context.get("user"), request));
    },
  );

  return route;
}
