import { screen } from "@testing-library/react-native";

import { launchSignedIn, openTab } from "../../../test/launchApp";
import { createAccounts } from "../../../test/testApi";

function getTabLabels() {
  return screen.getAllByRole("tab").map((tab) => tab.props.accessibilityLabel);
}

it("gives a tracker the five tracker tabs", async () => {
  const { tracker } = await createAccounts("emptyTracker");

  await launchSignedIn(tracker);

  expect(getTabLabels()).toEqual(["Today", "Calendar", "Archive", "Report", "Partner"]);
});

it("gives an unlinked partner the four partner tabs", async () => {
  const { partner } = await createAccounts("unlinkedPartner");

  await launchSignedIn(partner);

  expect(getTabLabels()).toEqual(["Today", "Guide", "Notes", "Messages"]);
});

it("marks the open tab as selected", async () => {
  const { tracker } = await createAccounts("emptyTracker");
  await launchSignedIn(tracker);

  await openTab("Archive");

  expect(screen.getByRole("tab", { selected: true })).toHaveAccessibleName("Archive");
});
