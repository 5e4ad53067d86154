import { MAX_REQUEST_BYTES } from "@twotide/contracts";
import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";

import { AppError } from "../appError";

function refuseLargeBody(): never {
  throw new AppError("payload_too_large", `body: expected at most ${MAX_REQUEST_BYTES} bytes`);
}

export function limitBodySize(): MiddlewareHandler {
  const measureBody = bodyLimit({ maxSize: MAX_REQUEST_BYTES, onError: refuseLargeBody });
  // `bodyLimit` opens a web stream for every body. Node enforces a declared length without one.
  return (context, next) =>
    Number(context.req.header("Content-Length")) <= MAX_REQUEST_BYTES
      ? next()
      : measureBody(context, next);
}
