import Bell from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";
import { RowGroup } from "../common/RowGroup";
import { Screen } from "../common/Screen";
import { StackHeader } from "../common/StackHeader";
import { StepHeading } from "../common/StepHeading";
import { Text } from "../common/Text";
import { LockScreenDetailRow } from "../reminders/LockScreenDetailRow";
import { LockScreenPreview } from "./LockScreenPreview";
import { OnboardingProgress } from "./OnboardingProgress";
import { SkipButton } from "./SkipButton";
import { useOnboardingRemindersScreen } from "./useOnboardingRemindersScreen";

export function OnboardingRemindersScreen(): ReactNode {
  const { t } = useTranslation("onboarding");
  const { enableReminders, skipReminders } = useOnboardingRemindersScreen();

  return (
    <Screen
      header={
        <StackHeader trailing={<SkipButton onPress={skipReminders} />}>
          <OnboardingProgress step="reminders" />
        </StackHeader>
      }
      footer={
        <Button
          icon={Bell}
          label={t("reminders.enable")}
          isLoading={enableReminders.isPending}
          onPress={enableReminders.runAction}
        />
      }
    >
      <StepHeading title={t("reminders.title")}>{t("reminders.subtitle")}</StepHeading>
      <LockScreenPreview />
      <RowGroup>
        <LockScreenDetailRow />
      </RowGroup>
      <Text variant="secondary" color="textMuted" className="px-2 text-center">
        {t("reminders.settingsHint")}
      </Text>
    </Screen>
  );
}
