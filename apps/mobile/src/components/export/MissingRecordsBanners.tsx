import { useNavigation } from "@react-navigation/native";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSyncState, useSyncStore } from "../../contexts/SyncContext";
import { Banner } from "../common/Banner";

/** Names each reason why an export made now could lack records. */
export function MissingRecordsBanners(): ReactNode {
  const { t } = useTranslation(["importExport", "common"]);
  const navigation = useNavigation();
  const syncStore = useSyncStore();
  const hasCompletedPull = useSyncState((state) => state.hasCompletedPull);
  const isOnline = useSyncState((state) => state.connectionStatus === "online");
  const hasRejectedEdits = useSyncState((state) => state.rejectedEdits.length > 0);

  return (
    <>
      {(!hasCompletedPull || !isOnline) && (
        <Banner
          icon={CloudOff}
          message={hasCompletedPull ? t("export.gaps.offline") : t("export.gaps.incompletePull")}
          action={{ label: t("common:actions.retry"), onPress: syncStore.syncChanges }}
        />
      )}
      {hasRejectedEdits && (
        <Banner
          icon={CloudAlert}
          message={t("export.gaps.rejectedEdits")}
          action={{
            label: t("export.gaps.review"),
            onPress: () => navigation.navigate("SyncStatus"),
          }}
        />
      )}
    </>
  );
}
