import { screen } from "@testing-library/react-native";
import { MAX_CRAVING_COUNT } from "@twotide/domain";

import { pressLabel, typeText } from "../../../../test/launchApp";
import { launchTracker } from "../../../../test/launchTracker";
import { TODAY } from "../../../../test/testApi";
import { waitForServerLogs } from "../../home/test/homeHelpers";
import { launchDayLog, pressLabels } from "./dayLogHelpers";

it("logs a mood and a symptom in 3 taps from Home, which then summarizes them", async () => {
  await launchTracker();

  await pressLabels([/^How do you feel today/, "Drained", "Cramps"]);

  await pressLabel("Back");
  expect(screen.getByText("Drained")).toBeOnTheScreen();
  expect(screen.getByLabelText("Cramps, moderate")).toBeOnTheScreen();
});

describe("every field", () => {
  const FULL_LOG = {
    periodFlag: "start",
    flow: "heavy",
    mood: "anxious",
    symptoms: { nausea: "severe" },
    sleepHours: 7.5,
    sleepQuality: 2,
    cravings: ["salty"],
    exercised: true,
    exerciseType: "custom",
    exerciseCustom: "Climbing",
    ovulationTest: "negative",
    gyn: { itching: true, sawDoctor: true, notes: "Ask about iron" },
    notes: "Long day",
  };

  it("can be logged", async () => {
    const { tracker } = await launchDayLog();

    await pressLabels(["Start", "Heavy", "Anxious", "Nausea", "Severe"]);
    await pressLabels(["Increase hours of sleep", "Increase hours of sleep", "Poor"]);
    await pressLabels(["Salty", "Other", "Negative", "Itching", "Saw a doctor"]);
    await typeText("What did you do?", "Climbing");
    await typeText("Gynecology notes", "Ask about iron");
    await typeText("Your notes", "Long day");
    await pressLabel("Back");

    await waitForServerLogs(tracker, [FULL_LOG]);
  });

  it("can be cleared", async () => {
    const { tracker } = await launchDayLog({ dayLogs: { [TODAY]: FULL_LOG } });

    await pressLabels(["Heavy", "No period", "Anxious", "Nausea, severe", "None", "Clear sleep"]);
    await pressLabels(["Salty", "Exercised", "No test", "Itching", "Saw a doctor"]);
    await typeText("Gynecology notes", "");
    await typeText("Your notes", "");
    await pressLabel("Back");

    await waitForServerLogs(tracker, []);
  });
});

it("saves a positive ovulation test as the first record, and predicts nothing", async () => {
  const { tracker } = await launchDayLog();

  await pressLabels(["Positive", "Back"]);

  expect(screen.getByText("Tap Start on your first day")).toBeOnTheScreen();
  await waitForServerLogs(tracker, [{ ovulationTest: "positive" }]);
});

describe("cravings", () => {
  it("offer one that was typed recently", async () => {
    await launchDayLog({ dayLogs: { "2027-03-10": { cravings: ["Tteokbokki"] } } });

    expect(screen.getByLabelText("Tteokbokki")).not.toBeChecked();
  });

  it("select the suggestion whose name is typed", async () => {
    await launchDayLog();
    await pressLabel("Add a craving");

    await typeText("What are you craving?", " CHOCOLATE ");
    await pressLabel("Done");

    expect(screen.getByLabelText("Chocolate")).toBeChecked();
  });

  it("keep the typed text when a chip is tapped", async () => {
    const { tracker } = await launchDayLog();
    await pressLabel("Add a craving");
    await typeText("What are you craving?", "P");
    await typeText("What are you craving?", "Pickles");

    await pressLabels(["Salty", "Back"]);

    await waitForServerLogs(tracker, [{ cravings: ["Pickles", "salty"] }]);
  });

  it("refuse one more than the limit", async () => {
    const cravings = Array.from({ length: MAX_CRAVING_COUNT }, (_, index) => `Snack ${index}`);
    await launchDayLog({ dayLogs: { [TODAY]: { cravings } } });

    await pressLabel("Salty");

    expect(screen.getByText(/up to 20 cravings/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Salty")).not.toBeChecked();
  });
});

describe("the date", () => {
  it("changes through the picker", async () => {
    await launchDayLog({ dayLogs: { "2027-03-02": { notes: "Heat pad helped" } } });

    await pressLabels(["Wed, Mar 24, change date", "Tuesday, March 2"]);

    expect(screen.getByLabelText("Your notes")).toHaveDisplayValue("Heat pad helped");
  });

  it("stays on the open day after midnight, and offers the new one", async () => {
    const { phone } = await launchDayLog();

    phone.now = "2027-03-25T00:01:00Z";
    await phone.resumeApp();

    expect(screen.getByLabelText("Wednesday, March 24")).toBeSelected();
    expect(screen.getByLabelText("Thursday, March 25, Today")).toBeEnabled();
  });

  it("cannot be in the future", async () => {
    await launchDayLog();

    expect(screen.getByLabelText("Thursday, March 25")).toBeDisabled();
  });
});

describe("the intimate-day mark", () => {
  it("is absent by default", async () => {
    await launchDayLog();

    expect(screen.queryByLabelText("Intimate day")).toBeNull();
  });

  it("is stored without a request that writes", async () => {
    const { phone } = await launchDayLog({ deviceSettings: { areHeartsShown: true } });
    phone.requests = [];

    await pressLabel("Intimate day");
    await phone.setAppState("background");

    expect(screen.getByLabelText("Intimate day")).toBeChecked();
    expect(phone.requests.filter(({ method }) => method !== "GET")).toEqual([]);
  });
});
