import { expect, it } from "vitest";

import { decodeImportFile, MAX_IMPORT_BYTES } from "../index";
import { parseText, readFixture } from "./helpers";

function decodeAsUtf8(text, encoding) {
  return decodeImportFile(Buffer.from(text, encoding));
}

it.each([
  ["JSON of no supported app", '{"a":1}', "unknownFormat"],
  ["a JSON list of no supported app", '[{"a":1}]', "unknownFormat"],
  ["a bank statement", "Date,Amount,Memo\n2026-03-01,12,Lunch", "unknownFormat"],
  ["form responses without the day", "Timestamp,Flow\n2026-03-09 10:00,light", "unknownFormat"],
  ["truncated JSON", readFixture("twotide-v1.json").slice(0, 300), "damaged"],
  ["an export without its logs", '{"format":"twotide","version":1}', "damaged"],
  ["a later export version", '{"format":"twotide","version":2}', "newerVersion"],
  ["a zip archive", decodeAsUtf8("PK\x03\x04\0\xffmeasurements.json", "latin1"), "zip"],
  ["an Excel workbook", decodeAsUtf8("PK\x03\x04\0\xffxl/workbook.xml", "latin1"), "xlsx"],
  ["Latin-1 text", decodeAsUtf8("Día,Flujo\n2026-03-01,leve", "latin1"), "notUtf8"],
  ["UTF-16 text", decodeAsUtf8("Date,Flow\n2026-03-01,light", "utf16le"), "notUtf8"],
  ["a blank file", "\uFEFF \r\n", "empty"],
  ["a header without rows", "Date,Flow\n", "empty"],
  ["an empty JSON list", "[]", "empty"],
])("refuses %s", (_description, text, cause) => {
  expect(parseText(text)).toEqual({ status: "refused", cause });
});

it("refuses text over the size limit", () => {
  expect(parseText("a".repeat(MAX_IMPORT_BYTES + 1))).toEqual({
    status: "refused",
    cause: "tooLarge",
  });
});

it("refuses a long file whose only invalid byte is its last", () => {
  const text = `Date,Flow,Notes${"\n2026-03-01,light,".repeat(10_000)}é`;

  expect(parseText(decodeAsUtf8(text, "latin1")).cause).toBe("notUtf8");
});

it("decodes only the start of a binary file", () => {
  const bytes = new Uint8Array(MAX_IMPORT_BYTES).fill(0xff);

  expect(decodeImportFile(bytes).length).toBeLessThan(100_000);
});

it("accepts valid UTF-8 that contains the replacement character", () => {
  const text = decodeAsUtf8("Date,Flow,Notes\n2026-03-01,,Pasted \uFFFD", "utf8");

  expect(parseText(text).dayLogs).toMatchObject([{ notes: "Pasted ?" }]);
});

it("names the line of an unclosed quote", () => {
  const text = 'Date,Flow,Notes\n2026-03-01,light,\n2026-03-02,light,"Sore\n2026-03-03,light,';

  expect(parseText(text)).toEqual({ status: "refused", cause: "damaged", line: 3 });
});
