import { screen } from "@testing-library/react-native";

import { pressLabel } from "../../../../test/launchApp";
import { launchTracker } from "../../../../test/launchTracker";
import { START } from "../../../../test/testApi";
import { openTodayLog } from "./homeHelpers";

describe("prediction details", () => {
  it("give the likely range with the reason for an assumed length", async () => {
    await launchTracker({ dayLogs: { "2027-03-01": START } });

    await pressLabel(/^Next period in/);

    expect(screen.getByText(/between Mar 24 and Apr 3\. You haven’t logged/)).toBeOnTheScreen();
  });

  it("carry the disclaimer", async () => {
    await launchTracker({ dayLogs: { "2027-03-01": START } });

    await pressLabel(/^Next period in/);

    expect(screen.getByText(/not medical advice/)).toBeOnTheScreen();
  });

  it("acceptance check 3: move ovulation to day 13 after a positive test on day 12", async () => {
    await launchTracker({ dayLogs: { "2027-03-01": START }, now: "2027-03-12T12:00:00Z" });
    await openTodayLog();
    await pressLabel("Positive");
    await pressLabel("Back");

    await pressLabel(/^Next period in/);

    expect(screen.getByText("From your test")).toBeOnTheScreen();
    expect(screen.getByText("Mar 13")).toBeOnTheScreen();
  });

  it("omit ovulation and the fertile window when it is hidden", async () => {
    const cycleSettings = { isFertileWindowHidden: true };
    await launchTracker({ dayLogs: { "2027-03-01": START }, cycleSettings });

    await pressLabel(/^Next period in/);

    expect(screen.getByText("Assumed cycle")).toBeOnTheScreen();
    expect(screen.queryByText(/Ovulation|Fertile/)).toBeNull();
  });

  it("lead to the cycle settings", async () => {
    await launchTracker({ dayLogs: { "2027-03-01": START } });
    await pressLabel(/^Next period in/);

    await pressLabel("Prediction settings");

    expect(screen.getByText("Cycle and predictions")).toBeOnTheScreen();
  });
});

describe("pattern warnings", () => {
  function createPatternLogs(symptoms = { headache: "severe" }) {
    return {
      "2027-02-01": START,
      "2027-02-03": { symptoms },
      "2027-03-01": START,
      "2027-03-03": { symptoms },
    };
  }

  it("acceptance check 10: name the coming day 3 after two headaches on day 3", async () => {
    await launchTracker({ dayLogs: createPatternLogs() });

    expect(screen.getByText("Headache likely on Mar 31")).toBeOnTheScreen();
  });

  it("name the period day and no date while the period is late", async () => {
    await launchTracker({ dayLogs: createPatternLogs(), now: "2027-03-30T12:00:00Z" });

    expect(screen.getByText("Headache likely on period day 3")).toBeOnTheScreen();
  });

  it("lead to the Day Log of each record behind them", async () => {
    await launchTracker({ dayLogs: createPatternLogs() });

    await pressLabel(/^Headache likely/);
    await pressLabel("Wed, Feb 3, Cycle day 3, Severe");

    expect(screen.getByLabelText("Wed, Feb 3, change date")).toBeOnTheScreen();
  });

  it("show those after the first two on request", async () => {
    await launchTracker({
      dayLogs: createPatternLogs({ cramps: "severe", headache: "severe", acne: "severe" }),
    });
    expect(screen.queryByText(/^Acne likely/)).toBeNull();

    await pressLabel("Show 1 more pattern");

    expect(screen.getByText(/^Acne likely/)).toBeOnTheScreen();
  });
});
