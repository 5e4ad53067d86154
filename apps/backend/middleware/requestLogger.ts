import { randomUUID } from "node:crypto";

import type { MiddlewareHandler } from "hono";
import { routePath } from "hono/route";
import type { Logger } from "pino";

import { getLoggableFields } from "../infra/logger";

/** Logs the route pattern and never the URL, since a path can hold the date of a record. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const requestId = randomUUID();
    const startTime = performance.now();
    context.header("X-Request-Id", requestId);

    await next();

    const { status } = context.res;
    const route = `${context.req.method} ${routePath(context)}`;
    const fields = {
      requestId,
      route,
      status,
      durationMs: Math.round(performance.now() - startTime),
    };
    if (status >= 500) logger.error({ ...fields, ...getLoggableFields(context.error) });
    else logger.info(fields);
  };
}
