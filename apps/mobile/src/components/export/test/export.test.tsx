import { screen } from "@testing-library/react-native";
import backup from "@twotide/import-export/test/fixtures/twotide-v1.json";

import { launchSignedIn, pressLabel } from "../../../../test/launchApp";
import { launchBeforeFirstPull } from "../../../../test/launchBeforeFirstPull";
import { createAccounts, NOW, putDayLogs } from "../../../../test/testApi";
import { confirmImport, openImport, selectFile } from "../../import/test/importHelpers";

async function createTrackerWithEveryField() {
  const { tracker } = await createAccounts("emptyTracker");
  const entries = backup.dayLogs.map(({ date, conflictingNotes, updatedAt, ...fields }) => [
    date,
    fields,
  ]);
  await putDayLogs(tracker, Object.fromEntries(entries));
  await tracker.api.putAnniversary(backup.anniversaries[0]);
  await tracker.api.putCycleSettings({ ...backup.cycleSettings, editedAt: NOW, recordsEpoch: 0 });
  return tracker;
}

async function getStoredRecords({ api }) {
  const { dayLogs } = await api.getDayLogs();
  return {
    dayLogs: dayLogs.map(({ updatedAt, ...fields }) => fields),
    cycleSettings: await api.getCycleSettings(),
    anniversaries: await api.getAnniversaries(),
  };
}

async function openExport() {
  await pressLabel("Settings");
  await pressLabel("Export your records");
}

async function exportFile(phone) {
  await pressLabel("Export");
  return phone.services.files.shareTextFile.mock.lastCall[0];
}

it("exports a backup that gives a new account identical records", async () => {
  const tracker = await createTrackerWithEveryField();
  const phone = await launchSignedIn(tracker);
  await openExport();
  const { text } = await exportFile(phone);
  await screen.unmountAsync();

  const { phone: newPhone, tracker: newTracker } = await openImport();
  await selectFile(newPhone, text);
  await confirmImport();

  expect(JSON.parse(text).cycleSettings).toEqual(backup.cycleSettings);
  expect(await getStoredRecords(newTracker)).toEqual(await getStoredRecords(tracker));
});

it("writes the CSV with the decimal separator of the phone's region", async () => {
  const phone = await launchSignedIn(await createTrackerWithEveryField());
  phone.services.files.getDecimalSeparator.mockReturnValue(",");
  await openExport();

  await pressLabel("Spreadsheet (CSV)");

  expect(await exportFile(phone)).toEqual({
    baseName: "twotide-2027-03-24",
    format: "csv",
    text: expect.stringContaining(";6,5;"),
  });
});

it("says that the file would be incomplete before the first pull", async () => {
  await launchBeforeFirstPull(await createTrackerWithEveryField());

  await openExport();

  expect(screen.getByText(/the file would be incomplete/)).toBeOnTheScreen();
});

it("says offline that changes from another phone would be missing", async () => {
  const phone = await launchSignedIn(await createTrackerWithEveryField());
  phone.isOnline = false;

  await openExport();

  expect(await screen.findByText(/another phone would be missing/)).toBeOnTheScreen();
});

it("reports a file that could not be written", async () => {
  const phone = await launchSignedIn(await createTrackerWithEveryField());
  phone.services.files.shareTextFile.mockRejectedValue(new Error("ENOSPC"));
  await openExport();

  await pressLabel("Export");

  expect(await screen.findByRole("alert")).toHaveTextContent(/couldn’t be created/);
});
