import { ApiError } from "@twotide/contracts";
import { useTranslation } from "react-i18next";

import { useDescribeError } from "../../hooks/useDescribeError";

/** Returns `undefined` unless `error` is a `rate_limited` response. */
export function getRetryAfterSeconds(error: unknown): number | undefined {
  return error instanceof ApiError ? error.body?.retryAfterSeconds : undefined;
}

/** The returned function gives the user's text for `error`, or `undefined` when it is `null`. */
export function useDescribeSignInError(): (error: unknown) => string | undefined {
  const { t } = useTranslation("auth");
  const describeError = useDescribeError();

  return (error) => {
    if (error === null) return undefined;
    const retryAfterSeconds = getRetryAfterSeconds(error);
    if (!retryAfterSeconds) return describeError(error);
    const minuteCount = Math.ceil(retryAfterSeconds / 60);
    return minuteCount < 60
      ? t("rateLimit.minutes", { count: minuteCount })
      : t("rateLimit.hours", { count: Math.ceil(minuteCount / 60) });
  };
}
