import type { ReminderKind } from "@twotide/domain";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { useDeviceSetting } from "../../contexts/SessionContext";

/** The returned function gives the text that the lock screen shows under the current setting. */
export function useGetReminderText(): (kind: ReminderKind) => string {
  const { t } = useTranslation("reminders");
  const isDetailShown = useDeviceSetting("isLockScreenDetailShown");
  return useCallback((kind) => t(`text.${isDetailShown ? kind : "generic"}`), [t, isDetailShown]);
}
