import { useFocusEffect } from "@react-navigation/native";
import { createAccountRequestSchema } from "@twotide/contracts";
import { MAX_DISPLAY_NAME_LENGTH, type Role } from "@twotide/domain";
import { useCallback, useState } from "react";
import { useStore } from "zustand";

import { useLocale } from "../../contexts/LocaleContext";
import { useServices } from "../../contexts/ServicesContext";
import { useSession } from "../../contexts/SessionContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDescribeSignInError } from "./useDescribeSignInError";

type AccountForm = { role: Role | null; displayName: string; hasConsented: boolean };

type CreateAccountScreenState = {
  form: AccountForm;
  isFormValid: boolean;
  isCreating: boolean;
  errorMessage: string | undefined;
  updateForm: (changes: Partial<AccountForm>) => void;
  submitForm: () => void;
  cancelSignup: () => void;
};

export function useCreateAccountScreen(): CreateAccountScreenState {
  const session = useSession();
  const { clock, device } = useServices();
  const { language } = useLocale();
  const describeError = useDescribeSignInError();
  const createAccount = useAsyncAction(session.createAccount);
  const suggestedName = useStore(session.state, (state) =>
    state.status === "needsAccount" ? state.suggestedName : "",
  );
  const [form, setForm] = useState<AccountForm>({
    role: null,
    displayName: suggestedName.slice(0, MAX_DISPLAY_NAME_LENGTH),
    hasConsented: false,
  });

  // This is the stack's first screen, so Android's back button would otherwise close the app.
  useFocusEffect(
    useCallback(() => device.subscribeToBackButton(session.signOut), [device, session]),
  );

  const { data: request } = createAccountRequestSchema.safeParse({
    ...form,
    language,
    timeZone: clock.getTimeZone(),
  });

  function submitForm(): void {
    if (request) void createAccount.runAction(request);
  }

  return {
    form,
    isFormValid: request !== undefined,
    isCreating: createAccount.isPending,
    errorMessage: describeError(createAccount.error),
    updateForm: (changes) => setForm((currentForm) => ({ ...currentForm, ...changes })),
    submitForm,
    cancelSignup: session.signOut,
  };
}
