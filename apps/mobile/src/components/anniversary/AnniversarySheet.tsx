import { MAX_ANNIVERSARY_TITLE_LENGTH } from "@twotide/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "../common/BottomSheet";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { DiscardChangesSheet } from "../common/DiscardChangesSheet";
import { TextField } from "../common/TextField";
import { AnniversaryDateField } from "./AnniversaryDateField";
import { type AnniversaryDraft, useAnniversaryForm } from "./useAnniversaryForm";

type AnniversarySheetProps = { draft: AnniversaryDraft; onClose: () => void };

export function AnniversarySheet({ draft, onClose }: AnniversarySheetProps): ReactNode {
  const { t } = useTranslation(["calendar", "common"]);
  const form = useAnniversaryForm(draft, onClose);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { anniversary } = draft;

  function requestClose(): void {
    if (form.hasChanges) setIsConfirmingDiscard(true);
    else onClose();
  }

  if (isConfirmingDiscard) {
    return (
      <DiscardChangesSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
    );
  }
  return (
    <BottomSheet
      title={anniversary ? t("anniversary.editTitle") : t("anniversary.newTitle")}
      onClose={requestClose}
    >
      <TextField
        label={t("anniversary.name")}
        placeholder={t("anniversary.namePlaceholder")}
        defaultValue={form.title}
        errorMessage={form.titleError}
        maxLength={MAX_ANNIVERSARY_TITLE_LENGTH}
        autoFocus={!anniversary}
        returnKeyType="done"
        onChangeText={form.changeTitle}
      />
      <AnniversaryDateField date={form.date} onChange={form.setDate} />
      <ButtonRow>
        <Button variant="secondary" label={t("common:actions.cancel")} onPress={requestClose} />
        <Button label={t("common:actions.save")} onPress={form.saveAnniversary} />
      </ButtonRow>
      {anniversary && (
        <Button
          variant="dangerText"
          size="compact"
          label={t("anniversary.delete")}
          onPress={() => form.deleteAnniversary(anniversary)}
        />
      )}
    </BottomSheet>
  );
}
