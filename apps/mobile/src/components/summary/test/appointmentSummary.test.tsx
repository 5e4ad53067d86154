import { screen, waitFor } from "@testing-library/react-native";

import { openTab, pressLabel } from "../../../../test/launchApp";
import { launchBeforeFirstPull } from "../../../../test/launchBeforeFirstPull";
import { launchTracker } from "../../../../test/launchTracker";
import { createAccounts } from "../../../../test/testApi";

const LOGS = {
  "2026-06-10": { gyn: { itching: true } },
  "2027-01-04": { periodFlag: "start", symptoms: { cramps: "severe" } },
  "2027-01-08": { periodFlag: "end", notes: "A private thought" },
  "2027-02-03": { periodFlag: "start" },
  "2027-02-20": { gyn: { sawDoctor: true, onMedication: true }, symptoms: { cramps: "mild" } },
  "2027-03-01": { periodFlag: "start" },
};

async function openSummary(dayLogs) {
  const { phone } = await launchTracker({ dayLogs });
  await openTab("Archive");
  await pressLabel("For your doctor");
  return phone;
}

async function sharePdf(phone, buttonLabel = "Share as PDF") {
  const { files } = phone.services;
  await pressLabel(buttonLabel);
  await waitFor(() => expect(files.sharePdf).toHaveBeenCalled());
  return files.sharePdf.mock.lastCall[0].html;
}

it.each([
  ["cycle lengths", /26 to 30 days\s· 2 cycles/],
  ["period lengths", /Period: 5 days/],
  ["doctor visits and medication", /Saw a doctor\s· Taking medication/],
  ["symptom counts", /Mild 1\s· Severe 1\s· During a period 1/],
  ["the disclaimer", /not medical advice/],
])("has %s on the screen and in the PDF", async (_name, expectedText) => {
  const phone = await openSummary(LOGS);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(await sharePdf(phone)).toMatch(expectedText);
});

it("adds older records when 12 months are chosen", async () => {
  await openSummary(LOGS);
  expect(screen.queryByText("Itching")).toBeNull();

  await pressLabel("12 months");

  expect(screen.getByText("Itching")).toBeOnTheScreen();
});

it("leaves private notes out by default", async () => {
  const phone = await openSummary(LOGS);

  expect(screen.queryByText("A private thought")).toBeNull();
  expect(await sharePdf(phone)).not.toContain("A private thought");
});

it("includes private notes when chosen", async () => {
  const phone = await openSummary(LOGS);

  await pressLabel("Include private notes");

  expect(await sharePdf(phone)).toContain("A private thought");
});

it("keeps markup in user text as text", async () => {
  const phone = await openSummary({ "2027-03-01": { gyn: { notes: '<b class="x">1 & 2</b>' } } });

  expect(await sharePdf(phone)).toContain("&lt;b class=&quot;x&quot;&gt;1 &amp; 2&lt;/b&gt;");
});

it("writes the PDF in the user's language", async () => {
  const { phone } = await launchTracker({ dayLogs: LOGS, language: "ko", languageTags: ["ko-KR"] });
  await openTab("기록");
  await pressLabel("진료 준비");

  expect(await sharePdf(phone, "PDF로 공유")).toMatch(/lang="ko".*2027년 2월 20일.*진료 받음/s);
});

it("reports a PDF that could not be created", async () => {
  const phone = await openSummary(LOGS);
  phone.services.files.sharePdf.mockRejectedValue(new Error("ENOSPC"));

  await pressLabel("Share as PDF");

  expect(await screen.findByRole("alert")).toHaveTextContent(/PDF couldn’t be created/);
});

it("offers no PDF without records", async () => {
  await openSummary();

  expect(screen.getByText("Nothing to summarize yet")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Share as PDF")).toBeNull();
});

it("does not claim that there are no records before the first pull", async () => {
  const { tracker } = await createAccounts("emptyTracker");
  await launchBeforeFirstPull(tracker);
  await openTab("Archive");

  await pressLabel("For your doctor");

  expect(await screen.findByText("That took too long")).toBeOnTheScreen();
});
