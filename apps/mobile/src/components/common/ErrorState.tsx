import { isNetworkError } from "@twotide/contracts";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useDescribeError } from "../../hooks/useDescribeError";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

type ErrorStateProps = { error: unknown; isRetrying?: boolean; onRetry: () => void };

/** A failed load with nothing cached to show. */
export function ErrorState({ error, isRetrying, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const describeError = useDescribeError();
  const title = isNetworkError(error) ? t("errors.networkTitle") : t("errors.unexpectedTitle");

  return (
    <EmptyState icon={CloudAlert} title={title} description={describeError(error)}>
      <Button
        icon={RefreshCw}
        label={t("actions.retry")}
        isLoading={isRetrying}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
