import { screen } from "@testing-library/react-native";
import { ApiError } from "@twotide/contracts";

import { createTestPhone } from "../../../../test/createTestPhone";
import { launchApp, pressLabel, restartApp } from "../../../../test/launchApp";
import { createAccounts, TODAY } from "../../../../test/testApi";
import { createDeviceStore } from "../../../session/deviceStore";
import { launchTracker, openTodayLog, START } from "./trackerDriver";

describe("the ring", () => {
  it.each([
    [
      "an assumed period day",
      "2027-03-22",
      "Likely on your period Day 3, Next in 26 days · Apr 19",
    ],
    ["a countdown", "2027-03-01", "Next period in 5 days, Around Mon, Mar 29"],
    ["the expected day", "2027-02-24", "Period expected Today, Give or take a few days"],
    ["a short delay", "2027-02-21", "Later than expected by 3 days, Still in your likely range"],
    ["a long delay", "2027-02-18", "Later than expected by 6 days, Past your likely range"],
    ["a stale cycle", "2026-09-26", "Last logged period 179 days ago, No estimate for now"],
  ])("describes %s", async (_description, startDate, expectedLabel) => {
    await launchTracker({ [startDate]: START });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it("acceptance check 2: averages starts 30 and 26 days apart to 28", async () => {
    await launchTracker({ "2027-01-01": START, "2027-01-31": START, "2027-02-26": START });

    expect(screen.getByText("28-day average")).toBeOnTheScreen();
  });

  it("predicts from one completed cycle", async () => {
    const phoneOptions = { now: "2026-05-12T12:00:00Z" };

    await launchTracker({ "2026-04-12": START, "2026-05-12": START }, phoneOptions);

    expect(screen.getByText("Next in 30 days · Jun 11")).toBeOnTheScreen();
  });

  it("calls the length assumed before a full cycle", async () => {
    await launchTracker({ "2027-03-01": START }, { cycleSettings: { typicalCycleLength: 31 } });

    expect(screen.getByText("31 days assumed")).toBeOnTheScreen();
  });

  it("asks about an unlogged period instead of naming a phase for a stale cycle", async () => {
    await launchTracker({ "2026-02-01": START }, { now: "2026-07-30T12:00:00Z" });

    expect(screen.getByText("Did a period go unlogged?")).toBeOnTheScreen();
    expect(screen.queryByText(/Luteal/)).toBeNull();
  });

  it("gives no countdown while predictions are paused", async () => {
    const cycleSettings = { pauseRanges: [{ startDate: "2027-03-10", endDate: null }] };

    await launchTracker({ "2027-03-01": START }, { cycleSettings });

    expect(screen.getByLabelText(/^Predictions are on pause/)).toBeOnTheScreen();
  });
});

it.each([
  ["Add a past period", "Edit period days"],
  ["Bring your history", "Import"],
])("leads from the empty state's %s to %s", async (rowTitle, screenTitle) => {
  await launchTracker();

  await pressLabel(new RegExp(`^${rowTitle}`));

  expect(screen.getByRole("heading", { name: screenTitle })).toBeOnTheScreen();
});

describe("without a network", () => {
  it("opens to the stored prediction", async () => {
    const { phone } = await launchTracker({ "2027-03-01": START });
    phone.isOnline = false;

    await restartApp(phone);

    expect(await screen.findByText("Offline")).toBeOnTheScreen();
    expect(screen.getByText("Around Mon, Mar 29")).toBeOnTheScreen();
  });

  it("says so in the date line for a linked tracker", async () => {
    const { phone } = await launchTracker({}, { scenario: "newCouple" });
    phone.isOnline = false;

    await restartApp(phone);

    expect(await screen.findByText("Wed, Mar 24 · Offline")).toBeOnTheScreen();
  });

  it("does not present an unfinished first pull as an empty history", async () => {
    const { tracker } = await createAccounts("emptyTracker");
    const phone = createTestPhone();
    const { http, storage } = phone.services;
    const { sendRequest } = http;
    http.sendRequest = (request, token) =>
      request.path.startsWith("/daylogs")
        ? Promise.reject(new ApiError(null))
        : sendRequest(request, token);
    phone.token = tracker.token;
    await createDeviceStore(storage).updateSettings({ userId: tracker.user.id });

    await launchApp(phone);

    expect(await screen.findByText("Waiting for a connection")).toBeOnTheScreen();
    expect(screen.queryByText("Add a past period")).toBeNull();
  });
});

describe("prediction details", () => {
  it("give the likely range with the reason for an assumed length", async () => {
    await launchTracker({ "2027-03-01": START });

    await pressLabel(/^Next period in/);

    expect(screen.getByText(/between Mar 24 and Apr 3\. You haven’t logged/)).toBeOnTheScreen();
  });

  it("carry the disclaimer", async () => {
    await launchTracker({ "2027-03-01": START });

    await pressLabel(/^Next period in/);

    expect(screen.getByText(/not medical advice/)).toBeOnTheScreen();
  });

  it("acceptance check 3: move ovulation to day 13 after a positive test on day 12", async () => {
    await launchTracker({ "2027-03-01": START }, { now: "2027-03-12T12:00:00Z" });
    await openTodayLog();
    await pressLabel("Positive");
    await pressLabel("Back");

    await pressLabel(/^Next period in/);

    expect(screen.getByText("From your test")).toBeOnTheScreen();
    expect(screen.getByText("Mar 13")).toBeOnTheScreen();
  });

  it("omit ovulation and the fertile window when it is hidden", async () => {
    const cycleSettings = { isFertileWindowHidden: true };
    await launchTracker({ "2027-03-01": START }, { cycleSettings });

    await pressLabel(/^Next period in/);

    expect(screen.getByText("Assumed cycle")).toBeOnTheScreen();
    expect(screen.queryByText(/Ovulation|Fertile/)).toBeNull();
  });

  it("lead to the cycle settings", async () => {
    await launchTracker({ "2027-03-01": START });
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
    await launchTracker(createPatternLogs());

    expect(screen.getByText("Headache likely on Mar 31")).toBeOnTheScreen();
  });

  it("name the period day and no date while the period is late", async () => {
    await launchTracker(createPatternLogs(), { now: "2027-03-30T12:00:00Z" });

    expect(screen.getByText("Headache likely on period day 3")).toBeOnTheScreen();
  });

  it("lead to the Day Log of each record behind them", async () => {
    await launchTracker(createPatternLogs());

    await pressLabel(/^Headache likely/);
    await pressLabel("Wed, Feb 3, Cycle day 3, Severe");

    expect(screen.getByLabelText("Wed, Feb 3, change date")).toBeOnTheScreen();
  });

  it("show those after the first two on request", async () => {
    await launchTracker(
      createPatternLogs({ cramps: "severe", headache: "severe", acne: "severe" }),
    );
    expect(screen.queryByText(/^Acne likely/)).toBeNull();

    await pressLabel("Show 1 more pattern");

    expect(screen.getByText(/^Acne likely/)).toBeOnTheScreen();
  });
});

it("summarizes notes and gynecology records without their content", async () => {
  await launchTracker({ [TODAY]: { sleepHours: 6.5, gyn: { cystitis: true }, notes: "Private" } });

  expect(screen.getByText("Slept 6.5 h · Gynecology · Notes")).toBeOnTheScreen();
});
