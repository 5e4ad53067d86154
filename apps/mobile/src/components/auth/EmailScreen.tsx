import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";
import { Screen } from "../common/Screen";
import { StackHeader } from "../common/StackHeader";
import { StepHeading } from "../common/StepHeading";
import { TextField } from "../common/TextField";
import { useEmailScreen } from "./useEmailScreen";

export function EmailScreen(): ReactNode {
  const { t } = useTranslation(["auth", "common"]);
  const screen = useEmailScreen();

  return (
    <Screen
      header={<StackHeader />}
      footer={
        <Button
          label={screen.hasSendFailed ? t("common:actions.retry") : t("email.send")}
          isLoading={screen.isSending}
          onPress={screen.submitEmail}
        />
      }
    >
      <StepHeading title={t("email.title")}>{t("email.subtitle")}</StepHeading>
      <TextField
        label={t("email.label")}
        placeholder="name@example.com"
        errorMessage={screen.errorMessage}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
        onChangeText={screen.changeText}
        onSubmitEditing={screen.submitEmail}
      />
    </Screen>
  );
}
