import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { listDates } from "@twotide/domain";
import { FlatList } from "react-native";

import { pressControl, pressLabel, typeText } from "../../../../test/launchApp";
import { TODAY } from "../../../../test/testApi";
import { launchOnTab } from "../../calendar/test/calendarHelpers";

const HEADACHE_LOGS = {
  "2027-02-10": { symptoms: { headache: "severe" } },
  "2027-03-01": { mood: "good" },
  "2027-03-02": { notes: "Long walk cleared my head" },
};

function launchArchive(dayLogs) {
  return launchOnTab("Archive", { dayLogs });
}

function searchLog(query) {
  return typeText("Search your log", query);
}

function createDailyNotes(startDate) {
  return Object.fromEntries(
    listDates(startDate, TODAY).map((date) => [date, { notes: `Diary ${date}` }]),
  );
}

it("lists every logged day by month, newest first, before a query", async () => {
  await launchArchive(HEADACHE_LOGS);

  const texts = screen.getAllByText(/^(\w+ 2027|Long walk.*|Good|Headache)$/);

  expect(texts.map((text) => text.props.children)).toEqual([
    "March 2027",
    "Long walk cleared my head",
    "Good",
    "February 2027",
    "Headache",
  ]);
});

it("lists a day's cravings under one label", async () => {
  await launchArchive({ "2027-03-02": { cravings: ["salty", "Pickles"] } });

  expect(screen.getByText("Craving: Salty, Pickles")).toBeOnTheScreen();
});

it.each([
  ["頭痛", "今日は頭痛がひどい"],
  ["头痛", "今天头痛"],
  ["두통", "심한두통"],
  ["nauseas", "Náuseas"],
])("finds only the matching note for %s, offline", async (query, expectedNote) => {
  const notes = ["今日は頭痛がひどい", "今天头痛", "심한두통", "Náuseas"];
  const { phone } = await launchArchive(
    Object.fromEntries(notes.map((note, index) => [`2027-03-1${index}`, { notes: note }])),
  );
  phone.isOnline = false;

  await searchLog(query);

  expect(notes.filter((note) => screen.queryByText(note))).toEqual([expectedNote]);
});

it("finds a symptom by its name in the user's language", async () => {
  await launchOnTab("기록", { dayLogs: HEADACHE_LOGS, language: "ko", languageTags: ["ko-KR"] });

  await typeText("기록 검색", "두통");

  expect(screen.getByText("두통 심함")).toBeOnTheScreen();
});

it("shows the part of a long note that matches", async () => {
  await launchArchive({ "2027-03-01": { notes: `${"word ".repeat(200)}ibuprofen helped` } });

  await searchLog("ibuprofen");

  expect(screen.getByText(/^…(word )+ibuprofen helped$/)).toBeOnTheScreen();
});

it("limits the results to the chosen filter", async () => {
  await launchArchive(HEADACHE_LOGS);
  await searchLog("head");

  await pressControl("radio", "Symptoms");

  expect(screen.getByText("Headache, severe")).toBeOnTheScreen();
  expect(screen.queryByText(/Long walk/)).toBeNull();
});

it("offers to search everything when a filter hides all matches", async () => {
  await launchArchive(HEADACHE_LOGS);
  await searchLog("walk");
  await pressControl("radio", "Cravings");

  await pressLabel("Search everything");

  expect(screen.getByText("Long walk cleared my head")).toBeOnTheScreen();
});

it("returns from a search without results to the whole log on the back button", async () => {
  const { phone } = await launchArchive(HEADACHE_LOGS);
  await searchLog("zzz");
  await screen.findByText("Nothing found");

  await phone.pressBackButton();

  expect(screen.getByText("February 2027")).toBeOnTheScreen();
});

it("opens a result in Day Log", async () => {
  await launchArchive(HEADACHE_LOGS);
  await searchLog("walk");

  await fireEventAsync.press(screen.getByText("walk"));

  expect(await screen.findByDisplayValue("Long walk cleared my head")).toBeOnTheScreen();
});

it("loads older days at the end of the list", async () => {
  await launchArchive(createDailyNotes("2026-09-01"));
  const list = screen.UNSAFE_getByType(FlatList);
  expect(list.props.data).toHaveLength(30);

  await fireEventAsync(list, "endReached");

  await waitFor(() => expect(list.props.data).toHaveLength(60));
});

it("finds a day beyond the loaded part of the list", async () => {
  await launchArchive(createDailyNotes("2026-09-01"));

  await searchLog("2026-09-01");

  expect(screen.getByText("September 2026")).toBeOnTheScreen();
});

it("leads from an empty archive to today's log", async () => {
  await launchArchive();

  await pressLabel("Log today");

  expect(await screen.findByText("Wed, Mar 24")).toBeOnTheScreen();
});
