import { emailStartRequestSchema, emailVerifyRequestSchema } from "@twotide/contracts";
import { Hono } from "hono";

import type { AppDependencies } from "../../dependencies";
import { limitRequestsPerIp } from "../../middleware/ipRateLimit";
import { validateRequest } from "../../middleware/validation";
import { sendEmailCode, verifyEmailCode } from "./emailSignInUsecase";

export function createEmailSignInRoute(dependencies: AppDependencies): Hono {
  const route = new Hono();
  const ipLimit = limitRequestsPerIp(dependencies);

  route.post(
    "/auth/email/start",
    validateRequest("json", emailStartRequestSchema),
    ipLimit,
    async (context) => {
      await sendEmailCode(dependencies, context.req.valid("json"));
      return context.body(null, 204);
    },
  );

  route.post(
    "/auth/email/verify",
    validateRequest("json", emailVerifyRequestSchema),
    ipLimit,
    async (context) => context.json(await verifyEmailCode(dependencies, context.req.valid("json"))),
  );

  return route;
}
