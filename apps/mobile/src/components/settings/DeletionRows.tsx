import { useNavigation } from "@react-navigation/native";
import CreditCard from "lucide-react-native/icons/credit-card";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Trash from "lucide-react-native/icons/trash";
import Unlink from "lucide-react-native/icons/unlink";
import Upload from "lucide-react-native/icons/upload";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import Wifi from "lucide-react-native/icons/wifi";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "../../contexts/SessionContext";
import { useSyncState, useSyncStore } from "../../contexts/SyncContext";
import { useLinkedName } from "../../hooks/useLinkedName";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { useShowToast } from "../common/ToastProvider";
import { type SheetProps, SheetRow } from "./SettingsRow";

function ExportFirstButton({ onClose }: SheetProps): ReactNode {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();

  function openExport(): void {
    onClose();
    navigation.navigate("Export");
  }

  return (
    <Button
      variant="text"
      size="compact"
      icon={Upload}
      label={t("exportFirst")}
      onPress={openExport}
    />
  );
}

function DeleteRecordsSheet({ onClose }: SheetProps): ReactNode {
  const { t } = useTranslation("settings");
  const syncStore = useSyncStore();
  const showToast = useShowToast();

  async function deleteRecords(): Promise<void> {
    await syncStore.deleteRecords();
    showToast({ message: t("deleteRecords.done") });
  }

  return (
    <ConfirmSheet
      title={t("deleteRecords.title")}
      consequences={[
        { icon: Trash, text: t("deleteRecords.deleted") },
        { icon: ShieldCheck, text: t("deleteRecords.kept") },
        { icon: Wifi, text: t("needsConnection") },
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

function DeleteAccountSheet({ onClose }: SheetProps): ReactNode {
  const { t } = useTranslation("settings");
  const session = useSession();
  const role = useSyncState((state) => state.user.role);
  const linkedName = useLinkedName();

  return (
    <ConfirmSheet
      title={t("deleteAccount.title")}
      consequences={[
        { icon: Trash, text: t(`deleteAccount.deleted.${role}`) },
        ...(linkedName
          ? [{ icon: Unlink, text: t("deleteAccount.link", { name: linkedName }) }]
          : []),
        { icon: Wifi, text: t("needsConnection") },
      ]}
      confirmLabel={t("deleteForever")}
      isDestructive
      onConfirm={session.deleteAccount}
      onClose={onClose}
    >
      <Banner icon={CreditCard} message={t("deleteAccount.billing")} />
      {role === "tracker" && <ExportFirstButton onClose={onClose} />}
    </ConfirmSheet>
  );
}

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
