import { zValidator } from "@hono/zod-validator";
import type { Env, MiddlewareHandler } from "hono";
import type * as z from "zod";

import { AppError } from "../appError";

const MAX_REPORTED_ISSUE_COUNT = 5;
const MAX_MESSAGE_LENGTH = 1000;
const JSON_CONTENT_TYPE = /^application\/json(; ?charset=[\w-]+)?$/;

type Target = "json" | "form" | "query" | "param";

function describeIssues(issues: z.core.$ZodIssue[]): string {
  return issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => `${path.join(".") || "body"}: ${message}`)
    .join("; ")
    .slice(0, MAX_MESSAGE_LENGTH);
}

/** Refuses a request whose `target` does not match `schema`, with a message that names the field. */
export function validateRequest<RequestTarget extends Target, Output>(
  target: RequestTarget,
  schema: z.ZodType<Output>,
): MiddlewareHandler<Env, string, { out: Record<RequestTarget, Output> }> {
  return zValidator(target, schema, (result, context) => {
    // Hono validates `{}` in place of a body of another type, which a partial schema would accept.
    if (target === "json" && !JSON_CONTENT_TYPE.test(context.req.header("Content-Type") ?? "")) {
      throw new AppError("invalid_request", "Content-Type: expected application/json");
    }
    if (!result.success) throw new AppError("invalid_request", describeIssues(result.error.issues));
  });
}
