import type { HttpBindings } from "@hono/node-server";
import { HOUR_MS } from "@twotide/domain";
import type { Context, MiddlewareHandler } from "hono";
import { routePath } from "hono/route";

import type { AppDependencies } from "../dependencies";
import { consumeRateLimit } from "../feature/rateLimit/rateLimitUsecase";
import { hashWithSecret } from "../infra/crypto";

function getClientAddress(context: Context, trustedProxyCount: number): string {
  // `env` is undefined when the app is called without a socket, through `app.request`.
  const bindings: HttpBindings | undefined = context.env;
  const socketAddress = bindings?.incoming.socket.remoteAddress ?? "unknown";
  if (trustedProxyCount === 0) return socketAddress;
  // The client controls every entry to the left of those that the trusted proxies appended.
  const forwardedAddresses = context.req.header("X-Forwarded-For")?.split(",");
  return forwardedAddresses?.at(-trustedProxyCount)?.trim() ?? socketAddress;
}

/** Counts each route separately. */
export function limitRequestsPerIp(dependencies: AppDependencies): MiddlewareHandler {
  const { authSecret, trustedProxyCount, hourlyLimitPerIp } = dependencies.settings;
  return async (context, next) => {
    const addressHash = hashWithSecret(authSecret, getClientAddress(context, trustedProxyCount));
    const rateLimit = { name: routePath(context), maxCount: hourlyLimitPerIp, windowMs: HOUR_MS };
    await consumeRateLimit(dependencies, rateLimit, addressHash);
    await next();
  };
}
