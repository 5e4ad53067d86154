import { listReminders, REMINDER_KINDS } from "@twotide/domain";
import { type ReactNode, useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useCycleAnalysis } from "../../contexts/CycleAnalysisContext";
import { useServices } from "../../contexts/ServicesContext";
import { useDeviceSetting } from "../../contexts/SessionContext";
import { useAppStateListener } from "../../hooks/useAppStateListener";
import { ignoreError } from "../../utils/ignoreError";
import { useGetReminderText } from "./useGetReminderText";
import { useNotificationPermission } from "./useNotificationPermission";

/** Keeps the pending notifications equal to the prediction's reminders. A partner has none. */
export function ReminderScheduler(): ReactNode {
  const { t } = useTranslation("reminders");
  const { notifications, clock } = useServices();
  const nextStart = useCycleAnalysis().prediction?.nextStart;
  const getReminderText = useGetReminderText();
  const { permission } = useNotificationPermission();
  const isActive = useDeviceSetting("areRemindersEnabled") && permission === "granted";

  const scheduleReminders = useCallback(() => {
    const reminders =
      isActive && nextStart
        ? listReminders({ nextStart, timeZone: clock.getTimeZone(), now: clock.getNow() })
        : [];
    const localNotifications = reminders.map(({ kind, triggerAt }) => ({
      // Android exposes the identifier to notification listeners, so it does not name the kind.
      identifier: `reminder-${REMINDER_KINDS.indexOf(kind)}`,
      body: getReminderText(kind),
      triggerAt,
    }));
    // The next return to the foreground repeats a failed call.
    notifications.replaceNotifications(localNotifications, t("title")).catch(ignoreError);
  }, [isActive, nextStart, getReminderText, notifications, clock, t]);

  useEffect(scheduleReminders, [scheduleReminders]);
  // The time zone may have changed in the background.
  useAppStateListener("active", scheduleReminders);

  return null;
}
