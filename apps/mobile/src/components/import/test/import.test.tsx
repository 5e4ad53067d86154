import { act, screen } from "@testing-library/react-native";
import { MAX_BATCH_EDIT_COUNT } from "@twotide/contracts";
import { listDates, listPeriods } from "@twotide/domain";

import { pressLabel } from "../../../../test/launchApp";
import { launchBeforeFirstPull } from "../../../../test/launchBeforeFirstPull";
import { createAccounts, TODAY } from "../../../../test/testApi";
import { confirmImport, listLogUploads, openImport, selectFile } from "./importHelpers";

const MARCH_PERIOD = "Start,End\n2027-03-01,2027-03-05";

async function getPeriodStarts(tracker) {
  const { dayLogs } = await tracker.api.getDayLogs();
  const sortedLogs = dayLogs.sort((left, right) => left.date.localeCompare(right.date));
  return listPeriods(sortedLogs).map(({ startDate }) => startDate);
}

describe("a readable file", () => {
  it("is previewed with its periods, days and dates, and nothing is written", async () => {
    const { phone } = await openImport();

    await selectFile(phone, `\uFEFF${MARCH_PERIOD}`);

    expect(await screen.findByText("Mar 1, 2027 – Mar 5, 2027")).toBeOnTheScreen();
    expect(screen.getByLabelText("Periods, 1")).toBeOnTheScreen();
    expect(screen.getByLabelText("Logged days, 5")).toBeOnTheScreen();
    expect(listLogUploads(phone)).toEqual([]);
  });

  it("has its bad rows named", async () => {
    const { phone } = await openImport();
    await selectFile(phone, `${MARCH_PERIOD}\n2027-02-30,`);

    await pressLabel(/^1 entry won’t come along/);

    expect(screen.getByText("Line 3 · 2027-02-30")).toBeOnTheScreen();
  });

  it("is read in the date order that the user chooses", async () => {
    const { phone, tracker } = await openImport();
    await selectFile(phone, "Start,End\n24.06.01,");

    await pressLabel(/^June 1, 2024/);
    await confirmImport();

    expect(await getPeriodStarts(tracker)).toEqual(["2024-06-01"]);
  });

  it("does not replace a stored value", async () => {
    const { phone, tracker } = await openImport({ "2027-03-01": { notes: "Mine" } });
    await selectFile(phone, "Date,Flow,Notes\n2027-03-01,heavy,From the file");

    await confirmImport();

    const { dayLogs } = await tracker.api.getDayLogs();
    expect(dayLogs).toMatchObject([{ flow: "heavy", notes: "Mine" }]);
  });

  it("replaces a stored period's dates when the user chooses the file's", async () => {
    const { phone, tracker } = await openImport({ "2027-03-03": { periodFlag: "start" } });
    await selectFile(phone, MARCH_PERIOD);

    await pressLabel(/From the file$/);
    await confirmImport();

    expect(await getPeriodStarts(tracker)).toEqual(["2027-03-01"]);
  });

  it("does not inherit the period choice made for the previous file", async () => {
    const { phone } = await openImport({ "2027-03-03": { periodFlag: "start" } });
    await selectFile(phone, MARCH_PERIOD);
    await pressLabel(/From the file$/);

    await selectFile(phone, "Start,End\n2027-03-01,2027-03-06");

    expect(await screen.findByLabelText(/Mar 6, 2027, From the file$/)).not.toBeChecked();
  });

  it("is not called already imported when only a period's dates differ", async () => {
    const { phone } = await openImport({ "2027-03-03": { periodFlag: "start" } });

    await selectFile(phone, MARCH_PERIOD);

    expect(await screen.findByText("Your spreadsheet is ready")).toBeOnTheScreen();
  });

  it("has nothing new the second time", async () => {
    const { phone } = await openImport();
    await selectFile(phone, MARCH_PERIOD);
    await confirmImport();
    await pressLabel("Done");
    await pressLabel("Import from another app");

    await selectFile(phone, MARCH_PERIOD);

    expect(await screen.findByText("Nothing new to import")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Import")).toBeNull();
  });

  it("imports offline and syncs after reconnecting", async () => {
    const { phone, tracker } = await openImport();
    phone.isOnline = false;
    await selectFile(phone, MARCH_PERIOD);
    await pressLabel("Import");
    await screen.findByText("Your history is here");

    await phone.restoreConnection();
    await screen.findByText("Everything is synced");

    expect(await getPeriodStarts(tracker)).toEqual(["2027-03-01"]);
  });

  it("cannot be confirmed until the first pull has completed", async () => {
    const { tracker } = await createAccounts("emptyTracker");
    const phone = await launchBeforeFirstPull(tracker);
    await pressLabel("Settings");
    await pressLabel("Import from another app");
    await selectFile(phone, MARCH_PERIOD);
    await screen.findByText("That took too long");
    expect(screen.queryByLabelText("Import")).toBeNull();

    phone.canPullLogs = true;
    await phone.restoreConnection();

    expect(await screen.findByLabelText("Import")).toBeEnabled();
  });

  it("shows progress until the phone has stored it", async () => {
    const { phone } = await openImport();
    await selectFile(phone, MARCH_PERIOD);
    let completeWrite = null;
    const storageWrite = new Promise((resolve) => {
      completeWrite = resolve;
    });
    jest.spyOn(phone.services.storage, "setItem").mockReturnValue(storageWrite);

    await pressLabel("Import");
    expect(screen.getByRole("progressbar", { name: "Importing your history" })).toBeOnTheScreen();
    await act(async () => completeWrite());

    expect(await screen.findByText("Your history is here")).toBeOnTheScreen();
  });

  it("syncs ten years of days in full batches", async () => {
    const { phone } = await openImport();
    const dates = listDates("2017-03-25", TODAY);
    await selectFile(
      phone,
      ["Date,Flow,Notes", ...dates.map((date) => `${date},,Note`)].join("\n"),
    );

    await confirmImport();

    const uploads = listLogUploads(phone);
    expect(uploads).toHaveLength(Math.ceil(dates.length / MAX_BATCH_EDIT_COUNT));
    expect(uploads.flatMap(({ body }) => body.edits.map(({ date }) => date))).toEqual(dates);
  });
});
