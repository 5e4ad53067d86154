import Trash from "lucide-react-native/icons/trash";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSyncState } from "../../contexts/SyncContext";
import { DeleteAccountSheet } from "./DeleteAccountSheet";
import { DeleteRecordsSheet } from "./DeleteRecordsSheet";
import { SheetRow } from "./SettingsRow";

export function DeletionRows(): ReactNode {
  const { t } = useTranslation("settings");
  const isTracker = useSyncState((state) => state.user.role === "tracker");

  return (
    <>
      {isTracker && (
        <SheetRow
          icon={Trash}
          title={t("deleteRecords.action")}
          isDestructive
          renderSheet={(props) => <DeleteRecordsSheet {...props} />}
        />
      )}
      <SheetRow
        icon={UserRoundX}
        title={t("deleteAccount.action")}
        isDestructive
        renderSheet={(props) => <DeleteAccountSheet {...props} />}
      />
    </>
  );
}
