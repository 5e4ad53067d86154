import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { LegalLink } from "./LegalLink";

type ConsentCheckboxProps = { isChecked: boolean; onChange: (isChecked: boolean) => void };

export function ConsentCheckbox({ isChecked, onChange }: ConsentCheckboxProps): ReactNode {
  const { t } = useTranslation("auth");
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-label={t("account.consent")}
        aria-checked={isChecked}
        className="min-h-11 flex-row gap-3 px-2 pt-1"
        onPress={() => onChange(!isChecked)}
      >
        <View
          className={`h-6 w-6 items-center justify-center rounded-lg border ${isChecked ? "border-accent bg-accent" : "border-controlBorder bg-surface"}`}
        >
          {isChecked && <Icon icon={Check} size={16} color="onAccent" />}
        </View>
        <Text variant="secondary" className="flex-1">
          {t("account.consent")}
        </Text>
      </Touchable>
      <View className="pl-9">
        <LegalLink document="privacy" />
      </View>
    </View>
  );
}
