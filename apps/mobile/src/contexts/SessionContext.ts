import type { ApiClient } from "@twotide/contracts";
import { createContext } from "react";
import { useStore } from "zustand";

import type { DeviceSettings } from "../session/deviceStore";
import type { Session } from "../session/session";
import { useRequiredContext } from "./useRequiredContext";

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, "SessionContext");
}

export function useApi(): ApiClient {
  return useSession().api;
}

export function useDeviceSetting<Key extends keyof DeviceSettings>(key: Key): DeviceSettings[Key] {
  return useStore(useSession().deviceStore.state, (settings) => settings[key]);
}
