import { addDays } from "@twotide/domain";

import { failFileSharing, stallStorageWrites } from "../support/browserFaults";
import { putDayLogs, test } from "../support/fixtures";

function createClueFile() {
  const starts = Array.from({ length: 40 }, (_, index) => addDays("2027-03-01", -28 * index));
  const measurements = starts.flatMap((date) => [
    { date, type: "period", value: { option: "heavy" } },
    { date: addDays(date, 3), type: "period", value: { option: "light" } },
    { date: addDays(date, 1), type: "pain", value: [{ option: "period_cramps" }] },
    { date, type: "notes", value: { text: "Heat pad helped" } },
    { date, type: "bbt", value: { celsius: 36.5 } },
    { date, type: "weight", value: { kilograms: 60 } },
  ]);
  return JSON.stringify(measurements);
}

const SPREADSHEET = `Start,End,Weight
2026-12-07,2026-12-11,60
2027-01-04,2026-01-08,61
2027-02-30,2027-03-04,
last Tuesday,,
2027-03-01,2027-03-05,
2027-03-29,2027-04-02,`;

async function openImport(app, tracker, t) {
  await app.launchApp(tracker);
  await app.pressButton(t("common:settings"));
  await app.pressButton(t("settings:records.import"));
}

async function selectFile(app, buttonName, content) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent("filechooser"),
    app.pressButton(buttonName),
  ]);
  await fileChooser.setFiles({
    name: "history",
    mimeType: "text/plain",
    buffer: Buffer.from(content),
  });
}

async function captureStep(app, title, name) {
  await app.getText(title).waitFor();
  await app.captureScreen(name, { isFullHeight: true });
}

test("import @main", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  await openImport(app, tracker, t);
  await captureStep(app, t("importExport:start.title"), "import-start");

  await selectFile(app, t("importExport:import.chooseFile"), createClueFile());
  await captureStep(app, t("importExport:preview.title", { source: "Clue" }), "import-preview");

  await app.pressButton(t("importExport:preview.confirm"));
  await app.getText(t("sync:status.synced.title")).waitFor();
  await captureStep(app, t("importExport:done.title"), "import-done");
});

test("import states", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  await putDayLogs(tracker, { "2027-03-03": { periodFlag: "start" } });
  await openImport(app, tracker, t);
  const anotherFileLabel = t("importExport:import.chooseAnotherFile");

  await selectFile(app, t("importExport:import.chooseFile"), '{"a":1}');
  await captureStep(app, t("importExport:refusal.unknownFormat.title"), "import-unknown-file");

  await selectFile(app, anotherFileLabel, "PK\u0003\u0004");
  await captureStep(app, t("importExport:refusal.zip.title"), "import-zip");

  await selectFile(app, anotherFileLabel, "Start,End\n04/05/2028,");
  const question = t("importExport:dateOrder.title", { value: "04/05/2028" });
  await captureStep(app, question, "import-date-order");

  await app.getText(t("importExport:dateOrder.dayFirst")).click();
  await captureStep(app, t("importExport:preview.nothingNewTitle"), "import-nothing-new");

  await selectFile(app, anotherFileLabel, SPREADSHEET);
  await captureStep(app, t("importExport:conflicts.heading"), "import-conflict");

  await app.getText(t("importExport:skipped.title", { count: 10 })).click();
  await captureStep(app, t("importExport:skipped.reasons.invalidDate"), "import-skipped");
});

test("import progress", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  await openImport(app, tracker, t);
  await selectFile(app, t("importExport:import.chooseFile"), SPREADSHEET);
  await app.getText(t("importExport:preview.confirm")).waitFor();

  await app.page.evaluate(stallStorageWrites);
  await app.pressButton(t("importExport:preview.confirm"));
  await captureStep(app, t("importExport:progress.title"), "import-progress");
});

test("import during the first pull", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  await app.page.route("**/daylogs?*", () => undefined);
  await openImport(app, tracker, t);

  await selectFile(app, t("importExport:import.chooseFile"), SPREADSHEET);
  await app.getText(t("importExport:start.title")).waitFor({ state: "hidden" });
  await app.captureScreen("import-loading");
});

test("import after a failed first pull", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  await app.page.route("**/daylogs?*", (route) => route.abort());
  await openImport(app, tracker, t);

  await selectFile(app, t("importExport:import.chooseFile"), SPREADSHEET);
  await captureStep(app, t("common:errors.networkTitle"), "import-offline");
});

test("export", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("soloTracker");
  await app.launchApp(tracker);
  await app.pressButton(t("common:settings"));
  await app.pressButton(t("settings:records.export"));
  await captureStep(app, t("importExport:export.heading"), "export-formats");

  await app.page.evaluate(failFileSharing);
  await app.pressButton(t("importExport:export.action"));
  await captureStep(app, t("importExport:export.error"), "export-error");

  await app.pressButton(t("common:actions.back"));
  await app.setNetworkStatus("offline");
  await app.pressButton(t("settings:records.export"));
  await captureStep(app, t("importExport:export.gaps.offline"), "export-offline");
});
