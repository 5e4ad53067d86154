import { act, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { launchApp, pressButton, pressLabel } from "../../../../test/launchApp";
import { launchTracker } from "../../../../test/launchTracker";

async function openLanguageSheet() {
  const phone = await launchApp();
  await pressButton("Language: English");
  await screen.findByText("Español");
  return phone;
}

function dragHandle(translationY) {
  return act(async () => fireGestureHandler(getByGestureTestId("sheetDrag"), [{ translationY }]));
}

it("hides the screen behind it from screen readers", async () => {
  await openLanguageSheet();

  expect(screen.queryByText("Continue with email")).not.toBeOnTheScreen();
});

it.each([
  ["a press on the scrim", () => pressButton("Close")],
  ["Android's back button", (phone) => phone.pressBackButton()],
  ["a long downward drag", () => dragHandle(120)],
])("closes on %s", async (_title, closeSheet) => {
  const phone = await openLanguageSheet();

  await closeSheet(phone);

  expect(screen.queryByText("Español")).not.toBeOnTheScreen();
});

it("stays open after a short drag", async () => {
  await openLanguageSheet();

  await dragHandle(30);

  expect(screen.getByText("Español")).toBeOnTheScreen();
});

it("dismisses an earlier toast, which would cover its content", async () => {
  await launchTracker();
  await pressLabel("Start");
  await screen.findByText("Period start logged");

  await pressLabel(/^Period Day 1,/);

  expect(screen.queryByText("Period start logged", { includeHiddenElements: true })).toBeNull();
});
