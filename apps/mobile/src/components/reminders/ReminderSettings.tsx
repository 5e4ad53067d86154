import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../contexts/ServicesContext";
import { useDeviceSetting } from "../../contexts/SessionContext";
import { useUpdateDeviceSettings } from "../../hooks/useUpdateDeviceSettings";
import { Banner } from "../common/Banner";
import { Icon } from "../common/Icon";
import { RowGroup } from "../common/RowGroup";
import { SectionLabel } from "../common/SectionLabel";
import { SwitchRow } from "../common/SwitchRow";
import { LockScreenDetailRow } from "./LockScreenDetailRow";
import { useNotificationPermission } from "./useNotificationPermission";

export function ReminderSettings(): ReactNode {
  const { t } = useTranslation("reminders");
  const { device } = useServices();
  const areRemindersEnabled = useDeviceSetting("areRemindersEnabled");
  const updateDeviceSettings = useUpdateDeviceSettings();
  const { permission, requestPermission } = useNotificationPermission();
  const isPermissionMissing = permission === "requestable" || permission === "denied";

  function setRemindersEnabled(isEnabled: boolean): void {
    updateDeviceSettings({ areRemindersEnabled: isEnabled });
    if (isEnabled) void requestPermission();
  }

  return (
    <>
      <SectionLabel>{t("title")}</SectionLabel>
      {areRemindersEnabled && isPermissionMissing && (
        <Banner
          icon={BellOff}
          message={t("settings.denied")}
          action={{
            label: t("settings.allow"),
            onPress: permission === "denied" ? device.openSystemSettings : requestPermission,
          }}
        />
      )}
      <RowGroup>
        <SwitchRow
          title={t("settings.enabled")}
          leading={<Icon icon={Bell} color="accent" />}
          isOn={areRemindersEnabled}
          onChange={setRemindersEnabled}
        />
        <LockScreenDetailRow />
      </RowGroup>
    </>
  );
}
