import { MAX_REQUEST_BYTES } from "@twotide/contracts";
import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";

import { AppError } from "../appError";

function refuseLargeBody(): never {
  throw new AppError("payload_too_large", `body: expected at most ${MAX_REQUEST_BYTES} bytes`);
}

export function limitBodySize(): MiddlewareHandler {
  const measureBody = bodyLimit({ maxSize: MAX_REQUEST_BYTES, onError: refuseLargeBody });
  return (context, next) => {
    // Node enforces a declared length, so only other bodies need the slower streaming check.
    const declaredLength = context.req.header("Content-Length");
    if (declaredLength === undefined) return measureBody(context, next);
    return Number(declaredLength) <= MAX_REQUEST_BYTES ? next() : refuseLargeBody();
  };
}
