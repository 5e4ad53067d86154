import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FLOATING_SHADOW } from "../../theme/tokens";
import { AppMark } from "../common/AppMark";
import { Text } from "../common/Text";
import { TideScene } from "../common/TideScene";
import { useGetReminderText } from "../reminders/useGetReminderText";

/** Shows the first reminder as the lock screen would. */
export function LockScreenPreview(): ReactNode {
  const { t } = useTranslation(["onboarding", "auth"]);
  const getReminderText = useGetReminderText();
  const text = getReminderText("upcoming");

  return (
    <View
      accessible
      role="img"
      aria-label={t("reminders.preview", { text })}
      className="min-h-[340px] justify-between overflow-hidden rounded-card bg-accentSoft p-4"
    >
      <TideScene className="absolute inset-x-0 bottom-0 h-[246px]" />
      <Text variant="hero" isLatin className="pt-3 text-center">
        {t("reminders.time")}
      </Text>
      <View
        className="flex-row items-center gap-3 rounded-field bg-surface p-3"
        style={FLOATING_SHADOW}
      >
        <AppMark size={40} />
        <View className="flex-1">
          <Text variant="bodyDense" weight="semibold" isLatin>
            {t("auth:appName")}
          </Text>
          <Text variant="bodyDense">{text}</Text>
        </View>
      </View>
    </View>
  );
}
