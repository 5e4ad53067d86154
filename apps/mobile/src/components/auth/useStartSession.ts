import { useTranslation } from "react-i18next";

import { useServices } from "../../contexts/ServicesContext";
import { useSession } from "../../contexts/SessionContext";
import type { Session } from "../../session/session";
import { ignoreError } from "../../utils/ignoreError";

/**
 * The returned function also asks a returning tracker for the notification permission. They skip
 * onboarding, so on a new phone their reminders would otherwise never arrive.
 */
export function useStartSession(): Session["startSession"] {
  const { t } = useTranslation("reminders");
  const { notifications } = useServices();
  const session = useSession();

  return async (response, suggestedName) => {
    await session.startSession(response, suggestedName);
    const { areRemindersEnabled } = session.deviceStore.state.getState();
    if (response.user?.role === "tracker" && areRemindersEnabled) {
      // Closing the prompt returns the app to the foreground, which schedules the reminders.
      // After a failure, Settings offers the permission again.
      notifications.requestPermission(t("title")).catch(ignoreError);
    }
  };
}
