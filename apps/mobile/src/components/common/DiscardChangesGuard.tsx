import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import PencilOff from "lucide-react-native/icons/pencil-off";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "./ConfirmSheet";

/** Asks before the back button, the swipe gesture or a navigation removes the current screen. */
export function DiscardChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t("discard.title")}
      consequences={[{ icon: PencilOff, text: t("discard.consequence") }]}
      cancelLabel={t("discard.keepEditing")}
      confirmLabel={t("discard.confirm")}
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
