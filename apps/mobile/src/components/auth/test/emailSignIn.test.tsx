import { screen } from "@testing-library/react-native";
import { ApiError, EMAIL_CODE_MAX_ATTEMPTS } from "@twotide/contracts";

import { launchApp, pressButton, typeText } from "../../../../test/launchApp";
import { devClient, TODAY } from "../../../../test/testApi";
import { createEmail, openCodeScreen, submitEmail } from "./signInHelpers";

async function enterWrongCode(code, attemptCount = 1) {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex++) {
    await typeText("Sign-in code", "");
    await typeText("Sign-in code", code === "000000" ? "111111" : "000000");
    await screen.findByRole("alert");
  }
}

describe("the email screen", () => {
  it("shows an error for an incomplete address", async () => {
    await launchApp();

    await submitEmail("mina@example");

    expect(screen.getByText("Enter an address like name@example.com.")).toBeOnTheScreen();
  });

  it("ignores case, surrounding spaces and character width", async () => {
    const email = createEmail();
    await launchApp();

    await submitEmail(` ${email.toUpperCase().replace("@", "＠")} `);

    expect(await screen.findByText(email)).toBeOnTheScreen();
  });

  it("sends the code on retry after a network error", async () => {
    const phone = await launchApp();
    await screen.findByText("Continue with Google");
    phone.isOnline = false;
    await submitEmail(createEmail());
    phone.isOnline = true;

    await pressButton("Try again");

    expect(await screen.findByText("Check your email")).toBeOnTheScreen();
  });

  it("returns to the code that was just sent during the resend cooldown", async () => {
    await launchApp();
    const code = await openCodeScreen();
    await pressButton("Back");

    await pressButton("Send code");
    await typeText("Sign-in code", code);

    expect(await screen.findByText("What brings you here?")).toBeOnTheScreen();
  });
});

describe("the code screen", () => {
  it("refuses a wrong code", async () => {
    await launchApp();

    await enterWrongCode(await openCodeScreen());

    expect(screen.getByText("Code invalid or expired")).toBeOnTheScreen();
  });

  it("refuses a code after 10 minutes", async () => {
    await launchApp();
    const code = await openCodeScreen();
    await devClient.setClock(`${TODAY}T12:12:00.000Z`);

    await typeText("Sign-in code", code);

    expect(await screen.findByText("Code invalid or expired")).toBeOnTheScreen();
  });

  it("shows a spinner while the server has not answered", async () => {
    const phone = await launchApp();
    const code = await openCodeScreen();
    phone.pauseRequests("POST /auth/email/verify");

    await typeText("Sign-in code", code);

    expect(screen.getByLabelText("Checking your code")).toBeBusy();
  });

  it("verifies the same code on retry after a timeout", async () => {
    const phone = await launchApp();
    const code = await openCodeScreen();
    jest.spyOn(phone.services.http, "sendRequest").mockRejectedValueOnce(new ApiError(null));
    await typeText("Sign-in code", code);

    await pressButton("Try again");

    expect(await screen.findByText("What brings you here?")).toBeOnTheScreen();
  });

  it("disables resending for the rest of the cooldown", async () => {
    const phone = await launchApp();
    await openCodeScreen();

    phone.now = `${TODAY}T12:00:20.000Z`;

    expect(await screen.findByLabelText("New code in 10 s")).toBeDisabled();
  });

  it("asks for a new code after the last allowed attempt", async () => {
    await launchApp();

    await enterWrongCode(await openCodeScreen(), EMAIL_CODE_MAX_ATTEMPTS);

    expect(screen.getByText("Too many tries for this code. Send a new one.")).toBeOnTheScreen();
  });

  it("accepts a code that was resent after the cooldown", async () => {
    const email = createEmail();
    const phone = await launchApp();
    await enterWrongCode(await openCodeScreen(email), EMAIL_CODE_MAX_ATTEMPTS);
    phone.now = `${TODAY}T12:05:00.000Z`;
    await devClient.setClock(phone.now);

    await pressButton("Send a new code");
    await screen.findByText(/A new code is on its way/);
    await typeText("Sign-in code", await devClient.getEmailCode(email));

    expect(await screen.findByText("What brings you here?")).toBeOnTheScreen();
  });

  it("names the waiting time after 10 failures in a day", async () => {
    await launchApp();

    await enterWrongCode(await openCodeScreen(), 11);

    expect(screen.getByText("Too many tries. Try again in 24 hours.")).toBeOnTheScreen();
  });
});
