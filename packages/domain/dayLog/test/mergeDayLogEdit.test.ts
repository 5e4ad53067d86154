import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { assertProperty, fieldArbitraries } from "../../test/arbitraries";
import { createEmptyDayLog, mergeDayLogEdit } from "..";

const DATE = "2026-10-13";

function createEdit(second, changedFields, replacedText) {
  const editedAt = new Date(Date.UTC(2026, 9, 13, 12, 0, second)).toISOString();
  return { date: DATE, changedFields, editedAt, replacedText };
}

function createNotesEdit(second, replacedText, notes) {
  return createEdit(second, { notes }, { notes: replacedText });
}

function mergeEdits(...edits) {
  return edits.reduce(mergeDayLogEdit, { dayLog: createEmptyDayLog(DATE), fieldEditedAt: {} })
    .dayLog;
}

describe("field merging", () => {
  const fields = fc.record(fieldArbitraries, { requiredKeys: [] });

  it("keeps the later edit when an earlier one arrives after it", () => {
    const laterEdit = createEdit(2, { mood: "good" });
    expect(mergeEdits(laterEdit, createEdit(1, { mood: "down" }))).toMatchObject({
      mood: "good",
      updatedAt: laterEdit.editedAt,
    });
  });

  it("merges each symptom and gynecology flag separately", () => {
    const dayLog = mergeEdits(
      createEdit(2, { symptoms: { cramps: "mild" }, gyn: { itching: true } }),
      createEdit(1, { symptoms: { acne: "severe" }, gyn: { sawDoctor: true } }),
    );
    expect(dayLog).toMatchObject({
      symptoms: { cramps: "mild", acne: "severe" },
      gyn: { itching: true, sawDoctor: true },
    });
  });

  it("does not restore a cleared symptom from an earlier edit", () => {
    const dayLog = mergeEdits(
      createEdit(2, { symptoms: { cramps: null } }),
      createEdit(1, { symptoms: { cramps: "mild" } }),
    );
    expect(dayLog.symptoms).toEqual({});
  });

  it("gives the same log in any arrival order, equal timestamps included", () => {
    const orders = fc
      .array(fc.tuple(fc.nat(2), fields).map((values) => createEdit(...values)))
      .chain((edits) =>
        fc.tuple(fc.constant(edits), fc.shuffledSubarray(edits, { minLength: edits.length })),
      );
    assertProperty({ orders }, ({ orders: [edits, shuffledEdits] }) => {
      expect(mergeEdits(...shuffledEdits)).toEqual(mergeEdits(...edits));
    });
  });

  it("changes nothing when merged edits are replayed", () => {
    const text = fc.constantFrom("", "first", "second", "third");
    const edit = fc.oneof(
      fc.tuple(fc.nat(5), text, text).map((values) => createNotesEdit(...values)),
      fc.tuple(fc.nat(5), fields).map((values) => createEdit(...values)),
      text.map((value) => createEdit(6, { dismissedNote: { field: "notes", text: value } })),
    );
    const series = fc
      .array(edit)
      .chain((edits) => fc.tuple(fc.constant(edits), fc.shuffledSubarray(edits)));
    assertProperty({ series }, ({ series: [edits, replayedEdits] }) => {
      expect(mergeEdits(...edits, ...replayedEdits)).toEqual(mergeEdits(...edits));
    });
  });
});

describe("conflicting notes", () => {
  const phoneEdit = createNotesEdit(1, "", "Phone");
  const phoneRevision = createNotesEdit(2, "Phone", "Phone, revised");
  const tabletEdit = createNotesEdit(3, "", "Tablet");
  const phoneConflict = { field: "notes", text: "Phone" };

  it.each([
    ["first", [phoneEdit, tabletEdit]],
    ["last", [tabletEdit, phoneEdit]],
  ])("keeps the losing text when it arrives %s", (_, edits) => {
    expect(mergeEdits(...edits)).toMatchObject({
      notes: "Tablet",
      conflictingNotes: [phoneConflict],
    });
  });

  it("keeps gynecology notes that another device cleared without seeing them", () => {
    const dayLog = mergeEdits(
      createEdit(1, { gyn: { notes: "Ask about iron" } }, { gynNotes: "Ask" }),
      createEdit(2, { gyn: { notes: null } }, { gynNotes: "Ask" }),
    );
    expect(dayLog.conflictingNotes).toEqual([{ field: "gynNotes", text: "Ask about iron" }]);
  });

  it("records no conflict when an earlier edit of the same device is replayed", () => {
    expect(mergeEdits(phoneEdit, phoneRevision, phoneEdit)).toMatchObject({
      notes: "Phone, revised",
      conflictingNotes: [],
    });
  });

  it.each([0, 1, 2])(
    "keeps only the last losing draft when the winner arrives at index %i",
    (index) => {
      const edits = [phoneEdit, phoneRevision].toSpliced(index, 0, tabletEdit);
      expect(mergeEdits(...edits).conflictingNotes).toEqual([
        { field: "notes", text: "Phone, revised" },
      ]);
    },
  );

  it("does not restore a dismissed conflict on replay", () => {
    const dismissal = createEdit(4, { dismissedNote: phoneConflict });
    expect(mergeEdits(tabletEdit, phoneEdit, dismissal, phoneEdit).conflictingNotes).toEqual([]);
  });

  it("keeps both texts when their timestamps are equal", () => {
    expect(mergeEdits(tabletEdit, createNotesEdit(3, "", "Phone"))).toMatchObject({
      notes: "Tablet",
      conflictingNotes: [phoneConflict],
    });
  });

  it("records no conflict for an edit without replacedText", () => {
    expect(mergeEdits(phoneEdit, createEdit(2, { notes: "Other" })).conflictingNotes).toEqual([]);
  });
});
