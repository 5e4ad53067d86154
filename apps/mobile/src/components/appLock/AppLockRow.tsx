import ScanFace from "lucide-react-native/icons/scan-face";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../contexts/ServicesContext";
import { useDeviceSetting } from "../../contexts/SessionContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useUpdateDeviceSettings } from "../../hooks/useUpdateDeviceSettings";
import { Icon } from "../common/Icon";
import { SwitchRow } from "../common/SwitchRow";
import { useShowToast } from "../common/ToastProvider";

export function AppLockRow(): ReactNode {
  const { t } = useTranslation("settings");
  const { appLock } = useServices();
  const isEnabled = useDeviceSetting("isAppLockEnabled");
  const updateDeviceSettings = useUpdateDeviceSettings();
  const showToast = useShowToast();

  const { runAction: switchLock, isPending } = useAsyncAction(async (isAppLockEnabled: boolean) => {
    const result = await appLock.authenticateUser(t("appLock.confirmPrompt"));
    if (result === "refused") {
      showToast({ message: t("appLock.notConfirmed") });
    } else if (result === "noPasscode" && isAppLockEnabled) {
      showToast({ message: t("appLock.needsPasscode") });
    } else {
      updateDeviceSettings({ isAppLockEnabled });
    }
  });

  return (
    <SwitchRow
      leading={<Icon icon={ScanFace} color="accent" />}
      title={t("appLock.title")}
      subtitle={t("appLock.hint")}
      isOn={isEnabled}
      isLoading={isPending}
      onChange={switchLock}
    />
  );
}
