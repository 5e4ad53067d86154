import { randomUUID } from "node:crypto";

import { screen } from "@testing-library/react-native";

import { pressButton, pressControl, typeText } from "../../../../test/launchApp";
import { devClient } from "../../../../test/testApi";

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export async function submitEmail(text) {
  await pressButton("Continue with email");
  await typeText("Email address", text);
  await pressButton("Send code");
}

/** Returns the code that the server sent to `email`. */
export async function openCodeScreen(email = createEmail()) {
  await submitEmail(email);
  await screen.findByText("Check your email");
  return devClient.getEmailCode(email);
}

export async function openAccountForm(email = createEmail()) {
  await typeText("Sign-in code", await openCodeScreen(email));
  await screen.findByText("What brings you here?");
}

export async function submitTrackerForm() {
  await pressControl("radio", "I track my cycle");
  await typeText("First name", "Mina");
  await pressControl("checkbox", /may store my health records/);
  await pressButton("Continue");
}
