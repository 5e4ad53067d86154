import { purchaseReceiptSchema } from "@twotide/contracts";
import { Hono } from "hono";

import type { AppDependencies } from "../../dependencies";
import { requireUser } from "../../middleware/authentication";
import { validateRequest } from "../../middleware/validation";
import { submitReceipt } from "./subscriptionUsecase";

export function createSubscriptionRoute(dependencies: AppDependencies): Hono {
  const route = new Hono();

  route.post(
    "/subscription",
    requireUser(dependencies),
    validateRequest("json", purchaseReceiptSchema),
    async (context) => {
      const receipt = context.req.valid("json");
      return context.json(await submitReceipt(dependencies, context.get("user"), receipt));
    },
  );

  return route;
}
