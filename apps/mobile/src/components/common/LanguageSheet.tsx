import { LANGUAGES, type Language } from "@twotide/domain";
import { LANGUAGE_NAMES } from "@twotide/i18n";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import { BottomSheet } from "./BottomSheet";
import { ListRow } from "./ListRow";
import { RadioMark } from "./OptionCard";
import { RowList } from "./RowGroup";

type LanguageSheetProps = { onSelect: (language: Language) => void; onClose: () => void };

export function LanguageSheet({ onSelect, onClose }: LanguageSheetProps): ReactNode {
  const { t } = useTranslation();
  const { language: currentLanguage } = useLocale();

  return (
    <BottomSheet title={t("language")} onClose={onClose}>
      <RowList>
        {LANGUAGES.map((language) => (
          <ListRow
            key={language}
            role="radio"
            aria-checked={language === currentLanguage}
            accessibilityLanguage={language}
            title={LANGUAGE_NAMES[language]}
            trailing={<RadioMark isSelected={language === currentLanguage} />}
            onPress={() => {
              onSelect(language);
              onClose();
            }}
          />
        ))}
      </RowList>
    </BottomSheet>
  );
}
