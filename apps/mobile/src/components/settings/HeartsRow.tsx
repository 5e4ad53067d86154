import Heart from "lucide-react-native/icons/heart";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useDeviceSetting } from "../../contexts/SessionContext";
import { useUpdateDeviceSettings } from "../../hooks/useUpdateDeviceSettings";
import { Icon } from "../common/Icon";
import { SwitchRow } from "../common/SwitchRow";

export function HeartsRow(): ReactNode {
  const { t } = useTranslation("settings");
  const isOn = useDeviceSetting("areHeartsShown");
  const updateDeviceSettings = useUpdateDeviceSettings();

  return (
    <SwitchRow
      leading={<Icon icon={Heart} color="accent" />}
      title={t("privacy.hearts")}
      subtitle={t("privacy.heartsHint")}
      isOn={isOn}
      onChange={(areHeartsShown) => updateDeviceSettings({ areHeartsShown })}
    />
  );
}
