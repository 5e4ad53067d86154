import type { OAuthProvider } from "@twotide/contracts";
import { useState } from "react";

import { useServices } from "../../contexts/ServicesContext";
import { useApi } from "../../contexts/SessionContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import type { ProviderClient } from "../../services/identityService";
import { useDescribeSignInError } from "./useDescribeSignInError";
import { useStartSession } from "./useStartSession";

type ProviderSignInState = {
  pendingProvider: OAuthProvider | null;
  errorMessage: string | undefined;
  signInWithProvider: (client: ProviderClient) => void;
};

export function useProviderSignIn(): ProviderSignInState {
  const api = useApi();
  const { identity } = useServices();
  const startSession = useStartSession();
  const describeError = useDescribeSignInError();
  const [selectedProvider, setSelectedProvider] = useState<OAuthProvider | null>(null);

  const signIn = useAsyncAction(async (client: ProviderClient) => {
    setSelectedProvider(client.provider);
    const credential = await identity.requestCredential(client, await api.createNonce());
    if (!credential) return;
    await startSession(await api.signInWithOAuth(credential.request), credential.firstName);
  });

  return {
    pendingProvider: signIn.isPending ? selectedProvider : null,
    errorMessage: describeError(signIn.error),
    signInWithProvider: signIn.runAction,
  };
}
