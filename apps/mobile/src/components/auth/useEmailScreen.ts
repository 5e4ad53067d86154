import { useNavigation } from "@react-navigation/native";
import { EMAIL_RESEND_COOLDOWN_SECONDS, emailSchema } from "@twotide/contracts";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import { useApi } from "../../contexts/SessionContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { getRetryAfterSeconds, useDescribeSignInError } from "./useDescribeSignInError";

function isResendCooldown(error: unknown): boolean {
  const retryAfterSeconds = getRetryAfterSeconds(error);
  return retryAfterSeconds !== undefined && retryAfterSeconds <= EMAIL_RESEND_COOLDOWN_SECONDS;
}

type EmailScreenState = {
  errorMessage: string | undefined;
  isSending: boolean;
  hasSendFailed: boolean;
  changeText: (text: string) => void;
  submitEmail: () => void;
};

export function useEmailScreen(): EmailScreenState {
  const { t } = useTranslation("auth");
  const navigation = useNavigation();
  const api = useApi();
  const { language } = useLocale();
  const describeError = useDescribeSignInError();
  const [text, setText] = useState("");
  const [isInvalid, setIsInvalid] = useState(false);

  const sendCode = useAsyncAction(async (email: string) => {
    try {
      await api.startEmailSignIn({ email, language });
    } catch (error) {
      // During the cooldown, the code that was just sent to `email` is still valid.
      if (!isResendCooldown(error)) throw error;
    }
    if (navigation.isFocused()) navigation.navigate("EmailCode", { email });
  });

  function changeText(nextText: string): void {
    setText(nextText);
    setIsInvalid(false);
    sendCode.clearError();
  }

  function submitEmail(): void {
    // Japanese and Chinese keyboards can produce full-width letters.
    const { success, data: email } = emailSchema.safeParse(text.normalize("NFKC"));
    setIsInvalid(!success);
    if (success) void sendCode.runAction(email);
  }

  return {
    errorMessage: isInvalid ? t("email.invalid") : describeError(sendCode.error),
    isSending: sendCode.isPending,
    hasSendFailed: sendCode.error !== null,
    changeText,
    submitEmail,
  };
}
