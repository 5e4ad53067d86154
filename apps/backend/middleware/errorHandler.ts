import { type ErrorResponse, STATUS_BY_ERROR_CODE } from "@twotide/contracts";
import type { Context } from "hono";
import { HTTPException } from "hono/http-exception";

import { AppError, createUnavailableError } from "../appError";
import { isDatabaseOutage } from "../infra/database/isDatabaseOutage";

function toAppError(error: Error): AppError {
  if (error instanceof AppError) return error;
  if (isDatabaseOutage(error)) return createUnavailableError("database", error);
  // Hono's validator throws this for a body that cannot be parsed.
  if (error instanceof HTTPException && error.status === 400) {
    return new AppError("invalid_request", `body: ${error.message}`);
  }
  return new AppError("internal_error", "The request failed; see X-Request-Id in the server log");
}

export function handleError(error: Error, context: Context): Response {
  const { code, message, details } = toAppError(error);
  if (details?.retryAfterSeconds) context.header("Retry-After", String(details.retryAfterSeconds));
  const body: ErrorResponse = { error: { code, message }, ...details };
  return context.json(body, STATUS_BY_ERROR_CODE[code]);
}
