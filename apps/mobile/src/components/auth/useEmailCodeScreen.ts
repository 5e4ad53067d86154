import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_MAX_ATTEMPTS,
  EMAIL_RESEND_COOLDOWN_SECONDS,
  hasErrorCode,
} from "@twotide/contracts";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import { useApi } from "../../contexts/SessionContext";
import { type AsyncAction, useAsyncAction } from "../../hooks/useAsyncAction";
import { parseCodeInput } from "./parseCodeInput";
import { useCountdown } from "./useCountdown";
import { useDescribeSignInError } from "./useDescribeSignInError";
import { useStartSession } from "./useStartSession";

type EmailCodeScreenState = {
  code: string;
  /** Set when the server refused the code. */
  codeErrorMessage: string | undefined;
  /** Set when verifying or resending failed for any other reason. */
  requestErrorMessage: string | undefined;
  isVerifying: boolean;
  canRetry: boolean;
  hasResent: boolean;
  cooldownSeconds: number;
  resendCode: AsyncAction;
  changeText: (text: string) => void;
  retryVerification: () => void;
};

export function useEmailCodeScreen(email: string): EmailCodeScreenState {
  const { t } = useTranslation("auth");
  const api = useApi();
  const { language } = useLocale();
  const startSession = useStartSession();
  const describeError = useDescribeSignInError();
  const { remainingSeconds, restartCountdown } = useCountdown(EMAIL_RESEND_COOLDOWN_SECONDS);
  const [code, setCode] = useState("");
  const [refusalCount, setRefusalCount] = useState(0);
  const [hasResent, setHasResent] = useState(false);

  const verifyCode = useAsyncAction(async (enteredCode: string) => {
    try {
      await startSession(await api.verifyEmailCode({ email, code: enteredCode }));
    } catch (error) {
      if (hasErrorCode(error, "invalid_code")) setRefusalCount((count) => count + 1);
      throw error;
    }
  });

  const resendCode = useAsyncAction(async () => {
    await api.startEmailSignIn({ email, language });
    verifyCode.clearError();
    setCode("");
    setRefusalCount(0);
    setHasResent(true);
    restartCountdown();
  });

  function changeText(text: string): void {
    const nextCode = parseCodeInput(text, code);
    // Disabling the input during verification would close the keyboard.
    if (verifyCode.isPending || nextCode === code) return;
    setCode(nextCode);
    verifyCode.clearError();
    resendCode.clearError();
    if (nextCode.length === EMAIL_CODE_LENGTH) void verifyCode.runAction(nextCode);
  }

  const isRefused = hasErrorCode(verifyCode.error, "invalid_code");
  const refusalKey = refusalCount < EMAIL_CODE_MAX_ATTEMPTS ? "code.invalid" : "code.attemptLimit";
  const requestError = isRefused ? null : verifyCode.error;

  return {
    code,
    codeErrorMessage: isRefused ? t(refusalKey) : undefined,
    requestErrorMessage: describeError(resendCode.error ?? requestError),
    isVerifying: verifyCode.isPending,
    canRetry: requestError !== null && !hasErrorCode(requestError, "rate_limited"),
    hasResent,
    cooldownSeconds: remainingSeconds,
    resendCode,
    changeText,
    retryVerification: () => verifyCode.runAction(code),
  };
}
