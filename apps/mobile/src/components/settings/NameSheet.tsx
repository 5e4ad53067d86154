import { MAX_DISPLAY_NAME_LENGTH, userSchema } from "@twotide/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useSyncState, useSyncStore } from "../../contexts/SyncContext";
import { BottomSheet } from "../common/BottomSheet";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { TextField } from "../common/TextField";
import type { SheetProps } from "./SettingsRow";

/** Only Cancel discards a valid name, so a stray tap on the scrim loses no text. */
export function NameSheet({ onClose }: SheetProps): ReactNode {
  const { t } = useTranslation(["settings", "common"]);
  const syncStore = useSyncStore();
  const savedName = useSyncState((state) => state.user.displayName);
  const [text, setText] = useState(savedName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const displayName = userSchema.shape.displayName.safeParse(text).data;

  function saveName(): void {
    setIsSubmitted(true);
    if (!displayName) return;
    if (displayName !== savedName) void syncStore.updateProfile({ displayName });
    onClose();
  }

  return (
    <BottomSheet title={t("name.sheetTitle")} onClose={displayName ? saveName : onClose}>
      <TextField
        label={t("name.label")}
        defaultValue={savedName}
        errorMessage={isSubmitted && !displayName ? t("name.required") : undefined}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoFocus
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={saveName}
      />
      <ButtonRow>
        <Button variant="secondary" label={t("common:actions.cancel")} onPress={onClose} />
        <Button label={t("common:actions.save")} onPress={saveName} />
      </ButtonRow>
    </BottomSheet>
  );
}
