import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { useShowToast } from "../components/common/ToastProvider";
import { useSession } from "../contexts/SessionContext";
import type { DeviceSettings } from "../session/deviceStore";

/** The returned function applies `changes` at once, and reports a failed write in a toast. */
export function useUpdateDeviceSettings(): (changes: Partial<DeviceSettings>) => void {
  const { t } = useTranslation();
  const { deviceStore } = useSession();
  const showToast = useShowToast();

  return useCallback(
    (changes) => {
      deviceStore.updateSettings(changes).catch(() => showToast({ message: t("errors.storage") }));
    },
    [deviceStore, showToast, t],
  );
}
