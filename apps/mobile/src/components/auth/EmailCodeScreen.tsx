import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from "@twotide/contracts";
import type { ReactNode } from "react";
import { Trans, useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ScreenProps } from "../../navigation/routes";
import { Button } from "../common/Button";
import { CodeField } from "../common/CodeField";
import { ErrorText } from "../common/ErrorText";
import { Screen } from "../common/Screen";
import { StackHeader } from "../common/StackHeader";
import { StepHeading } from "../common/StepHeading";
import { Text } from "../common/Text";
import { useEmailCodeScreen } from "./useEmailCodeScreen";

export function EmailCodeScreen({ route }: ScreenProps<"EmailCode">): ReactNode {
  const { t } = useTranslation(["auth", "common"]);
  const { email } = route.params;
  const screen = useEmailCodeScreen(email);
  const isInCooldown = screen.cooldownSeconds > 0;

  return (
    <Screen header={<StackHeader />}>
      <StepHeading title={t("code.title")}>
        <Trans
          t={t}
          i18nKey="code.subtitle"
          values={{ email, length: EMAIL_CODE_LENGTH, minutes: EMAIL_CODE_LIFETIME_MINUTES }}
          components={{ address: <Text weight="semibold" /> }}
        />
      </StepHeading>
      <View className="gap-3 px-2">
        <CodeField
          label={t("code.label")}
          length={EMAIL_CODE_LENGTH}
          value={screen.code}
          errorMessage={screen.codeErrorMessage}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          onChangeText={screen.changeText}
        />
        <ErrorText message={screen.requestErrorMessage} />
        {(screen.isVerifying || screen.canRetry) && (
          <Button
            label={screen.isVerifying ? t("code.checking") : t("common:actions.retry")}
            isLoading={screen.isVerifying}
            className="mt-2"
            onPress={screen.retryVerification}
          />
        )}
        <View>
          <Button
            variant="text"
            label={
              isInCooldown
                ? t("code.resendIn", { seconds: screen.cooldownSeconds })
                : t("code.resend")
            }
            isDisabled={isInCooldown || screen.isVerifying}
            isLoading={screen.resendCode.isPending}
            onPress={screen.resendCode.runAction}
          />
          <Text aria-live="polite" variant="secondary" color="textMuted" className="text-center">
            {screen.hasResent ? t("code.resent") : t("code.spamHint")}
          </Text>
        </View>
      </View>
    </Screen>
  );
}
