import { hasErrorCode, LINK_CODE_LENGTH, normalizeLinkCode } from "@twotide/contracts";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSyncStore } from "../../contexts/SyncContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDescribeError } from "../../hooks/useDescribeError";

type LinkScreenState = {
  code: string;
  isComplete: boolean;
  isPending: boolean;
  errorMessage: string | undefined;
  changeCode: (text: string) => void;
  submitCode: () => void;
};

export function useLinkScreen(): LinkScreenState {
  const { t } = useTranslation("partnerHome");
  const describeError = useDescribeError();
  const { joinLink } = useSyncStore();
  const { runAction, isPending, error, clearError } = useAsyncAction(joinLink);
  const [code, setCode] = useState("");
  const isComplete = code.length === LINK_CODE_LENGTH;

  function getErrorMessage(): string | undefined {
    if (!error) return undefined;
    return hasErrorCode(error, "invalid_code") ? t("link.invalidCode") : describeError(error);
  }

  return {
    code,
    isComplete,
    isPending,
    errorMessage: getErrorMessage(),
    changeCode: (text) => {
      // A refused code fills the field, so text that is typed or pasted after it replaces it.
      const isAppended = error !== null && text.startsWith(code);
      const newText = isAppended ? text.slice(code.length) : text;
      // The shared invitation starts with the code, so pasting all of it also works.
      setCode(normalizeLinkCode(newText).slice(0, LINK_CODE_LENGTH));
      clearError();
    },
    submitCode: () => {
      if (isComplete) void runAction(code);
    },
  };
}
