import { useNavigation } from "@react-navigation/native";
import type { SyncState } from "@twotide/sync";
import type { TFunction } from "i18next";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSyncState } from "../../contexts/SyncContext";
import { SettingsRow } from "./SettingsRow";

function describeSyncState(t: TFunction<["settings", "common", "sync"]>, state: SyncState): string {
  const { connectionStatus, rejectedEdits, pendingEditCount } = state;
  if (rejectedEdits.length > 0 || state.hasStorageFailure || connectionStatus === "serverError") {
    return t("sync.needsAttention");
  }
  if (pendingEditCount > 0) return t("sync.pending", { count: pendingEditCount });
  if (connectionStatus === "offline") return t("common:offline");
  return state.hasCompletedPull ? t("sync.upToDate") : t("sync.downloading");
}

export function SyncRow(): ReactNode {
  const { t } = useTranslation(["settings", "common", "sync"]);
  const navigation = useNavigation();
  const description = useSyncState((state) => describeSyncState(t, state));

  return (
    <SettingsRow
      icon={RefreshCw}
      title={t("sync:title")}
      value={description}
      onPress={() => navigation.navigate("SyncStatus")}
    />
  );
}
