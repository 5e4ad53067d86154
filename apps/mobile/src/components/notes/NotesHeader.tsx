import CloudAlert from "lucide-react-native/icons/cloud-alert";
import Lock from "lucide-react-native/icons/lock";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useSyncState } from "../../contexts/SyncContext";
import { Banner } from "../common/Banner";
import { OfflineTag } from "../common/OfflineTag";
import { TabHeader } from "../common/TabHeader";
import { Tag } from "../common/Tag";

type NotesHeaderProps = { isOffline: boolean; hasMissingNotes: boolean; onRetry: () => void };

export function NotesHeader({ isOffline, hasMissingNotes, onRetry }: NotesHeaderProps): ReactNode {
  const { t } = useTranslation(["notes", "common"]);
  const hasUnstoredEdit = useSyncState(
    (state) => state.hasStorageFailure && state.pendingNoteEdits.length > 0,
  );
  const retryAction = { label: t("common:actions.retry"), onPress: onRetry };

  return (
    <View className="gap-3">
      <TabHeader title={t("common:tabs.notes")}>
        {isOffline ? <OfflineTag /> : <Tag icon={Lock} label={t("common:onlyYou")} />}
      </TabHeader>
      {hasUnstoredEdit && (
        <Banner icon={TriangleAlert} message={t("common:errors.storage")} action={retryAction} />
      )}
      {hasMissingNotes && (
        <Banner icon={CloudAlert} message={t("incomplete")} action={retryAction} />
      )}
    </View>
  );
}
