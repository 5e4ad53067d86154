import { useQueryClient } from "@tanstack/react-query";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Trash from "lucide-react-native/icons/trash";
import Wifi from "lucide-react-native/icons/wifi";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getLinkDataPrefix } from "../../api/queryKeys";
import { useSyncStore } from "../../contexts/SyncContext";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { useShowToast } from "../common/ToastProvider";
import { ExportFirstButton } from "./ExportFirstButton";
import type { SheetProps } from "./SettingsRow";

export function DeleteRecordsSheet({ onClose }: SheetProps): ReactNode {
  const { t } = useTranslation("settings");
  const syncStore = useSyncStore();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  async function deleteRecords(): Promise<void> {
    await syncStore.deleteRecords();
    // The cached preview of the partner's card holds a copy of today's log.
    void queryClient.resetQueries({ queryKey: getLinkDataPrefix("sharedToday") });
    showToast({ message: t("deleteRecords.done") });
  }

  return (
    <ConfirmSheet
      title={t("deleteRecords.title")}
      consequences={[
        { icon: Trash, text: t("deleteRecords.deleted") },
        { icon: RotateCcw, text: t("deleteRecords.reset") },
        { icon: ShieldCheck, text: t("deleteRecords.kept") },
        { icon: Wifi, text: t("deleteRecords.connection") },
      ]}
      confirmLabel={t("deleteForever")}
      isDestructive
      onConfirm={deleteRecords}
      onClose={onClose}
    >
      <ExportFirstButton onClose={onClose} />
    </ConfirmSheet>
  );
}
