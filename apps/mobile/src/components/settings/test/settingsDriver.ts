import { screen } from "@testing-library/react-native";

import { launchSignedIn, pressLabel } from "../../../../test/launchApp";

export async function launchSettings(account, phoneOptions) {
  const phone = await launchSignedIn(account, phoneOptions);
  await pressLabel("Settings");
  await screen.findByText("Theme");
  return phone;
}
