import { randomUUID } from "node:crypto";

import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { MAX_ANNIVERSARY_COUNT } from "@twotide/domain";

import { pressLabel, typeText } from "../../../../test/launchApp";
import {
  fireGesture,
  getDay,
  getDayState,
  launchOnTab,
  pressDay,
} from "../../calendar/test/calendarHelpers";

const TRIP = { id: randomUUID(), month: 3, day: 27, title: "Trip" };
const TRIP_LABEL = "Trip, Every year, Mar 27";

function createAnniversaries(length) {
  return Array.from({ length }, (_, index) => ({
    id: randomUUID(),
    month: 6,
    day: (index % 30) + 1,
    title: `Event ${index + 1}`,
  }));
}

async function saveWithName(name) {
  await typeText("Name", name);
  await pressLabel("Save");
}

function waitForServerAnniversaries(tracker, expectedAnniversaries) {
  return waitFor(async () => {
    expect((await tracker.api.getAnniversaries()).anniversaries).toMatchObject(
      expectedAnniversaries,
    );
  });
}

describe("adding", () => {
  it("adds an anniversary on a long-pressed day", async () => {
    await launchOnTab("Calendar");

    await fireGesture("longPress-2027-03-10");
    await saveWithName("First date");

    expect(getDayState("March 10")).toBe("Anniversary, First date");
  });

  it("reports a failed storage write instead of success", async () => {
    const { phone } = await launchOnTab("Calendar");
    phone.isStorageFull = true;

    await fireGesture("longPress-2027-03-10");
    await saveWithName("First date");

    expect(await screen.findByText("This phone couldn’t save")).toBeOnTheScreen();
  });

  it("adds an anniversary through a day's accessibility action", async () => {
    await launchOnTab("Calendar");

    await fireEventAsync(getDay("March 10"), "accessibilityAction", {
      nativeEvent: { actionName: "addAnniversary" },
    });
    await saveWithName("First date");

    expect(getDayState("March 10")).toBe("Anniversary, First date");
  });

  it("adds an anniversary on a tapped future day", async () => {
    await launchOnTab("Calendar");

    await pressDay("March 30");
    await pressLabel("Add an anniversary");
    await saveWithName("Birthday");

    expect(getDayState("March 30")).toBe("Anniversary, Birthday");
  });

  it("adds an anniversary on a date chosen in the form", async () => {
    await launchOnTab("Calendar");

    await pressLabel(/^Add an anniversary/);
    await pressLabel("March 24, Every year");
    await pressDay("March 2");
    await saveWithName("Wedding");

    expect(getDayState("March 2")).toBe("Anniversary, Wedding");
  });

  it("sends an anniversary added offline after reconnecting", async () => {
    const { phone, tracker } = await launchOnTab("Calendar");
    phone.isOnline = false;
    await fireGesture("longPress-2027-03-10");
    await saveWithName("First date");

    await phone.restoreConnection();

    await waitForServerAnniversaries(tracker, [{ month: 3, day: 10, title: "First date" }]);
  });

  it("refuses a blank name", async () => {
    await launchOnTab("Calendar");

    await fireGesture("longPress-2027-03-10");
    await saveWithName("  ");

    expect(screen.getByText("Give this anniversary a name.")).toBeOnTheScreen();
  });

  it("states the limit before anything is typed", async () => {
    await launchOnTab("Calendar", { anniversaries: createAnniversaries(MAX_ANNIVERSARY_COUNT) });

    await pressLabel(/^Add an anniversary/);

    expect(screen.getByText(/up to 200 anniversaries/)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Name")).toBeNull();
  });
});

describe("listing", () => {
  it("names an anniversary of the visible month that has already passed", async () => {
    const anniversaries = [{ ...TRIP, day: 10 }, ...createAnniversaries(3)];

    await launchOnTab("Calendar", { anniversaries });

    expect(screen.getByLabelText("Trip, Every year, Mar 10")).toBeOnTheScreen();
  });

  it("starts the list at the visible month", async () => {
    const anniversaries = [{ ...TRIP, month: 2 }, ...createAnniversaries(3)];
    await launchOnTab("Calendar", { anniversaries });

    await pressLabel("Previous month");

    expect(screen.getByLabelText("Trip, Every year, Feb 27")).toBeOnTheScreen();
  });

  it("repeats an anniversary in the next year", async () => {
    await launchOnTab("Calendar", { anniversaries: [TRIP] });

    await pressLabel("March 2027, choose a month");
    await pressLabel("Next year");
    await pressLabel("March 2028");

    expect(getDayState("March 27")).toBe("Anniversary, Trip");
  });
});

describe("editing", () => {
  it("renames an anniversary that only the full list shows", async () => {
    await launchOnTab("Calendar", { anniversaries: createAnniversaries(5) });

    await pressLabel("All anniversaries, 5");
    await pressLabel(/^Event 5/);
    await saveWithName("Concert");
    await pressLabel("All anniversaries, 5");

    expect(screen.getByLabelText("Concert, Every year, Jun 5")).toBeOnTheScreen();
  });

  it("keeps February 29 when it is renamed in a common year", async () => {
    const { tracker } = await launchOnTab("Calendar", {
      anniversaries: [{ ...TRIP, month: 2, day: 29 }],
      now: "2027-02-10T12:00:00.000Z",
    });

    await pressLabel("Trip, Every year, Feb 28");
    await saveWithName("Leap trip");

    await waitForServerAnniversaries(tracker, [{ month: 2, day: 29, title: "Leap trip" }]);
  });

  it("deletes an anniversary offline", async () => {
    const { phone } = await launchOnTab("Calendar", { anniversaries: [TRIP] });
    phone.isOnline = false;

    await pressLabel(TRIP_LABEL);
    await pressLabel("Delete anniversary");

    expect(getDayState("March 27")).toBe("");
  });

  it("restores a deleted anniversary with Undo", async () => {
    await launchOnTab("Calendar", { anniversaries: [TRIP] });
    await pressLabel(TRIP_LABEL);
    await pressLabel("Delete anniversary");

    await pressLabel("Undo");

    expect(getDayState("March 27")).toBe("Anniversary, Trip");
  });

  it("keeps typed text when the back button's question is declined", async () => {
    const { phone } = await launchOnTab("Calendar", { anniversaries: [TRIP] });
    await pressLabel(TRIP_LABEL);
    await typeText("Name", "Trip to Jeju");

    await phone.pressBackButton();
    await pressLabel("Keep editing");
    await pressLabel("Save");

    expect(getDayState("March 27")).toBe("Anniversary, Trip to Jeju");
  });

  it("drops typed text after Discard", async () => {
    await launchOnTab("Calendar", { anniversaries: [TRIP] });
    await pressLabel(TRIP_LABEL);
    await typeText("Name", "Trip to Jeju");

    await pressLabel("Cancel");
    await pressLabel("Discard");

    expect(getDayState("March 27")).toBe("Anniversary, Trip");
  });
});
