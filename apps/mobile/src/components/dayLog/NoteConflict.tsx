import { type ConflictingNote, MAX_NOTES_LENGTH } from "@twotide/domain";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useServices } from "../../contexts/ServicesContext";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { Text } from "../common/Text";
import { useShowToast } from "../common/ToastProvider";
import { createNoteChange, joinNotes } from "./noteFields";
import { useDayLog } from "./useDayLog";
import type { SectionProps } from "./useDayLogEditor";

export function NoteConflict({
  editor,
  note,
}: SectionProps & { note: ConflictingNote }): ReactNode {
  const { t } = useTranslation("dayLog");
  const { device } = useServices();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const dayLog = useDayLog(editor.date);
  const excessLength = joinNotes(dayLog, note).length - MAX_NOTES_LENGTH;

  function keepBothNotes(): void {
    const text = joinNotes(editor.readLatestLog(), note);
    // Buffered text can pass the limit. The flush then renders the explanation.
    if (text.length > MAX_NOTES_LENGTH) return;
    editor.saveFields({ ...createNoteChange(note.field, text), dismissedNote: note });
  }

  async function copyNote(): Promise<void> {
    await device.copyText(note.text);
    showToast({ message: t("conflict.copied") });
  }

  return (
    <View className="gap-3 rounded-field bg-warningSoft p-3">
      <View className="px-1">
        <Text weight="semibold" color="warningText">
          {t("conflict.title")}
        </Text>
        <Text variant="secondary" color="warningText">
          {t("conflict.description")}
        </Text>
      </View>
      <View className="rounded-tile bg-surface p-3">
        <Text selectable>{note.text}</Text>
      </View>
      {excessLength > 0 && (
        <Text variant="secondary" weight="medium" color="warningText" className="px-1">
          {t("conflict.tooLong", { count: excessLength })}
        </Text>
      )}
      <ButtonRow>
        <Button
          size="compact"
          variant="secondary"
          label={t("conflict.dismiss")}
          onPress={() => setIsConfirming(true)}
        />
        {excessLength > 0 ? (
          <Button size="compact" label={t("conflict.copy")} onPress={copyNote} />
        ) : (
          <Button size="compact" label={t("conflict.keepBoth")} onPress={keepBothNotes} />
        )}
      </ButtonRow>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t("conflict.confirmTitle")}
          consequences={[{ icon: Trash, text: t("conflict.consequence") }]}
          confirmLabel={t("conflict.dismiss")}
          onConfirm={() => editor.saveFields({ dismissedNote: note })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
