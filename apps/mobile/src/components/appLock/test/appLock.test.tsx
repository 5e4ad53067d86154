import { act, fireEvent, screen } from "@testing-library/react-native";

import { pressLabel } from "../../../../test/launchApp";
import { launchTracker } from "../../../../test/launchTracker";
import { createAccounts } from "../../../../test/testApi";
import { launchSettings } from "../../settings/test/settingsHelpers";

const LOCKED_TITLE = "Twotide is locked";

function createLockOptions(isAppLockEnabled, authenticationResult) {
  return {
    deviceSettings: { isAppLockEnabled },
    fakeStates: { appLock: { authenticationResult } },
  };
}

describe("at launch", () => {
  it("hides the content until the user authenticates", async () => {
    await launchTracker(createLockOptions(true, "refused"));

    expect(screen.getByText(LOCKED_TITLE)).toBeVisible();
    expect(screen.queryByText("Hi, Mina")).toBeNull();
    expect(screen.getByText("Hi, Mina", { includeHiddenElements: true })).not.toBeVisible();
  });

  it("unlocks on a second attempt", async () => {
    const { phone } = await launchTracker(createLockOptions(true, "refused"));
    phone.services.appLock.state.authenticationResult = "authenticated";

    await pressLabel("Unlock");

    expect(await screen.findByText("Hi, Mina")).toBeVisible();
  });

  it("opens when the phone's passcode has been removed", async () => {
    await launchTracker(createLockOptions(true, "noPasscode"));

    expect(await screen.findByText("Hi, Mina")).toBeVisible();
  });
});

async function launchAndUnlock() {
  const { tracker } = await createAccounts("emptyTracker");
  const phone = await launchSettings(tracker, createLockOptions(true, "authenticated"));
  return { phone, lockState: phone.services.appLock.state };
}

/** Presses `label` and answers the prompt as Android's passcode screen does, from the background. */
async function answerInBackground(phone, label, result) {
  let resolvePrompt = null;
  jest.spyOn(phone.services.appLock, "authenticateUser").mockReturnValueOnce(
    new Promise((resolve) => {
      resolvePrompt = resolve;
    }),
  );
  // `pressLabel` would wait for the prompt's result.
  await act(async () => void fireEvent.press(screen.getByLabelText(label)));
  await phone.setAppState("background");
  await act(async () => resolvePrompt(result));
  await phone.setAppState("active");
}

describe("while the lock is on", () => {
  it("hides the app-switcher preview", async () => {
    const { lockState } = await launchAndUnlock();

    expect(lockState.isPreviewHidden).toBe(true);
  });

  it("locks in the background", async () => {
    const { phone } = await launchAndUnlock();

    await phone.setAppState("background");

    expect(screen.getByText(LOCKED_TITLE)).toBeVisible();
  });

  it("stays unlocked while the app is only inactive", async () => {
    const { phone } = await launchAndUnlock();

    await phone.setAppState("inactive");

    expect(screen.queryByText(LOCKED_TITLE)).toBeNull();
  });

  it("hides an open sheet", async () => {
    const { phone } = await launchAndUnlock();
    await pressLabel("Name, Mina");

    await phone.setAppState("background");

    expect(screen.queryByText("Your name")).toBeNull();
  });

  it("returns to the open sheet after unlocking", async () => {
    const { phone } = await launchAndUnlock();
    await pressLabel("Name, Mina");

    await phone.resumeApp();

    expect(await screen.findByText("Your name")).toBeOnTheScreen();
  });

  it("does not prompt again after a cancelled passcode screen", async () => {
    const { phone, lockState } = await launchAndUnlock();
    lockState.authenticationResult = "refused";
    await phone.resumeApp();
    const { promptCount } = lockState;

    await answerInBackground(phone, "Unlock", "refused");

    expect(lockState.promptCount).toBe(promptCount);
  });

  it("switches off through a passcode screen without locking", async () => {
    const { phone, lockState } = await launchAndUnlock();
    lockState.authenticationResult = "refused";

    await answerInBackground(phone, "App lock", "authenticated");

    expect(screen.getByLabelText("App lock")).not.toBeChecked();
  });

  it("stays on when authentication is refused", async () => {
    const { lockState } = await launchAndUnlock();
    lockState.authenticationResult = "refused";

    await pressLabel("App lock");

    expect(screen.getByLabelText("App lock")).toBeChecked();
  });

  it("shows the preview again once switched off", async () => {
    const { lockState } = await launchAndUnlock();

    await pressLabel("App lock");

    expect(lockState.isPreviewHidden).toBe(false);
  });
});

describe("while the lock is off", () => {
  it("never prompts", async () => {
    const { phone } = await launchTracker();

    await phone.resumeApp();

    expect(phone.services.appLock.state.promptCount).toBe(0);
  });

  it("switches on after authentication", async () => {
    const { tracker } = await createAccounts("emptyTracker");
    await launchSettings(tracker);

    await pressLabel("App lock");

    expect(screen.getByLabelText("App lock")).toBeChecked();
  });

  it.each([
    ["refused", "We couldn’t confirm it’s you, so nothing changed."],
    ["noPasscode", "Set a passcode on this phone first."],
  ])("stays off and says why when the result is %s", async (result, expectedMessage) => {
    const { tracker } = await createAccounts("emptyTracker");
    await launchSettings(tracker, createLockOptions(false, result));

    await pressLabel("App lock");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText("App lock")).not.toBeChecked();
  });
});
