import { screen } from "@testing-library/react-native";

import { launchSignedIn, openTab, pressButton } from "../../../../test/launchApp";

export async function openTrackerThread(couple) {
  const phone = await launchSignedIn(couple.tracker);
  await openTab(/^Partner/);
  await pressButton(/^Messages/);
  await screen.findByLabelText("Message");
  return { ...couple, phone };
}
