import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../contexts/ServicesContext";
import { useDeviceSetting } from "../../contexts/SessionContext";
import { useSyncStore } from "../../contexts/SyncContext";
import { useLinkedName } from "../../hooks/useLinkedName";
import { useUpdateDeviceSettings } from "../../hooks/useUpdateDeviceSettings";
import { useShowToast } from "../common/ToastProvider";
import { type HideStatus, useHideStatus } from "./useHideStatus";
import { useLiftRestriction } from "./useLiftRestriction";

const DOUBLE_TAP_INTERVAL_MS = 700;

type HideTodayButtonState = {
  partnerName: string | null;
  status: HideStatus;
  isUnhiding: boolean;
  isNoticeOpen: boolean;
  handlePress: () => void;
  closeNotice: () => void;
};

export function useHideTodayButton(): HideTodayButtonState {
  const { t } = useTranslation("sharing");
  const { clock, device } = useServices();
  const syncStore = useSyncStore();
  const showToast = useShowToast();
  const partnerName = useLinkedName();
  const status = useHideStatus();
  const hasSeenNotice = useDeviceSetting("hasSeenHideNotice");
  const updateDeviceSettings = useUpdateDeviceSettings();
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);
  const hideTimeMsRef = useRef(0);

  const { liftRestriction: unhideToday, isPending: isUnhiding } = useLiftRestriction(async () => {
    await syncStore.unhideToday();
    showToast({ message: t("hide.unhidden"), onUndo: syncStore.hideToday });
  });

  function hideToday(): void {
    hideTimeMsRef.current = clock.getNow().getTime();
    device.playHaptic();
    void syncStore.hideToday();
    setIsNoticeOpen(!hasSeenNotice);
  }

  // A second tap on an unconfirmed hide means "try again", never "unhide".
  function retryHide(): void {
    void syncStore.syncChanges();
    showToast({ message: t("hide.pendingDescription", { name: partnerName }) });
  }

  // The server can confirm a hide between the two taps of a double tap.
  function unhideUnlessDoubleTap(): void {
    if (clock.getNow().getTime() - hideTimeMsRef.current > DOUBLE_TAP_INTERVAL_MS) unhideToday();
  }

  return {
    partnerName,
    status,
    isUnhiding,
    isNoticeOpen,
    handlePress: { shared: hideToday, pending: retryHide, hidden: unhideUnlessDoubleTap }[status],
    closeNotice: () => {
      setIsNoticeOpen(false);
      updateDeviceSettings({ hasSeenHideNotice: true });
    },
  };
}
