import { MAX_CRAVING_LENGTH } from "@twotide/domain";
import Check from "lucide-react-native/icons/check";
import Cookie from "lucide-react-native/icons/cookie";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipGroup } from "../common/Chip";
import { IconButton } from "../common/IconButton";
import { TextField } from "../common/TextField";
import { LogSection } from "./LogSection";
import { useCravings } from "./useCravings";
import type { SectionProps } from "./useDayLogEditor";

export function CravingsSection({ editor }: SectionProps): ReactNode {
  const { t } = useTranslation(["dayLog", "records", "common"]);
  const { options, isFieldOpen, toggleCraving, openField, typeCraving, closeField } =
    useCravings(editor);

  return (
    <LogSection
      icon={Cookie}
      title={t("records:categories.cravings")}
      sharingCategory="cravings"
      date={editor.date}
    >
      <ChipGroup>
        {options.map(({ craving, label, isSelected }) => (
          <Chip
            key={craving}
            label={label}
            isSelected={isSelected}
            onPress={() => toggleCraving(craving)}
          />
        ))}
        {!isFieldOpen && (
          <Chip
            role="button"
            icon={Plus}
            label={t("cravings.add")}
            accessibilityLabel={t("cravings.addLabel")}
            onPress={openField}
          />
        )}
      </ChipGroup>
      {isFieldOpen && (
        <TextField
          autoFocus
          isLabelHidden
          shape="pill"
          label={t("cravings.field")}
          placeholder={t("cravings.field")}
          maxLength={MAX_CRAVING_LENGTH}
          returnKeyType="done"
          trailing={
            <IconButton
              icon={Check}
              tone="accent"
              label={t("common:actions.done")}
              onPress={closeField}
            />
          }
          onChangeText={typeCraving}
          onSubmitEditing={closeField}
        />
      )}
    </LogSection>
  );
}
