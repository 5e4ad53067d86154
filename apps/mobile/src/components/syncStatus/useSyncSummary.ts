import type { LucideIcon } from "lucide-react-native";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Smartphone from "lucide-react-native/icons/smartphone";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { useSyncState } from "../../contexts/SyncContext";

type SyncSummary = {
  icon: LucideIcon;
  title: string;
  description: string;
  /** Present when Home shows the summary too. */
  noticeTone?: "warning" | "muted";
};

/** Describes the most urgent part of the sync state. */
export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation("sync", { keyPrefix: "status" });
  const hasStorageFailure = useSyncState((state) => state.hasStorageFailure);
  const rejectedCount = useSyncState((state) => state.rejectedEdits.length);
  const pendingCount = useSyncState((state) => state.pendingEditCount);
  const connectionStatus = useSyncState((state) => state.connectionStatus);
  const hasCompletedPull = useSyncState((state) => state.hasCompletedPull);

  if (hasStorageFailure) {
    return {
      icon: TriangleAlert,
      title: t("storageFailure.title"),
      description: t("storageFailure.description"),
      noticeTone: "warning",
    };
  }
  if (rejectedCount > 0) {
    return {
      icon: CloudAlert,
      title: t("rejected.title", { count: rejectedCount }),
      description: t("rejected.description"),
      noticeTone: "warning",
    };
  }
  if (pendingCount > 0) {
    const descriptions = {
      online: t("pending.sending"),
      offline: t("pending.description", { count: pendingCount }),
      serverError: t("serverError.description"),
    };
    return {
      icon: Smartphone,
      title: t("pending.title", { count: pendingCount }),
      description: descriptions[connectionStatus],
      noticeTone: connectionStatus === "online" ? undefined : "muted",
    };
  }
  if (connectionStatus !== "online") {
    return {
      icon: CloudOff,
      title: t(`${connectionStatus}.title`),
      description: t(`${connectionStatus}.description`),
    };
  }
  if (!hasCompletedPull) {
    return {
      icon: CloudDownload,
      title: t("downloading.title"),
      description: t("downloading.description"),
    };
  }
  return { icon: CloudCheck, title: t("synced.title"), description: t("synced.description") };
}
