import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

export type AuthenticationResult = "authenticated" | "refused" | "noPasscode";

export type AppLockService = {
  /** Asks for biometrics, or else the phone's passcode. A cancelled or failed prompt is `refused`. */
  authenticateUser: (promptMessage: string) => Promise<AuthenticationResult>;
  /** Sets whether the system hides the app's content in the app switcher. */
  setPreviewHidden: (isHidden: boolean) => Promise<void>;
};

const MAX_BLUR_INTENSITY = 1;

export const appLockService: AppLockService = {
  async authenticateUser(promptMessage) {
    try {
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return "noPasscode";
      const { success } = await authenticateAsync({ promptMessage, requireConfirmation: false });
      return success ? "authenticated" : "refused";
    } catch {
      return "refused";
    }
  },
  setPreviewHidden(isHidden) {
    if (Platform.OS === "ios") {
      return isHidden
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // Android hides the preview through FLAG_SECURE, which also blocks screenshots.
    return isHidden
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  },
};
