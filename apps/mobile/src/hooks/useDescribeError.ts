import { hasErrorCode, isNetworkError } from "@twotide/contracts";
import { useTranslation } from "react-i18next";

/** The returned function gives the user's text for an error that any API call can produce. */
export function useDescribeError(): (error: unknown) => string {
  const { t } = useTranslation();

  return (error) => {
    if (isNetworkError(error)) return t("errors.network");
    if (hasErrorCode(error, "rate_limited")) return t("errors.rateLimited");
    if (hasErrorCode(error, "subscription_required")) return t("errors.subscriptionRequired");
    return t("errors.unexpected");
  };
}
