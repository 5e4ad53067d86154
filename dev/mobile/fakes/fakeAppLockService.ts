import type {
  AppLockService,
  AuthenticationResult,
} from "@twotide/mobile/src/services/appLockService";

type FakeAppLockState = {
  authenticationResult: AuthenticationResult;
  promptCount: number;
  isPreviewHidden: boolean;
};

export type FakeAppLockService = AppLockService & { state: FakeAppLockState };

export function createFakeAppLockService(
  initialState?: Partial<FakeAppLockState>,
): FakeAppLockService {
  const state: FakeAppLockState = {
    authenticationResult: "authenticated",
    promptCount: 0,
    isPreviewHidden: false,
    ...initialState,
  };

  return {
    state,
    async authenticateUser() {
      state.promptCount += 1;
      return state.authenticationResult;
    },
    async setPreviewHidden(isHidden) {
      state.isPreviewHidden = isHidden;
    },
  };
}
