import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FLOATING_SHADOW } from "../../theme/tokens";
import { Button } from "../common/Button";

/** The button's height at the largest text size. The list's end and toasts stay above it. */
export const NEW_NOTE_BUTTON_CLEARANCE = 60;

export function NewNoteButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation("notes");
  return (
    <View className="absolute right-4 bottom-4 rounded-[26px] bg-surface" style={FLOATING_SHADOW}>
      <Button icon={Plus} label={t("newNote")} onPress={onPress} />
    </View>
  );
}
