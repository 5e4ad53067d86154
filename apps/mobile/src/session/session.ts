import type { ApiClient, CreateAccountRequest, SessionResponse } from "@twotide/contracts";
import type { StoreApi } from "zustand/vanilla";

import type { DeviceStore } from "./deviceStore";
import type { UserStores } from "./openUserStores";

export type StartupFailure = "network" | "storage" | "damagedData" | "newerData";

/** Why Welcome is shown, when the user did not sign out. */
export type SignOutNotice = "sessionEnded" | "accountDeleted";

export type SessionState =
  | { status: "restoring" }
  | { status: "signedOut"; notice: SignOutNotice | null }
  | { status: "needsAccount"; token: string; suggestedName: string }
  | { status: "failed"; token: string | null; failure: StartupFailure }
  | { status: "signedIn"; token: string; stores: UserStores };

export type Session = {
  state: StoreApi<SessionState>;
  deviceStore: DeviceStore;
  /** Sends the current token, and ends the session when the server refuses it. */
  api: ApiClient;
  restoreSession: () => Promise<void>;
  startSession: (response: SessionResponse, suggestedName?: string) => Promise<void>;
  createAccount: (request: CreateAccountRequest) => Promise<void>;
  /** Sets unreadable data aside and restores the session from what is still readable. */
  repairData: () => Promise<void>;
  /** Clears the user's data from this phone. It needs no connection. */
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
  closeStores: () => Promise<void>;
};
