import type * as z from "zod";

import { errorResponseSchema } from "../schemas";
import { ApiError } from "./apiError";

export type ApiRequest = {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  body?: unknown;
};

/** Resolves for every HTTP status. Rejects with `new ApiError(null)` when no response arrives. */
export type Transport = (request: ApiRequest) => Promise<{ status: number; body: unknown }>;

/** Returns the response body parsed by `responseSchema`, or throws an ApiError. */
export async function sendRequest<Result>(
  transport: Transport,
  request: ApiRequest,
  responseSchema: z.ZodType<Result>,
): Promise<Result> {
  const { status, body } = await transport(request);
  if (status >= 400) throw new ApiError(status, errorResponseSchema.safeParse(body).data);

  const result = responseSchema.safeParse(status === 204 ? undefined : body);
  if (!result.success) throw new ApiError(null);
  return result.data;
}
