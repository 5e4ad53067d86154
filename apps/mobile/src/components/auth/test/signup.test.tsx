import { screen, waitFor } from "@testing-library/react-native";

import { createTestPhone } from "../../../../test/createTestPhone";
import {
  launchApp,
  pressButton,
  pressControl,
  restartApp,
  typeText,
} from "../../../../test/launchApp";
import { devClient } from "../../../../test/testApi";
import { createEmail, openAccountForm, openCodeScreen, submitTrackerForm } from "./signInHelpers";

describe("the account form", () => {
  it("preselects no role", async () => {
    await launchApp();

    await openAccountForm();

    expect(screen.getAllByRole("radio", { checked: false })).toHaveLength(2);
  });

  it.each([
    ["a tracker without consent", "I track my cycle", "Mina"],
    ["a blank name", "I support my partner", "  "],
  ])("disables Continue for %s", async (_title, roleTitle, name) => {
    await launchApp();
    await openAccountForm();

    await pressControl("radio", roleTitle);
    await typeText("First name", name);

    expect(screen.getByLabelText("Continue")).toBeDisabled();
  });

  it("creates a tracker with a 7-day trial", async () => {
    const email = createEmail();
    await launchApp();
    await openAccountForm(email);

    await submitTrackerForm();
    await screen.findByText("When did your last period start?");

    expect((await devClient.signIn(email)).user).toMatchObject({
      role: "tracker",
      displayName: "Mina",
      trialEndsAt: expect.stringMatching(/^2027-03-31/),
    });
  });

  it("keeps the session of a signup that was retried after a storage failure", async () => {
    const phone = await launchApp();
    await pressButton("Language: English");
    await pressControl("radio", "English");
    await openAccountForm();
    phone.isStorageFull = true;
    await submitTrackerForm();
    await screen.findByRole("alert");
    phone.isStorageFull = false;

    await pressButton("Try again");
    await screen.findByText("When did your last period start?");
    await restartApp(phone);

    expect(screen.getByText("When did your last period start?")).toBeOnTheScreen();
  });

  it("takes a partner to their tabs without consent or onboarding", async () => {
    await launchApp();
    await openAccountForm();

    await pressControl("radio", "I support my partner");
    await typeText("First name", "Jun");
    await pressButton("Continue");

    expect(await screen.findByRole("tab", { name: "Guide" })).toBeOnTheScreen();
  });

  it("returns to the welcome screen on Android's back button", async () => {
    const phone = await launchApp();
    await openAccountForm();

    await phone.pressBackButton();

    expect(await screen.findByText("Continue with email")).toBeOnTheScreen();
  });
});

describe("a returning tracker on a new phone", () => {
  async function signInOnNewPhone() {
    const email = createEmail();
    await launchApp();
    await openAccountForm(email);
    await submitTrackerForm();
    await screen.findByText("When did your last period start?");
    await screen.unmountAsync();

    const fakeStates = { notifications: { permission: "requestable" } };
    const phone = await launchApp(createTestPhone({ fakeStates }));
    await typeText("Sign-in code", await openCodeScreen(email));
    return phone;
  }

  it("skips the account form and onboarding", async () => {
    await signInOnNewPhone();

    expect(await screen.findByRole("tab", { name: "Calendar" })).toBeOnTheScreen();
  });

  it("is asked for the notification permission", async () => {
    const { services } = await signInOnNewPhone();

    await waitFor(() => expect(services.notifications.state.permission).toBe("granted"));
  });
});
