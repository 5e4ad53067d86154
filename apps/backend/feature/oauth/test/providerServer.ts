import { generateKeyPairSync, type KeyObject } from "node:crypto";

import { NOW } from "@twotide/dev-backend/testing/serverTest";
import { Hono } from "hono";
import { type JWTPayload, SignJWT } from "jose";
import { onTestFinished } from "vitest";

import { startHttpServer } from "../../../infra/httpServer";

const providerKeys = generateKeyPairSync("rsa", { modulusLength: 2048 });

export const NOW_SECONDS = Date.parse(NOW) / 1000;

export function signIdToken(claims: JWTPayload, privateKey: KeyObject = providerKeys.privateKey) {
  return new SignJWT(claims).setProtectedHeader({ alg: "RS256", kid: "current" }).sign(privateKey);
}

/**
 * Serves a provider's key, token and revocation endpoints on loopback until the test ends. The token
 * endpoint answers with the authorization code as the ID token.
 */
export async function startProviderServer() {
  const formByPath = new Map<string, Record<string, unknown>>();
  const errorStatusByPath = new Map<string, 400 | 500>();

  const app = new Hono();
  app.use(async (context, next) => {
    const errorStatus = errorStatusByPath.get(context.req.path);
    return errorStatus ? context.json({}, errorStatus) : next();
  });
  app.get("/keys", (context) =>
    context.json({
      keys: [{ ...providerKeys.publicKey.export({ format: "jwk" }), kid: "current" }],
    }),
  );
  app.on("POST", ["/token", "/revoke"], async (context) => {
    const form = await context.req.parseBody();
    formByPath.set(context.req.path, form);
    return context.json({ id_token: form.code, refresh_token: "refresh-token" });
  });

  const { port, drainRequests } = await startHttpServer(app, 0, "127.0.0.1");
  onTestFinished(drainRequests);
  const origin = `http://127.0.0.1:${port}`;
  const endpoints = {
    keysUrl: `${origin}/keys`,
    tokenUrl: `${origin}/token`,
    revocationUrl: `${origin}/revoke`,
  };
  return { endpoints, formByPath, errorStatusByPath };
}
