import { screen, within } from "@testing-library/react-native";

import { launchSignedIn, pressLabel } from "../../../../test/launchApp";
import { launchTracker } from "../../../../test/launchTracker";
import { createAccounts, TODAY } from "../../../../test/testApi";
import { openTodayLog } from "../../home/test/homeHelpers";
import { launchDayLog } from "./dayLogHelpers";

/** Returns the titles of the sections whose tag reads `tagText`. */
function listSections(tagText) {
  return screen
    .queryAllByRole("heading", { name: new RegExp(tagText) })
    .map((heading) => within(heading).getAllByText(/./)[0].props.children);
}

it("shows no tag without a link", async () => {
  await launchDayLog();

  expect(screen.queryByText(/Only you|sees/)).toBeNull();
});

it("tags today's sections by the default switches", async () => {
  await launchDayLog({ scenario: "newCouple" });

  expect(listSections("Jun sees this")).toEqual([
    "Period",
    "Mood",
    "Symptoms",
    "Sleep",
    "Cravings",
  ]);
  expect(listSections("Only you")).toEqual(["Exercise", "Ovulation test", "Gynecology", "Notes"]);
});

it("says that a day before the link affects only the phase", async () => {
  await launchDayLog({ scenario: "newCouple" });

  await pressLabel("Tuesday, March 23");

  expect(screen.getByText(/^Jun sees/)).toHaveTextContent("Jun sees your phase");
});

it("says that past symptoms since the link reach the partner as patterns", async () => {
  const { phone } = await launchDayLog({ scenario: "newCouple" });

  phone.now = "2027-03-25T12:00:00Z";
  await phone.resumeApp();

  expect(listSections("Jun sees patterns")).toEqual(["Symptoms"]);
});

it("shares nothing after the trial has expired", async () => {
  await launchDayLog({ scenario: "expiredCouple" });

  expect(listSections("Only you")).toHaveLength(9);
});

it("shares nothing on a hidden day", async () => {
  const { tracker } = await createAccounts("newCouple");
  await tracker.api.putSharing({ hideDate: TODAY, timeZone: "UTC" });
  await launchSignedIn(tracker);

  await openTodayLog();

  expect(listSections("Hidden today")).toEqual(["Period"]);
  expect(listSections("Only you")).toHaveLength(8);
});

it("does not promise privacy before the server confirms a hide", async () => {
  const deviceSettings = { hasSeenHideNotice: true };
  const { phone } = await launchTracker({ scenario: "newCouple", deviceSettings });
  phone.isOnline = false;

  await pressLabel(/^Hide today/);
  await openTodayLog();

  expect(listSections("Not hidden yet")).toContain("Mood");
});
