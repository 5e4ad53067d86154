import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

export function SkipButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation("onboarding");
  return (
    <Touchable
      aria-label={t("skip")}
      className="min-h-11 min-w-11 items-center justify-center"
      onPress={() => onPress()}
    >
      <Text variant="bodyDense" weight="semibold" color="accent">
        {t("skip")}
      </Text>
    </Touchable>
  );
}
