import { randomUUID } from "node:crypto";

import { MAX_NOTES_LENGTH } from "@twotide/domain";

import { test } from "../support/fixtures";

const NOTE_TEXT = "Pick up soup on the way home, and move Friday’s dinner to next week.";

async function openNotes(app, partner, t) {
  await app.launchApp(partner);
  await app.openTab(t("common:tabs.notes"));
}

async function addNote(app, t) {
  await app.pressButton(t("notes:newNote"));
  await app.typeText(t("notes:editor.text"), NOTE_TEXT);
  await app.pressButton(t("common:actions.save"));
}

test("notes @main", async ({ app, createAccounts, t }) => {
  const { partner } = await createAccounts("couple");
  await openNotes(app, partner, t);
  await app.getText(t("notes:sections.comingUp")).waitFor();
  await app.captureScreen("notes-list", { isFullHeight: true });
});

test("note editor", async ({ app, createAccounts, t }) => {
  const { partner } = await createAccounts("unlinkedPartner");
  await openNotes(app, partner, t);
  await app.getText(t("notes:empty.title")).waitFor();
  await app.captureScreen("notes-empty", { isFullHeight: true });

  await app.pressButton(t("notes:newNote"));
  await app.pressButton(t("common:actions.save"));
  await app.getText(t("notes:editor.textRequired")).waitFor();
  await app.captureScreen("notes-editor-blank");

  await app.pressButton(`${t("notes:editor.date")}, ${t("common:today")}`);
  await app.captureScreen("notes-editor-date");
  await app.page.getByRole("dialog").getByText("26", { exact: true }).click();

  await app.typeText(t("notes:editor.text"), NOTE_TEXT);
  await app.pressButton(t("common:actions.back"));
  await app.captureScreen("notes-editor-discard");
  await app.pressButton(t("common:discard.keepEditing"));
  await app.pressButton(t("common:actions.save"));

  await app.getText(t("notes:saved")).waitFor({ state: "hidden" });
  await app.getText(NOTE_TEXT).click();
  await app.captureScreen("notes-editor");

  await app.pressButton(t("notes:editor.delete"));
  await app.captureScreen("notes-deleted");
});

test("a note of the maximum length", async ({ app, createAccounts, t }) => {
  const { partner } = await createAccounts("unlinkedPartner");
  const text = `${NOTE_TEXT} `.repeat(30).slice(0, MAX_NOTES_LENGTH);
  await partner.api.createPartnerNote({ id: randomUUID(), date: "2026-09-30", text });
  await openNotes(app, partner, t);
  await app.getText(t("notes:sections.earlier")).waitFor();
  await app.captureScreen("notes-long");

  await app.getText(text).click();
  await app.captureScreen("notes-editor-long");
});

test("notes without a connection", async ({ app, createAccounts, t }) => {
  const { partner } = await createAccounts("unlinkedPartner");
  await app.launchApp(partner);
  await app.openTab(t("common:tabs.guide"));
  await app.setNetworkStatus("stalled");
  await app.openTab(t("common:tabs.notes"));
  await app.captureScreen("notes-loading");

  await app.setNetworkStatus("offline");
  await openNotes(app, partner, t);
  await app.getText(t("common:errors.networkTitle")).waitFor();
  await app.captureScreen("notes-error", { isFullHeight: true });

  await addNote(app, t);
  await app.getText(t("notes:status.waiting")).waitFor();
  await app.captureScreen("notes-offline", { isFullHeight: true });
});
