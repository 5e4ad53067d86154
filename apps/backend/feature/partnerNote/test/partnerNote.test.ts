import { randomUUID } from "node:crypto";

import { MAX_PARTNER_NOTE_COUNT } from "@twotide/contracts";
import { it, TODAY } from "@twotide/dev-backend/testing/serverTest";
import { expect } from "vitest";

import { expectRefusal } from "../../../test/expectRefusal";

const NOTE = { id: randomUUID(), date: TODAY, text: "Book the restaurant" };

it("lists notes by descending date", async ({ server }) => {
  const partner = await server.signUpPartner();
  await partner.createPartnerNote(NOTE);
  const laterNote = await partner.createPartnerNote({
    ...NOTE,
    id: randomUUID(),
    date: "2026-05-01",
  });

  expect((await partner.getPartnerNotes()).notes).toEqual([laterNote, NOTE]);
});

it("keeps an edit when the creation is replayed", async ({ server }) => {
  const partner = await server.signUpPartner();
  await partner.createPartnerNote(NOTE);
  await partner.updatePartnerNote({ ...NOTE, text: "Booked" });

  await partner.createPartnerNote(NOTE);

  expect((await partner.getPartnerNotes()).notes).toEqual([{ ...NOTE, text: "Booked" }]);
});

it("accepts a replayed deletion", async ({ server }) => {
  const partner = await server.signUpPartner();
  await partner.createPartnerNote(NOTE);

  await partner.deletePartnerNote(NOTE.id);
  await partner.deletePartnerNote(NOTE.id);

  expect((await partner.getPartnerNotes()).notes).toEqual([]);
});

it("keeps a note unchanged when another partner uses its ID", async ({ server }) => {
  const owner = await server.signUpPartner();
  const otherPartner = await server.signUpPartner();
  await owner.createPartnerNote(NOTE);

  await expectRefusal(otherPartner.updatePartnerNote({ ...NOTE, text: "Changed" }), "not_found");
  await otherPartner.createPartnerNote({ ...NOTE, text: "Changed" });
  await otherPartner.deletePartnerNote(NOTE.id);

  expect((await owner.getPartnerNotes()).notes).toEqual([NOTE]);
});

it("refuses the linked tracker", async ({ server }) => {
  const { tracker } = await server.createLinkedCouple();

  await expectRefusal(tracker.getPartnerNotes(), "wrong_role");
});

it("keeps notes after an unlink", async ({ server }) => {
  const { tracker, partner } = await server.createLinkedCouple();
  await partner.createPartnerNote(NOTE);

  await tracker.endLink();

  expect((await partner.getPartnerNotes()).notes).toEqual([NOTE]);
});

it("refuses a note past the limit", async ({ server }) => {
  const partner = await server.signUpPartner();
  const row = { ...NOTE, partnerId: partner.user.id, createdAt: server.clock.getNow() };
  await server.database.runTransaction(async ({ partnerNote }) => {
    for (let count = 0; count < MAX_PARTNER_NOTE_COUNT; count++) {
      await partnerNote.insertNote({ ...row, id: randomUUID() });
    }
  });

  await expectRefusal(partner.createPartnerNote(NOTE), "limit_reached");
});
