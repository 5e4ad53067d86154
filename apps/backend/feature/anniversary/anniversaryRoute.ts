import { idParamsSchema } from "@twotide/contracts";
import { anniversaryFieldsSchema } from "@twotide/domain";
import { Hono } from "hono";

import type { AppDependencies } from "../../dependencies";
import { requireUser } from "../../middleware/authentication";
import { validateRequest } from "../../middleware/validation";
import { saveAnniversary } from "./anniversaryUsecase";

export function createAnniversaryRoute(dependencies: AppDependencies): Hono {
  const route = new Hono();
  const repository = dependencies.repositories.anniversary;
  const trackerGuard = requireUser(dependencies, "tracker");
  const idValidator = validateRequest("param", idParamsSchema);

  route.get("/anniversaries", trackerGuard, async (context) =>
    context.json({ anniversaries: await repository.listAnniversaries(context.get("user").id) }),
  );

  route.put(
    "/anniversaries/:id",
    trackerGuard,
    idValidator,
    validateRequest("json", anniversaryFieldsSchema),
    async (context) => {
      const anniversary = { ...context.req.valid("param"), ...context.req.valid("json") };
      await saveAnniversary(dependencies, context.get("user").id, anniversary);
      return context.json(anniversary);
    },
  );

  route.delete("/anniversaries/:id", trackerGuard, idValidator, async (context) => {
    await repository.deleteAnniversary(context.get("user").id, context.req.valid("param").id);
    return context.body(null, 204);
  });

  return route;
}
