import type { ErrorCode, ErrorResponse } from "../schemas";

/** A failed API call. It holds nothing of the request, so it is safe to keep or display. */
export class ApiError extends Error {
  /** `null` when no usable response arrived: no connection, a timeout or a captive portal. */
  readonly status: number | null;
  /** `null` when the response was not in the API's error format, as from a proxy. */
  readonly body: ErrorResponse | null;

  constructor(status: number | null, body: ErrorResponse | null = null) {
    super(body?.error.message ?? `API call failed with status ${status}`);
    this.name = "ApiError";
    this.status = status;
    this.body = body;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.body?.error.code === code;
}

export function isNetworkError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

/** Returns true for no response, a response that is not the API's own, 429 and 5xx. */
export function isRetryableError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return (
    error.status === null || error.body === null || error.status === 429 || error.status >= 500
  );
}
