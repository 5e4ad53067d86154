import EyeOff from "lucide-react-native/icons/eye-off";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSyncState, useSyncStore } from "../../contexts/SyncContext";
import { useLinkedName } from "../../hooks/useLinkedName";
import { ConfirmSheet } from "../common/ConfirmSheet";

/** Ends the link for either role. */
export function UnlinkSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation("sharing");
  const { endLink } = useSyncStore();
  const role = useSyncState((state) => state.user.role);
  const name = useLinkedName();

  if (!name) return null;
  return (
    <ConfirmSheet
      title={t("unlink.title", { name })}
      consequences={[
        { icon: EyeOff, text: t(`unlink.access.${role}`, { name }) },
        { icon: Trash, text: t("unlink.history") },
        { icon: ShieldCheck, text: t(`unlink.kept.${role}`) },
      ]}
      confirmLabel={t("unlink.action")}
      isDestructive
      onConfirm={endLink}
      onClose={onClose}
    />
  );
}
