import { randomUUID } from "node:crypto";

import { screen, waitFor } from "@testing-library/react-native";

import { launchSignedIn, openTab, pressButton, typeText } from "../../../../test/launchApp";
import { createAccounts, TODAY } from "../../../../test/testApi";

export function createNote(text, date = TODAY) {
  return { id: randomUUID(), date, text };
}

export async function launchWithNotes(notes = [], scenario = "unlinkedPartner") {
  const { tracker, partner } = await createAccounts(scenario);
  for (const note of notes) await partner.api.createPartnerNote(note);
  return { tracker, partner, phone: await launchSignedIn(partner) };
}

/** Resolves once the Notes tab shows the server's list. */
export async function openNotes(notes = [], scenario = undefined) {
  const context = await launchWithNotes(notes, scenario);
  await openTab("Notes");
  await screen.findByText(notes[0]?.text ?? "Remember the little things");
  return context;
}

export async function addNote(text) {
  await pressButton("New note");
  await typeText("Note", text);
  await pressButton("Save");
}

export function expectServerNotes(partner, expectedNotes) {
  return waitFor(async () =>
    expect((await partner.api.getPartnerNotes()).notes).toMatchObject(expectedNotes),
  );
}
