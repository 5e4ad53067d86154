import { fireEventAsync, screen } from "@testing-library/react-native";

import { pressLabel, restartApp } from "../../../../test/launchApp";
import { launchBeforeFirstPull } from "../../../../test/launchBeforeFirstPull";
import { launchTracker } from "../../../../test/launchTracker";
import { createAccounts, ONGOING, START, TODAY } from "../../../../test/testApi";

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
    await launchTracker({ dayLogs: { [startDate]: START } });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it("acceptance check 2: averages starts 30 and 26 days apart to 28", async () => {
    await launchTracker({
      dayLogs: { "2027-01-01": START, "2027-01-31": START, "2027-02-26": START },
    });

    expect(screen.getByText("28-day average")).toBeOnTheScreen();
  });

  it("predicts from one completed cycle", async () => {
    const phoneOptions = { now: "2026-05-12T12:00:00Z" };

    await launchTracker({ dayLogs: { "2026-04-12": START, "2026-05-12": START }, ...phoneOptions });

    expect(screen.getByText("Next in 30 days · Jun 11")).toBeOnTheScreen();
  });

  it("averages only 15 and 60 of the lengths 14, 15, 60 and 61", async () => {
    const startDates = ["2026-10-02", "2026-10-16", "2026-10-31", "2026-12-30", "2027-03-01"];
    await launchTracker({ dayLogs: Object.fromEntries(startDates.map((date) => [date, START])) });

    await pressLabel(/^Next period in 15 days/);

    expect(screen.getByText(/going by your last 2 cycles/)).toBeOnTheScreen();
  });

  it("gives no countdown once a period lasts into the next predicted one", async () => {
    await launchTracker({
      cycleSettings: { typicalCycleLength: 15 },
      dayLogs: {
        "2027-03-09": START,
        "2027-03-18": ONGOING,
        "2027-03-21": ONGOING,
        [TODAY]: ONGOING,
      },
    });

    expect(screen.getByLabelText("Period Day 16, No estimate for now")).toBeOnTheScreen();
  });

  it("calls the length assumed before a full cycle", async () => {
    await launchTracker({
      dayLogs: { "2027-03-01": START },
      cycleSettings: { typicalCycleLength: 31 },
    });

    expect(screen.getByText("31 days assumed")).toBeOnTheScreen();
  });

  it("asks about an unlogged period instead of naming a phase for a stale cycle", async () => {
    await launchTracker({ dayLogs: { "2026-02-01": START }, now: "2026-07-30T12:00:00Z" });

    expect(screen.getByText("Did a period go unlogged?")).toBeOnTheScreen();
    expect(screen.queryByText(/Luteal/)).toBeNull();
  });

  it("gives no countdown while predictions are paused", async () => {
    const cycleSettings = { pauseRanges: [{ startDate: "2027-03-10", endDate: null }] };

    await launchTracker({ dayLogs: { "2027-03-01": START }, cycleSettings });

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
    const { phone } = await launchTracker({ dayLogs: { "2027-03-01": START } });
    phone.isOnline = false;

    await restartApp(phone);

    expect(await screen.findByText("Offline")).toBeOnTheScreen();
    expect(screen.getByText("Around Mon, Mar 29")).toBeOnTheScreen();
  });

  it("says so in the date line for a linked tracker", async () => {
    const { phone } = await launchTracker({ scenario: "newCouple" });
    phone.isOnline = false;

    await restartApp(phone);

    expect(await screen.findByText("Wed, Mar 24 · Offline")).toBeOnTheScreen();
  });
});

describe("a failed first pull", () => {
  async function launchWithFailedPull() {
    const { tracker } = await createAccounts("emptyTracker");
    const phone = await launchBeforeFirstPull(tracker);
    await screen.findByText("Waiting for a connection");
    return phone;
  }

  it("is not presented as an empty history", async () => {
    await launchWithFailedPull();

    expect(screen.queryByText("Add a past period")).toBeNull();
  });

  it("can be retried", async () => {
    const phone = await launchWithFailedPull();
    const retryRow = await screen.findByLabelText(/^Your history hasn’t loaded/);
    phone.canPullLogs = true;

    await fireEventAsync.press(retryRow);

    expect(await screen.findByText("Add a past period")).toBeOnTheScreen();
  });
});

describe("the day's summary", () => {
  it.each([
    [
      "names notes and gynecology records without their content",
      { sleepHours: 6.5, gyn: { cystitis: true }, notes: "Private" },
      "Slept 6.5 h · Gynecology · Notes",
    ],
    ["names the flow", { flow: "heavy" }, "Heavy flow"],
    ["names two cravings", { cravings: ["salty", "Pickles"] }, "Craving: Salty, Pickles"],
    ["counts three cravings", { cravings: ["salty", "sweet", "Pickles"] }, "3 cravings"],
    ["names a day without exercise", { exercised: false }, "No exercise"],
  ])("%s", async (_title, changedFields, expectedText) => {
    await launchTracker({ dayLogs: { [TODAY]: changedFields } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("opens the Day Log from a symptom", async () => {
    await launchTracker({ dayLogs: { [TODAY]: { symptoms: { cramps: "mild" } } } });

    await pressLabel("Cramps, mild");

    expect(screen.getByLabelText("Wed, Mar 24, change date")).toBeOnTheScreen();
  });
});
