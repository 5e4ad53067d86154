import { screen, waitFor } from "@testing-library/react-native";

import { launchSignedIn, pressLabel } from "../../../../test/launchApp";

export const WELCOME_TEXT = "Continue with email";

export async function launchSettings(account, phoneOptions) {
  const phone = await launchSignedIn(account, phoneOptions);
  await pressLabel("Settings");
  await screen.findByText("Theme");
  return phone;
}

export function waitForClearedPhone(phone, account) {
  return waitFor(() => {
    expect(phone.token).toBeNull();
    expect(JSON.stringify([...phone.storedValues])).not.toContain(account.user.id);
  });
}
