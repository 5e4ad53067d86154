import { randomUUID } from "node:crypto";

import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { createTestPhone } from "../../../../test/createTestPhone";
import {
  launchApp,
  launchSignedIn,
  pressButton,
  pressControl,
  typeText,
} from "../../../../test/launchApp";
import { createAccounts } from "../../../../test/testApi";
import { openCodeScreen } from "./signInHelpers";

function launchWithIdentity(identity = {}) {
  return launchApp(
    createTestPhone({ fakeStates: { identity: { subject: randomUUID(), ...identity } } }),
  );
}

/** The provider list is the first request of a signed-out launch. */
function launchWithProvidersResponse(response) {
  const phone = createTestPhone();
  jest.spyOn(phone.services.http, "sendRequest").mockResolvedValueOnce(response);
  return launchApp(phone);
}

describe("the welcome screen", () => {
  it("opens in the first of the phone's languages that the app supports", async () => {
    await launchApp(createTestPhone({ languageTags: ["fr-FR", "ja-JP", "en-US"] }));

    expect(screen.getByText("メールで続ける")).toBeOnTheScreen();
  });

  it("switches to the selected language", async () => {
    await launchApp();

    await pressButton("Language: English");
    await pressControl("radio", "한국어");

    expect(await screen.findByText("이메일로 계속하기")).toBeOnTheScreen();
  });

  it.each(["Terms of use", "Privacy notice"])("opens %s", async (title) => {
    await launchApp();

    await pressControl("link", title);

    expect(await screen.findByRole("heading", { name: title })).toBeOnTheScreen();
  });

  it("says that unsynced changes are kept when the server ends the session", async () => {
    const { tracker } = await createAccounts("emptyTracker");
    const phone = await launchSignedIn(tracker);

    await tracker.api.signOut();
    await phone.setAppState("active");

    expect(await screen.findByText(/Changes that hadn’t synced are kept/)).toBeOnTheScreen();
  });

  it("allows email sign-in while the provider list is pending", async () => {
    await launchWithProvidersResponse(new Promise(() => undefined));

    await typeText("Sign-in code", await openCodeScreen());

    expect(await screen.findByText("What brings you here?")).toBeOnTheScreen();
  });
});

describe("provider sign-in", () => {
  it("has no button for a provider that is off on this platform", async () => {
    const body = {
      apple: { iosClientId: "ios-client", webClientId: null },
      google: { iosClientId: null, webClientId: "web-client" },
    };

    await launchWithProvidersResponse({ status: 200, body });

    expect(await screen.findByText(/Apple|Google/)).toHaveTextContent(
      Platform.select({ ios: "Continue with Apple", android: "Continue with Google" }),
    );
  });

  it("loads the providers when the connection returns", async () => {
    const phone = createTestPhone();
    phone.isOnline = false;
    await launchApp(phone);
    await screen.findByText("We couldn’t load the other ways to sign in.");

    await phone.restoreConnection();

    expect(await screen.findByText("Continue with Google")).toBeOnTheScreen();
  });

  it("starts signup for a new Google user", async () => {
    await launchWithIdentity();

    await pressButton("Continue with Google");

    expect(await screen.findByText("What brings you here?")).toBeOnTheScreen();
  });

  it("starts signup when the sign-in completes while the terms are open", async () => {
    const phone = await launchWithIdentity();
    const resumeRequests = phone.pauseRequests("POST /auth/oauth");
    fireEvent.press(await screen.findByText("Continue with Google"));
    await pressControl("link", "Terms of use");

    resumeRequests();

    expect(await screen.findByText("What brings you here?")).toBeOnTheScreen();
  });

  it("prefills the name that Apple sends", async () => {
    await launchWithIdentity({ firstName: "Mina" });

    await pressButton("Continue with Apple");

    expect(await screen.findByLabelText("First name")).toHaveDisplayValue("Mina");
  });

  it("shows no error when the user cancels", async () => {
    await launchWithIdentity({ outcome: "cancelled" });

    await pressButton("Continue with Apple");
    await screen.findByRole("button", { name: "Continue with Apple", busy: false });

    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("shows an error when the provider fails", async () => {
    await launchWithIdentity({ outcome: "failed" });

    await pressButton("Continue with Apple");

    expect(await screen.findByRole("alert")).toHaveTextContent(/That didn’t work/);
  });
});
