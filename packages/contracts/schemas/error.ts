import * as z from "zod";

export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_identity: 400,
  invalid_receipt: 400,
  session_ended: 401,
  account_required: 403,
  not_linked: 403,
  subscription_required: 403,
  wrong_role: 403,
  not_found: 404,
  account_exists: 409,
  already_linked: 409,
  id_conflict: 409,
  limit_reached: 409,
  receipt_in_use: 409,
  records_deleted: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
  /** Sent with `records_deleted`. */
  recordsEpoch: z.int().optional(),
  /** Sent with `records_deleted`. */
  recordsDeletedAt: z.iso.datetime().optional(),
  /** Sent with `rate_limited`; equal to the Retry-After header. */
  retryAfterSeconds: z.int().optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
