import type { OAuthProvider, ProvidersResponse } from "@twotide/contracts";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform } from "react-native";

import { useServices } from "../../contexts/ServicesContext";
import { useApi } from "../../contexts/SessionContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import type { ProviderClient } from "../../services/identityService";

const PROVIDERS: OAuthProvider[] = ["apple", "google"];

function listProviderClients(response: ProvidersResponse): ProviderClient[] {
  return PROVIDERS.flatMap((provider) => {
    const { iosClientId, webClientId } = response[provider];
    const clientId = Platform.OS === "ios" ? iosClientId : webClientId;
    return clientId ? [{ provider, clientId }] : [];
  });
}

type ProviderClientsState = {
  /** The providers that are on for this platform, or `null` until the server has answered. */
  clients: ProviderClient[] | null;
  hasFailed: boolean;
  reloadClients: () => void;
};

export function useProviderClients(): ProviderClientsState {
  const api = useApi();
  const { device } = useServices();
  const [clients, setClients] = useState<ProviderClient[] | null>(null);
  const loadClients = useAsyncAction(async () => {
    setClients(listProviderClients(await api.getProviders()));
  });

  const loadMissingClients = useEffectEvent(() => {
    if (!clients) void loadClients.runAction();
  });
  useEffect(() => {
    loadMissingClients();
    return device.subscribeToReconnect(() => loadMissingClients());
  }, [device]);

  return { clients, hasFailed: loadClients.error !== null, reloadClients: loadClients.runAction };
}
