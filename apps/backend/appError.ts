import type { ErrorCode, ErrorResponse } from "@twotide/contracts";

type AppErrorOptions = ErrorOptions & { details?: Omit<ErrorResponse, "error"> };

/** A refusal whose `code`, `message` and `details` are sent to the client. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly details: AppErrorOptions["details"];

  constructor(code: ErrorCode, message: string, options: AppErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.details = options.details;
  }
}

export function createSessionEndedError(): AppError {
  return new AppError(
    "session_ended",
    "Authorization: expected the bearer token of a live session",
  );
}

export function createUnavailableError(serviceName: string, cause: unknown): AppError {
  return new AppError("service_unavailable", `The ${serviceName} is unavailable`, { cause });
}

/** Turns a rejection of `call` into a 503 that names the service. */
export async function callExternalService<Result>(
  serviceName: string,
  call: () => Promise<Result>,
): Promise<Result> {
  try {
    return await call();
  } catch (cause) {
    throw createUnavailableError(serviceName, cause);
  }
}
