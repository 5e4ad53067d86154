import { LANGUAGE_NAMES } from "@twotide/i18n";
import Globe from "lucide-react-native/icons/globe";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import { useUpdateDeviceSettings } from "../../hooks/useUpdateDeviceSettings";
import { Icon } from "../common/Icon";
import { LanguageSheet } from "../common/LanguageSheet";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

export function LanguageButton(): ReactNode {
  const { t } = useTranslation("auth");
  const name = LANGUAGE_NAMES[useLocale().language];
  const updateDeviceSettings = useUpdateDeviceSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t("welcome.language", { name })}
        className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-surface px-3.5"
        onPress={() => setIsSheetOpen(true)}
      >
        <Icon icon={Globe} size={17} />
        <Text variant="bodyDense" weight="medium">
          {name}
        </Text>
      </Touchable>
      {isSheetOpen && (
        <LanguageSheet
          onSelect={(language) => updateDeviceSettings({ language })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
