import { act, screen, waitFor } from "@testing-library/react-native";

import {
  openTab,
  pressButton,
  pressText,
  restartApp,
  waitUntilStored,
} from "../../../../test/launchApp";
import { addNote, createNote, expectServerNotes, launchWithNotes, openNotes } from "./notesHelpers";

function waitUntilQueueIsEmpty(phone) {
  return waitFor(() => expect([...phone.storedValues.keys()].join()).not.toContain("/queue/"));
}

describe("without a cached list", () => {
  it("shows a skeleton while loading", async () => {
    const { phone } = await launchWithNotes();
    phone.pauseRequests("GET /notes");

    await openTab("Notes");

    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  });

  it("loads on retry after an error", async () => {
    const { phone } = await launchWithNotes([createNote("Buy tea")]);
    phone.isOnline = false;
    await openTab("Notes");
    await screen.findByText("That took too long");

    phone.isOnline = true;
    await pressButton("Try again");

    expect(await screen.findByText("Buy tea")).toBeOnTheScreen();
  });

  it("shows a new note with a warning that others are missing", async () => {
    const { phone } = await launchWithNotes([createNote("Buy tea")]);
    phone.isOnline = false;
    await openTab("Notes");

    await addNote("Book a table");

    expect(screen.getByText("Book a table")).toBeOnTheScreen();
    expect(await screen.findByText("We couldn’t load all of your notes.")).toBeOnTheScreen();
  });
});

describe("offline", () => {
  it("shows the cached list after a restart", async () => {
    const { phone } = await openNotes([createNote("Buy tea")]);
    await waitUntilStored(phone, "Buy tea");

    phone.isOnline = false;
    await restartApp(phone);
    await openTab("Notes");

    expect(screen.getByText("Buy tea")).toBeOnTheScreen();
    expect(await screen.findByText("Offline")).toBeOnTheScreen();
  });

  it("keeps a new note across a restart", async () => {
    const { phone } = await openNotes();
    phone.isOnline = false;
    await addNote("Buy tea");

    await restartApp(phone);
    await openTab("Notes");

    expect(await screen.findByLabelText("Today, Buy tea, Not synced yet")).toBeOnTheScreen();
  });

  it("sends a new note when the connection returns", async () => {
    const { partner, phone } = await openNotes();
    phone.isOnline = false;
    await addNote("Buy tea");

    await phone.restoreConnection();

    await expectServerNotes(partner, [{ text: "Buy tea" }]);
  });

  it("warns when the phone cannot store a note", async () => {
    const { phone } = await openNotes();
    phone.isOnline = false;
    phone.isStorageFull = true;

    await addNote("Buy tea");

    expect(await screen.findByText(/This phone couldn’t save that/)).toBeOnTheScreen();
  });
});

describe("between an edit's confirmation and the next list response", () => {
  it("still shows a saved note", async () => {
    const { phone } = await openNotes();
    phone.pauseRequests("GET /notes");

    await addNote("Buy tea");
    await waitUntilQueueIsEmpty(phone);

    expect(screen.getByText("Buy tea")).toBeOnTheScreen();
  });

  it("still omits a deleted note", async () => {
    const { phone } = await openNotes([createNote("Buy tea")]);
    phone.pauseRequests("GET /notes");

    await pressText("Buy tea");
    await pressButton("Delete note");
    await waitUntilQueueIsEmpty(phone);

    expect(screen.getByText("Remember the little things")).toBeOnTheScreen();
  });

  it("ignores a list that was requested before the save", async () => {
    const { phone } = await launchWithNotes();
    const responseResolvers = [];
    phone.interceptRequests(
      "GET /notes",
      () => new Promise((resolve) => responseResolvers.push(resolve)),
    );
    await openTab("Notes");
    await addNote("Buy tea");
    await waitUntilQueueIsEmpty(phone);

    await act(async () => responseResolvers[0]({ status: 200, body: { notes: [] } }));
    await openTab("Guide");
    await openTab("Notes");

    expect(screen.getByText("Buy tea")).toBeOnTheScreen();
  });
});
