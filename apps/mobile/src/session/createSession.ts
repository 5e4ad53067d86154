import {
  type ApiClient,
  ApiError,
  type CreateAccountRequest,
  hasErrorCode,
} from "@twotide/contracts";
import type { User } from "@twotide/domain";
import {
  deleteSnapshot,
  deleteUserData,
  recoverUnreadableData,
  UnreadableDataError,
} from "@twotide/sync";
import { createStore } from "zustand/vanilla";

import { createAuthorizedApi } from "../api/createAuthorizedApi";
import { deleteQueryCache } from "../api/queryCache";
import type { AppServices } from "../services/appServices";
import { ignoreError } from "../utils/ignoreError";
import { createDeviceStore, DEFAULT_USER_SETTINGS } from "./deviceStore";
import { openUserStores } from "./openUserStores";
import type { Session, SessionState, SignOutNotice, StartupFailure } from "./session";

function classifyFailure(error: unknown): StartupFailure {
  if (error instanceof ApiError) return "network";
  if (!(error instanceof UnreadableDataError)) return "storage";
  return error.reason === "damaged" ? "damagedData" : "newerData";
}

async function createOrGetUser(api: ApiClient, request: CreateAccountRequest): Promise<User> {
  try {
    return await api.createAccount(request);
  } catch (error) {
    // The account exists when the response to an earlier attempt was lost.
    if (hasErrorCode(error, "account_exists")) return (await api.getAccount()).user;
    throw error;
  }
}

export function createSession({
  http,
  storage,
  tokenStore,
  clock,
  notifications,
}: AppServices): Session {
  const deviceStore = createDeviceStore(storage);
  const state = createStore<SessionState>(() => ({ status: "restoring" }));
  const api = createAuthorizedApi({ http, getToken, onSessionEnded: handleSessionEnded });

  function setState(nextState: SessionState): void {
    state.setState(nextState, true);
  }

  function getToken(): string | null {
    const currentState = state.getState();
    return "token" in currentState ? currentState.token : null;
  }

  function handleSessionEnded(refusedToken: string): void {
    // A failed cleanup leaves the refused token stored, so the next launch repeats it.
    if (refusedToken === getToken()) endSession("sessionEnded").catch(ignoreError);
  }

  async function closeStores(): Promise<void> {
    const currentState = state.getState();
    if (currentState.status === "signedIn") await currentState.stores.closeStores();
  }

  /** A refused session keeps the queue and intimate days for the same user's next sign-in. */
  async function endSession(notice: SignOutNotice | null): Promise<void> {
    const isRefused = notice === "sessionEnded";
    const { userId } = deviceStore.state.getState();
    const storesClosed = closeStores();
    setState({ status: "signedOut", notice });
    await storesClosed;
    if (userId) {
      await deleteQueryCache({ storage, userId });
      await (isRefused ? deleteSnapshot : deleteUserData)({ storage, userId });
    }
    await tokenStore.deleteToken();
    await notifications.cancelAllNotifications();
    if (!isRefused) await deviceStore.updateSettings(DEFAULT_USER_SETTINGS);
  }

  async function openSession(token: string, userId: string): Promise<void> {
    // The stores keep this token, so a late request can never reach the next user's account.
    const userApi = createAuthorizedApi({
      http,
      getToken: () => token,
      onSessionEnded: handleSessionEnded,
    });
    try {
      const stores = await openUserStores({ userId, api: userApi, storage, clock }, deviceStore);
      setState({ status: "signedIn", token, stores });
    } catch (error) {
      if (hasErrorCode(error, "session_ended")) await endSession("sessionEnded");
      else setState({ status: "failed", token, failure: classifyFailure(error) });
    }
  }

  async function storeSession(token: string, userId: string, isOnboarding: boolean): Promise<void> {
    const isSameUser = deviceStore.state.getState().userId === userId;
    await deviceStore.updateSettings(
      isSameUser ? { userId } : { ...DEFAULT_USER_SETTINGS, userId, isOnboarding },
    );
    await tokenStore.setToken(token);
    await openSession(token, userId);
  }

  async function restoreSession(): Promise<void> {
    try {
      if (!(await deviceStore.loadSettings())) {
        setState({ status: "failed", token: null, failure: "damagedData" });
        return;
      }
      const { userId } = deviceStore.state.getState();
      // The iOS keychain keeps a token across a reinstall, which clears `userId`.
      if (!userId) await tokenStore.deleteToken();
      const token = await tokenStore.getToken();
      if (token && userId) await openSession(token, userId);
      else setState({ status: "signedOut", notice: userId ? "sessionEnded" : null });
    } catch {
      setState({ status: "failed", token: null, failure: "storage" });
    }
  }

  return {
    state,
    deviceStore,
    api,
    restoreSession,
    closeStores,
    async startSession({ token, user }, suggestedName = "") {
      if (user) await storeSession(token, user.id, false);
      else setState({ status: "needsAccount", token, suggestedName });
    },
    async createAccount(request) {
      const token = getToken();
      const user = await createOrGetUser(api, request);
      // The token differs when the user left the form during the request.
      if (!token || token !== getToken()) return;
      await storeSession(token, user.id, user.role === "tracker");
    },
    async repairData() {
      const { userId } = deviceStore.state.getState();
      if (userId) await recoverUnreadableData({ storage, userId });
      else await deviceStore.updateSettings(DEFAULT_USER_SETTINGS);
      await restoreSession();
    },
    async signOut() {
      // Without a connection the server keeps the session, but no device holds its token.
      api.signOut().catch(ignoreError);
      if (state.getState().status === "needsAccount") {
        setState({ status: "signedOut", notice: null });
      } else {
        await endSession(null);
      }
    },
    async deleteAccount() {
      const { userId } = deviceStore.state.getState();
      await api.deleteAccount();
      if (userId === deviceStore.state.getState().userId) await endSession("accountDeleted");
    },
  };
}
