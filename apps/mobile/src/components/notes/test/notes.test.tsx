import { screen } from "@testing-library/react-native";
import { MAX_PARTNER_NOTE_COUNT } from "@twotide/contracts";

import { openTab, pressButton, pressText, restartApp, typeText } from "../../../../test/launchApp";
import { TODAY } from "../../../../test/testApi";
import { addNote, createNote, expectServerNotes, launchWithNotes, openNotes } from "./notesHelpers";

describe("the list", () => {
  it("starts both sections at the date nearest to today", async () => {
    await openNotes([
      createNote("Note of January", "2027-01-12"),
      createNote("Note of April", "2027-04-02"),
      createNote("Note of yesterday", "2027-03-23"),
      createNote("Note of today", TODAY),
    ]);

    const elements = screen.getAllByText(/^(Note of|Coming up|Earlier)/);

    expect(elements.map(({ props }) => props.children)).toEqual([
      "Coming up",
      "Note of today",
      "Note of April",
      "Earlier",
      "Note of yesterday",
      "Note of January",
    ]);
  });

  it("names the year of a note from another year", async () => {
    await openNotes([createNote("Buy tea", "2026-12-30")]);

    expect(screen.getByText("December 2026")).toBeOnTheScreen();
  });

  it("keeps the notes after an unlink", async () => {
    const { tracker, phone } = await openNotes([createNote("Buy tea")], "newCouple");

    await tracker.api.endLink();
    await restartApp(phone);
    await screen.findByText("Your link has ended");
    await openTab("Notes");

    expect(await screen.findByText("Buy tea")).toBeOnTheScreen();
  });
});

describe("the editor", () => {
  it("saves a new note on the chosen date", async () => {
    const { partner } = await openNotes();
    await pressButton("New note");
    await typeText("Note", "Buy tea");

    await pressButton("Date, Today");
    await pressButton("Saturday, March 27");
    await pressButton("Save");

    await expectServerNotes(partner, [{ date: "2027-03-27", text: "Buy tea" }]);
  });

  it("replaces the text of an existing note", async () => {
    const note = createNote("Buy tea");
    const { partner } = await openNotes([note]);
    await pressText("Buy tea");

    await typeText("Note", "Buy mint tea");
    await pressButton("Save");

    expect(screen.getByText("Buy mint tea")).toBeOnTheScreen();
    await expectServerNotes(partner, [{ ...note, text: "Buy mint tea" }]);
  });

  it("saves after the trial ends", async () => {
    const { partner } = await openNotes([createNote("Buy tea")], "expiredCouple");

    await addNote("Book a table");

    const expectedNote = expect.objectContaining({ text: "Book a table" });
    await expectServerNotes(partner, expect.arrayContaining([expectedNote]));
  });

  it("refuses a blank note", async () => {
    await openNotes();

    await addNote("  \n");

    expect(screen.getByText("Write something to save this note.")).toBeOnTheScreen();
  });

  it("limits the text to 2,000 characters", async () => {
    await openNotes([createNote("Buy tea")]);

    await pressText("Buy tea");

    expect(screen.getByLabelText("Note")).toHaveProp("maxLength", 2000);
    expect(screen.getByText("7 / 2,000")).toBeOnTheScreen();
  });

  it("discards typed text only after a confirmation", async () => {
    await openNotes([createNote("Buy tea")]);
    await pressText("Buy tea");
    await typeText("Note", "Buy mint tea");

    await pressButton("Back");
    await pressButton("Discard");

    expect(await screen.findByText("Buy tea")).toBeOnTheScreen();
  });

  it("deletes a note", async () => {
    const { partner } = await openNotes([createNote("Buy tea")]);
    await pressText("Buy tea");

    await pressButton("Delete note");

    expect(screen.getByText("Remember the little things")).toBeOnTheScreen();
    await expectServerNotes(partner, []);
  });

  it("restores a deleted note on Undo", async () => {
    const note = createNote("Buy tea");
    const { partner } = await openNotes([note]);
    await pressText("Buy tea");
    await pressButton("Delete note");
    await expectServerNotes(partner, []);

    await pressButton("Undo");

    expect(screen.getByText("Buy tea")).toBeOnTheScreen();
    await expectServerNotes(partner, [note]);
  });
});

describe("at the note limit", () => {
  async function openFullList() {
    const { phone } = await launchWithNotes();
    const notes = Array.from({ length: MAX_PARTNER_NOTE_COUNT }, () => createNote("Buy tea"));
    phone.interceptRequests("GET /notes", async () => ({ status: 200, body: { notes } }));
    await openTab("Notes");
    await screen.findByText("Coming up");
  }

  it("renders only the first rows", async () => {
    await openFullList();

    expect(screen.getAllByText("Buy tea").length).toBeLessThan(50);
  });

  it("states the limit before a new note is typed", async () => {
    await openFullList();

    await pressButton("New note");

    expect(screen.getByText(/You can keep up to 2,000 notes/)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Note")).toBeNull();
  });

  it("keeps and marks a note that the server refuses", async () => {
    const { phone } = await openNotes();
    const body = { error: { code: "limit_reached", message: "Expected at most 2000 notes" } };
    phone.interceptRequests("POST /notes", async () => ({ status: 409, body }));

    await addNote("Buy tea");

    expect(await screen.findByLabelText(/Buy tea, Only on this phone/)).toBeOnTheScreen();
  });
});
