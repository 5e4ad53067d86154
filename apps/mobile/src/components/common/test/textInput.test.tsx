import { screen } from "@testing-library/react-native";
import { useColorScheme } from "react-native";

import { launchApp, pressButton, typeText } from "../../../../test/launchApp";
import { App } from "../../../App";

async function launchWithTypedText(text) {
  useColorScheme.mockReturnValue("light");
  const phone = await launchApp();
  await pressButton("Continue with email");
  await typeText("Email address", text);
  return phone;
}

function getNativeTextProp() {
  const { value, defaultValue } = screen.getByLabelText("Email address").props;
  return value ?? defaultValue;
}

it("does not write typed text back to the native input", async () => {
  await launchWithTypedText("みな");

  expect(getNativeTextProp()).toBeUndefined();
});

it("keeps typed text when the system switches to dark mode", async () => {
  const phone = await launchWithTypedText("mina");

  useColorScheme.mockReturnValue("dark");
  await screen.rerenderAsync(<App services={phone.services} />);

  expect(getNativeTextProp()).toBe("mina");
});
