import { ApiError, hasErrorCode, isRetryableError } from "@twotide/contracts";

export function isUnauthorizedError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

/** Returns true when the server refused the content of a request, so a retry would fail too. */
export function isRejectionError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    !isRetryableError(error) &&
    !isUnauthorizedError(error) &&
    !hasErrorCode(error, "records_deleted")
  );
}
