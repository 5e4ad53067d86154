import { useQuery, useQueryClient } from "@tanstack/react-query";
import { MINUTE_MS } from "@twotide/domain";
import { useTranslation } from "react-i18next";

import { LINK_CODE_KEY } from "../../api/queryKeys";
import { useNow } from "../../contexts/ClockContext";
import { useServices } from "../../contexts/ServicesContext";
import { useApi } from "../../contexts/SessionContext";
import { useSyncStore } from "../../contexts/SyncContext";
import { type AsyncAction, useAsyncAction } from "../../hooks/useAsyncAction";
import { useDescribeError } from "../../hooks/useDescribeError";
import { useShowToast } from "../common/ToastProvider";

type Invitation = {
  /** `null` before the first code and after its expiry. */
  code: string | null;
  hasExpired: boolean;
  remainingMinuteCount: number;
  codeCreation: AsyncAction;
  copyCode: (code: string) => void;
  shareCode: (code: string) => void;
};

export function useInvitation(): Invitation {
  const { t } = useTranslation("sharing");
  const api = useApi();
  const { device } = useServices();
  const { createLinkCode } = useSyncStore();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const describeError = useDescribeError();
  const now = useNow();
  const { data } = useQuery({ queryKey: LINK_CODE_KEY, queryFn: api.getPendingLink });

  const codeCreation = useAsyncAction(async () => {
    const linkCode = await createLinkCode();
    // A read that is still in flight would restore the replaced code.
    await queryClient.cancelQueries({ queryKey: LINK_CODE_KEY });
    queryClient.setQueryData(LINK_CODE_KEY, { linkCode });
  });

  function showError(error: unknown): void {
    showToast({ message: describeError(error) });
  }

  const linkCode = data?.linkCode ?? null;
  const remainingMs = linkCode ? Date.parse(linkCode.expiresAt) - now.getTime() : 0;
  return {
    code: linkCode && remainingMs > 0 ? linkCode.code : null,
    hasExpired: linkCode !== null && remainingMs <= 0,
    remainingMinuteCount: Math.max(1, Math.floor(remainingMs / MINUTE_MS)),
    codeCreation,
    copyCode: (code) => {
      device.copyText(code).then(() => showToast({ message: t("invitation.copied") }), showError);
    },
    shareCode: (code) => {
      device.shareText(t("invitation.shareText", { code })).catch(showError);
    },
  };
}
