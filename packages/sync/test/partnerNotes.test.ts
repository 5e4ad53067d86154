import { randomUUID } from "node:crypto";

import { MAX_PARTNER_NOTE_COUNT } from "@twotide/contracts";
import { describe, expect } from "vitest";
import * as z from "zod";

import { it as syncTest, TODAY } from "./support/syncTest";
import { createSyncedDevice, dropResponse } from "./support/testDevice";

const NOTE = { id: randomUUID(), date: TODAY, text: "Restock ginger tea" };
const EDITED_NOTE = { ...NOTE, text: "Restock mint tea" };

const it = syncTest.extend("partnerDevice", ({ server, partner }) =>
  createSyncedDevice(server, partner),
);

async function listServerNotes(partner) {
  return (await partner.getPartnerNotes()).notes;
}

async function saveAndSync(device, note) {
  await device.store.savePartnerNote(note);
  await device.syncOnline();
}

it("keeps offline note edits in order across a kill", async ({ partnerDevice }) => {
  partnerDevice.isOffline = true;
  await partnerDevice.store.savePartnerNote(NOTE);
  await partnerDevice.store.deletePartnerNote(NOTE.id);

  await partnerDevice.restartApp();

  expect(partnerDevice.getState().pendingNoteEdits).toMatchObject([
    { noteId: NOTE.id, fields: { date: TODAY, text: NOTE.text } },
    { noteId: NOTE.id, fields: null },
  ]);
});

it("sends the latest text of a note written offline", async ({ partner, partnerDevice }) => {
  partnerDevice.isOffline = true;
  await partnerDevice.store.savePartnerNote(NOTE);

  await saveAndSync(partnerDevice, EDITED_NOTE);

  expect(await listServerNotes(partner)).toEqual([EDITED_NOTE]);
  expect(partnerDevice.getState().pendingNoteEdits).toEqual([]);
});

it("stores one note when a response is lost", async ({ partner, partnerDevice }) => {
  partnerDevice.interceptOnce("POST /notes", dropResponse);
  await saveAndSync(partnerDevice, NOTE);

  await partnerDevice.syncOnline();

  expect(await listServerNotes(partner)).toEqual([NOTE]);
  expect(partnerDevice.getState().pendingNoteEdits).toEqual([]);
});

it("deletes a note on the server", async ({ partner, partnerDevice }) => {
  await partner.createPartnerNote(NOTE);

  await partnerDevice.store.deletePartnerNote(NOTE.id);
  await partnerDevice.syncOnline();

  expect(await listServerNotes(partner)).toEqual([]);
});

it("restores an edited note that another device deleted", async ({ partner, partnerDevice }) => {
  await saveAndSync(partnerDevice, NOTE);
  await partner.deletePartnerNote(NOTE.id);

  await saveAndSync(partnerDevice, EDITED_NOTE);

  expect(await listServerNotes(partner)).toEqual([EDITED_NOTE]);
});

it("queues nothing for a blank note", async ({ partnerDevice }) => {
  const result = partnerDevice.store.savePartnerNote({ ...NOTE, text: " " });

  await expect(result).rejects.toBeInstanceOf(z.ZodError);
  expect(partnerDevice.getState().pendingNoteEdits).toEqual([]);
});

describe("a save past the note limit", () => {
  const limitTest = it.extend(
    "storedNoteIds",
    { auto: true },
    async ({ server, partner, partnerDevice }) => {
      const ids = Array.from({ length: MAX_PARTNER_NOTE_COUNT }, () => randomUUID());
      const row = { ...NOTE, partnerId: partner.user.id, createdAt: server.clock.getNow() };
      await server.database.runTransaction(({ partnerNote }) =>
        Promise.all(ids.map((id) => partnerNote.insertNote({ ...row, id }))),
      );
      await saveAndSync(partnerDevice, NOTE);
      return ids;
    },
  );

  limitTest("keeps its text across a restart", async ({ partnerDevice }) => {
    await partnerDevice.restartApp();
    await partnerDevice.syncOnline();

    expect(partnerDevice.getState().pendingNoteEdits).toMatchObject([
      { fields: { text: NOTE.text }, isOverLimit: true },
    ]);
  });

  limitTest("is sent after a deletion", async ({ partner, partnerDevice, storedNoteIds }) => {
    await partnerDevice.store.deletePartnerNote(storedNoteIds[0]);
    await partnerDevice.syncOnline();

    expect(await listServerNotes(partner)).toContainEqual(NOTE);
  });

  limitTest("is superseded by a later save", async ({ partner, partnerDevice, storedNoteIds }) => {
    await partner.deletePartnerNote(storedNoteIds[0]);
    await saveAndSync(partnerDevice, EDITED_NOTE);

    await partnerDevice.restartApp();
    await partnerDevice.syncOnline();

    expect(await listServerNotes(partner)).toContainEqual(EDITED_NOTE);
  });

  limitTest("leaves the queue when its note is deleted", async ({ partnerDevice }) => {
    await partnerDevice.store.deletePartnerNote(NOTE.id);
    await partnerDevice.syncOnline();

    expect(partnerDevice.getState().pendingNoteEdits).toEqual([]);
  });
});
