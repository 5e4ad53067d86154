import CreditCard from "lucide-react-native/icons/credit-card";
import Trash from "lucide-react-native/icons/trash";
import Unlink from "lucide-react-native/icons/unlink";
import Wifi from "lucide-react-native/icons/wifi";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "../../contexts/SessionContext";
import { useSyncState } from "../../contexts/SyncContext";
import { useLinkedName } from "../../hooks/useLinkedName";
import { Banner } from "../common/Banner";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { ExportFirstButton } from "./ExportFirstButton";
import type { SheetProps } from "./SettingsRow";

export function DeleteAccountSheet({ onClose }: SheetProps): ReactNode {
  const { t } = useTranslation("settings");
  const session = useSession();
  const role = useSyncState((state) => state.user.role);
  const name = useLinkedName();

  return (
    <ConfirmSheet
      title={t("deleteAccount.title")}
      consequences={[
        { icon: Trash, text: t(`deleteAccount.deleted.${role}`) },
        ...(name ? [{ icon: Unlink, text: t("deleteAccount.link", { name }) }] : []),
        { icon: Wifi, text: t("deleteAccount.connection") },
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
