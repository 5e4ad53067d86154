import { stringify } from "node:querystring";

import {
  OAUTH_APP_REDIRECT_URL,
  OAUTH_CALLBACK_PATH,
  oauthRequestSchema,
} from "@twotide/contracts";
import { createTextSchema } from "@twotide/domain";
import { Hono } from "hono";
import * as z from "zod";

import type { AppDependencies } from "../../dependencies";
import { limitRequestsPerIp } from "../../middleware/ipRateLimit";
import { validateRequest } from "../../middleware/validation";
import { createNonce, listProviders, signInWithOAuth } from "./oauthUsecase";

const parameterSchema = createTextSchema(4096).optional();

/** Parsing drops every other parameter. */
const callbackSchema = z.object({
  code: parameterSchema,
  state: parameterSchema,
  id_token: parameterSchema,
  user: parameterSchema,
  error: parameterSchema,
});

function buildAppRedirectUrl(parameters: z.infer<typeof callbackSchema>): string {
  return `${OAUTH_APP_REDIRECT_URL}?${stringify(parameters)}`;
}

export function createOAuthRoute(dependencies: AppDependencies): Hono {
  const route = new Hono();
  const ipLimit = limitRequestsPerIp(dependencies);

  route.get("/auth/providers", (context) => context.json(listProviders(dependencies)));

  route.post("/auth/nonce", ipLimit, async (context) =>
    context.json(await createNonce(dependencies)),
  );

  route.post("/auth/oauth", validateRequest("json", oauthRequestSchema), ipLimit, async (context) =>
    context.json(await signInWithOAuth(dependencies, context.req.valid("json"))),
  );

  // Google calls back with a query, and Apple with a form.
  route.get(OAUTH_CALLBACK_PATH, validateRequest("query", callbackSchema), (context) =>
    context.redirect(buildAppRedirectUrl(context.req.valid("query")), 303),
  );
  route.post(OAUTH_CALLBACK_PATH, validateRequest("form", callbackSchema), (context) =>
    context.redirect(buildAppRedirectUrl(context.req.valid("form")), 303),
  );

  return route;
}
