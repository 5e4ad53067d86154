import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

import { appLockService } from "../appLockService";

jest.mock("expo-local-authentication", () => ({
  SecurityLevel: jest.requireActual("expo-local-authentication").SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock("expo-screen-capture");

it("reports noPasscode on a phone without a screen lock", async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  expect(await appLockService.authenticateUser("Unlock")).toBe("noPasscode");
});

it.each([
  [{ success: true }, "authenticated"],
  [{ success: false, error: "user_cancel" }, "refused"],
  [{ success: false, error: "lockout" }, "refused"],
])("maps the prompt result %j to %s", async (promptResult, expectedResult) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockResolvedValue(promptResult);

  expect(await appLockService.authenticateUser("Unlock")).toBe(expectedResult);
});

it("reports refused when the prompt cannot be shown", async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockRejectedValue(new Error("The current activity is no longer available"));

  expect(await appLockService.authenticateUser("Unlock")).toBe("refused");
});

it("hides the preview through the platform's own mechanism", async () => {
  const expectedFunction = Platform.select({
    ios: ScreenCapture.enableAppSwitcherProtectionAsync,
    android: ScreenCapture.preventScreenCaptureAsync,
  });

  await appLockService.setPreviewHidden(true);

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});
