import { createApp } from "@twotide/backend/app";
import { AppError } from "@twotide/backend/appError";
import { handleError } from "@twotide/backend/middleware/errorHandler";
import { validateRequest } from "@twotide/backend/middleware/validation";
import { Hono } from "hono";
import { cors } from "hono/cors";

import type { DevDatabase } from "./database/devDatabase";
import type { DevDependencies } from "./devDependencies";
import { clockRequestSchema, emailRequestSchema, scenarioRequestSchema } from "./devSchemas";
import { createScenario } from "./seed/createScenario";
import { listTestLogins } from "./seed/testLogins";
import { signInWithoutCode } from "./users/signInWithoutCode";

function createDevRoute(dependencies: DevDependencies, database: DevDatabase): Hono {
  const { clock, mailSender, pushSender } = dependencies;

  return new Hono()
    .get("/test-logins", async (context) => context.json(await listTestLogins(dependencies)))
    .post("/sign-in", validateRequest("json", emailRequestSchema), async (context) =>
      context.json(await signInWithoutCode(dependencies, context.req.valid("json").email)),
    )
    .post("/scenarios", validateRequest("json", scenarioRequestSchema), async (context) =>
      context.json(await createScenario(dependencies, context.req.valid("json"))),
    )
    .post("/clock", validateRequest("json", clockRequestSchema), (context) => {
      clock.setNow(context.req.valid("json").instant);
      return context.body(null, 204);
    })
    .get("/email-code", validateRequest("query", emailRequestSchema), (context) => {
      const { email } = context.req.valid("query");
      const code = mailSender.findEmailCode(email);
      if (!code) throw new AppError("not_found", `email: no code was sent to ${email}`);
      return context.json({ code });
    })
    .get("/push-notifications", (context) => context.json(pushSender.sentNotifications))
    .post("/reset-rate-limits", async (context) => {
      await database.resetRateLimits();
      return context.body(null, 204);
    })
    .onError((error, context) => {
      if (!(error instanceof AppError)) console.error(error);
      return handleError(error, context);
    });
}

/** The real app, plus the routes of `devClient.ts` and CORS for the browser preview. */
export function createDevApp(dependencies: DevDependencies, database: DevDatabase): Hono {
  return new Hono()
    .use(cors())
    .route("/dev", createDevRoute(dependencies, database))
    .mount("/", createApp(dependencies).fetch, { replaceRequest: false });
}
