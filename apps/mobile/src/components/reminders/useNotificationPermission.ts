import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useServices } from "../../contexts/ServicesContext";
import type { NotificationPermission } from "../../services/notificationService";
import { ignoreError } from "../../utils/ignoreError";

type NotificationPermissionState = {
  /** `undefined` until the first read completes. */
  permission: NotificationPermission | undefined;
  /** Shows the system prompt if the system still allows one. Never rejects. */
  requestPermission: () => Promise<void>;
};

/** All callers share one query, which is read again each time the app enters the foreground. */
export function useNotificationPermission(): NotificationPermissionState {
  const { t } = useTranslation("reminders");
  const { notifications } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: notifications.getPermission,
  });

  async function requestPermission(): Promise<void> {
    // After a failed request the permission is still missing, which Settings shows in its banner.
    await notifications.requestPermission(t("title")).catch(ignoreError);
    await refetch();
  }

  return { permission, requestPermission };
}
