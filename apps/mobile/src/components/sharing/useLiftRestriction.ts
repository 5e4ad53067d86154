import { isNetworkError } from "@twotide/contracts";
import { useTranslation } from "react-i18next";

import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDescribeError } from "../../hooks/useDescribeError";
import { useShowToast } from "../common/ToastProvider";

type RestrictionLift = { liftRestriction: () => void; isPending: boolean };

/** Tracks `action`, which shares more and so waits for the server. A failure shows a toast. */
export function useLiftRestriction(action: () => Promise<void>): RestrictionLift {
  const { t } = useTranslation("sharing");
  const describeError = useDescribeError();
  const showToast = useShowToast();

  function showError(error: unknown): void {
    showToast({ message: isNetworkError(error) ? t("needsConnection") : describeError(error) });
  }

  const { runAction, isPending } = useAsyncAction(() => action().catch(showError));
  return { liftRestriction: runAction, isPending };
}
