import PencilOff from "lucide-react-native/icons/pencil-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "./ConfirmSheet";

type DiscardChangesSheetProps = { onDiscard: () => void; onClose: () => void };

export function DiscardChangesSheet({ onDiscard, onClose }: DiscardChangesSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t("discard.title")}
      consequences={[{ icon: PencilOff, text: t("discard.consequence") }]}
      cancelLabel={t("discard.keepEditing")}
      confirmLabel={t("discard.confirm")}
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
