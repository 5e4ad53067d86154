import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import ScanFace from "lucide-react-native/icons/scan-face";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, View } from "react-native";

import { useServices } from "../../contexts/ServicesContext";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { Screen } from "../common/Screen";

export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const { t } = useTranslation("settings");
  const { device } = useServices();

  // Neither the keyboard nor Android's back button may act on the hidden screen.
  useEffect(() => {
    Keyboard.dismiss();
    return device.subscribeToBackButton(BackHandler.exitApp);
  }, [device]);

  return (
    <View aria-modal className="absolute inset-0">
      <Screen footer={<Button icon={ScanFace} label={t("appLock.unlock")} onPress={onUnlock} />}>
        <EmptyState
          icon={LockKeyhole}
          title={t("appLock.lockedTitle")}
          description={t("appLock.lockedDescription")}
        />
      </Screen>
    </View>
  );
}
