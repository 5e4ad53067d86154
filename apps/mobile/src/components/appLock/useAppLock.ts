import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../contexts/ServicesContext";
import { useDeviceSetting } from "../../contexts/SessionContext";
import { useAppStateListener } from "../../hooks/useAppStateListener";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { ignoreError } from "../../utils/ignoreError";

type AppLock = { isLocked: boolean; requestUnlock: () => void };

/** Locks at launch and in the background, and prompts once on each return to the foreground. */
export function useAppLock(): AppLock {
  const { t } = useTranslation("settings");
  const { appLock } = useServices();
  const isEnabled = useDeviceSetting("isAppLockEnabled");
  const [isLocked, setIsLocked] = useState(isEnabled);
  const isPromptDueRef = useRef(isEnabled);

  // Android's passcode screen backgrounds the app, so switching the lock off can first engage it.
  if (isLocked && !isEnabled) setIsLocked(false);

  const { runAction: requestUnlock, isPending: isPrompting } = useAsyncAction(async () => {
    const result = await appLock.authenticateUser(t("appLock.unlockPrompt"));
    // A phone without a passcode cannot authenticate anyone, and must not lock its owner out.
    if (result !== "refused") setIsLocked(false);
  });

  function showDuePrompt(): void {
    if (!isPromptDueRef.current) return;
    isPromptDueRef.current = false;
    if (isEnabled) void requestUnlock();
  }

  // `inactive` does not lock, because the prompt itself causes that state on iOS.
  useAppStateListener("background", () => {
    setIsLocked(isEnabled);
    isPromptDueRef.current = isEnabled && !isPrompting;
  });
  useAppStateListener("active", showDuePrompt);

  const showLaunchPrompt = useEffectEvent(showDuePrompt);
  useEffect(() => showLaunchPrompt(), []);

  useEffect(() => {
    if (!isEnabled) return;
    // Android rejects both calls once its activity is destroyed, when no preview remains to hide.
    appLock.setPreviewHidden(true).catch(ignoreError);
    return () => void appLock.setPreviewHidden(false).catch(ignoreError);
  }, [appLock, isEnabled]);

  return { isLocked, requestUnlock };
}
