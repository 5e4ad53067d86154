import { screen } from "@testing-library/react-native";
import { setBackgroundColorAsync } from "expo-system-ui";
import { StatusBar } from "react-native";

import { createTestPhone } from "../../../test/createTestPhone";
import { launchApp } from "../../../test/launchApp";
import { createDeviceStore } from "../../session/deviceStore";
import themes from "../themes.json";

jest.mock("expo-system-ui", () => ({ setBackgroundColorAsync: jest.fn(async () => undefined) }));

async function launchWithSettings(deviceSettings) {
  const phone = createTestPhone();
  await createDeviceStore(phone.services.storage).updateSettings(deviceSettings);
  setBackgroundColorAsync.mockClear();
  await launchApp(phone);
}

it("applies no other theme before the stored one", async () => {
  await launchWithSettings({ theme: "mint", colorMode: "dark" });

  expect(setBackgroundColorAsync.mock.calls).toEqual([[themes.mint.dark.background]]);
});

it.each([
  ["light", "dark-content"],
  ["dark", "light-content"],
])("gives the %s mode a %s status bar", async (colorMode, expectedBarStyle) => {
  await launchWithSettings({ colorMode });

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(expectedBarStyle);
});
