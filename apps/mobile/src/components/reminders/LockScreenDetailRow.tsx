import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useDeviceSetting } from "../../contexts/SessionContext";
import { useUpdateDeviceSettings } from "../../hooks/useUpdateDeviceSettings";
import { Icon } from "../common/Icon";
import { SwitchRow } from "../common/SwitchRow";
import { useGetReminderText } from "./useGetReminderText";

export function LockScreenDetailRow(): ReactNode {
  const { t } = useTranslation("reminders");
  const isDetailShown = useDeviceSetting("isLockScreenDetailShown");
  const updateDeviceSettings = useUpdateDeviceSettings();
  const getReminderText = useGetReminderText();

  return (
    <SwitchRow
      title={t("settings.detail")}
      subtitle={t("settings.example", { text: getReminderText("upcoming") })}
      leading={<Icon icon={Smartphone} color="accent" />}
      isOn={isDetailShown}
      onChange={(isLockScreenDetailShown) => updateDeviceSettings({ isLockScreenDetailShown })}
    />
  );
}
