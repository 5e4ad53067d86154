import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useSyncState, useSyncStore } from "../../contexts/SyncContext";
import { useTheme } from "../../theme/ThemeContext";
import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";

/** Offers a retry while a failed request keeps part of the history off this phone. */
export function FailedPullRow(): ReactNode {
  const { t } = useTranslation("home");
  const { colors } = useTheme();
  const syncStore = useSyncStore();
  const isSyncing = useSyncState((state) => state.isSyncing);
  const hasPullFailed = useSyncState(
    (state) => !state.hasCompletedPull && state.connectionStatus !== "online",
  );

  if (!hasPullFailed) return null;
  return (
    <ListRow
      isProminent
      aria-busy={isSyncing}
      title={t("failedPull.title")}
      subtitle={t("failedPull.subtitle")}
      leading={<IconTile icon={RefreshCw} tone="warning" />}
      trailing={isSyncing ? <ActivityIndicator color={colors.accent} /> : null}
      onPress={() => void syncStore.syncChanges()}
    />
  );
}
