import { readFile } from "node:fs/promises";

import { failFileSharing } from "../support/browserFaults";
import { putDayLogs, test } from "../support/fixtures";

const LONG_NOTES = {
  en: "Dull pain on the left side after lunch, easier with a heat pad. ",
  ko: "점심을 먹고 나서 왼쪽 아랫배가 묵직하게 아팠고 찜질을 하니 나아졌다. ",
};

async function openSummary(app, tracker, t) {
  await app.launchApp(tracker);
  await app.openTab(t("common:tabs.archive"));
  await app.pressButton(t("archive:summary.title"));
}

/** Prints the HTML that a phone would print, and saves the PDF beside the screenshots. */
async function capturePdf(app, name, t) {
  const [download] = await Promise.all([
    app.page.waitForEvent("download"),
    app.pressButton(t("summary:share")),
  ]);
  const variant = test.info().project.name.replace("screens-", "");
  const printPage = await app.page.context().newPage();
  await printPage.setContent(await readFile(await download.path(), "utf8"));
  await printPage.pdf({ path: `screenshots/${variant}/${name}.pdf`, format: "A4" });
  await printPage.close();
}

test("summary @main", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("couple");
  await openSummary(app, tracker, t);
  await app.getText(t("summary:cycles.title")).waitFor();
  await app.captureScreen("summary-overview");
  await app.captureScreen("summary-whole", { isFullHeight: true });
  await capturePdf(app, "summary", t);
});

test("summary states", async ({ app, createAccounts, language, t }) => {
  const { tracker } = await createAccounts("emptyTracker");
  await openSummary(app, tracker, t);
  await app.getText(t("summary:empty.title")).waitFor();
  await app.captureScreen("summary-empty");

  const notes = (LONG_NOTES[language] ?? LONG_NOTES.en).repeat(30);
  const treatment = { gyn: { cystitis: true, onMedication: true } };
  await putDayLogs(tracker, {
    "2026-11-02": { periodFlag: "start", notes },
    "2026-11-06": { periodFlag: "end", notes },
    "2027-02-01": { periodFlag: "start", notes: `<b>1 < 2 & "3"</b>\n${"a".repeat(300)}` },
    "2027-03-01": { periodFlag: "start", gyn: { cystitis: true, sawDoctor: true, notes } },
    "2027-03-02": treatment,
    "2027-03-03": { ...treatment, notes },
  });
  await app.setNetworkStatus("online");
  await app.pressControl("switch", t("summary:includeNotes"));
  await app.captureScreen("summary-long", { isFullHeight: true });
  await capturePdf(app, "summary-long", t);
});

test("summary during the first pull", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("soloTracker");
  await app.page.route("**/daylogs?*", () => undefined);
  await openSummary(app, tracker, t);
  await app.captureScreen("summary-loading");
});

test("summary with a failed PDF", async ({ app, createAccounts, t }) => {
  const { tracker } = await createAccounts("soloTracker");
  await openSummary(app, tracker, t);

  await app.page.evaluate(failFileSharing);
  await app.pressButton(t("summary:share"));
  await app.getText(t("summary:shareError")).waitFor();
  await app.captureScreen("summary-share-error");
});
