import { expect, it } from "vitest";

import { MAX_IMPORT_BYTES } from "../index";
import { parseText, readFixture } from "./helpers";

function decodeAsUtf8(text, encoding) {
  return new TextDecoder().decode(Buffer.from(text, encoding));
}

it.each([
  ["JSON of no supported app", '{"a":1}', "unknownFormat"],
  ["a JSON list of no supported app", '[{"a":1}]', "unknownFormat"],
  ["a bank statement", "Date,Amount,Memo\n2026-03-01,12,Lunch", "unknownFormat"],
  ["truncated JSON", readFixture("twotide-v1.json").slice(0, 300), "damaged"],
  ["an export without its logs", '{"format":"twotide","version":1}', "damaged"],
  ["a later export version", '{"format":"twotide","version":2}', "newerVersion"],
  ["a zip archive", "PK\u0003\u0004\0\uFFFDmeasurements.json", "zip"],
  ["an Excel workbook", "PK\u0003\u0004\0\uFFFDxl/workbook.xml", "xlsx"],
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

it("names the line of an unclosed quote", () => {
  const text = 'Date,Flow,Notes\n2026-03-01,light,\n2026-03-02,light,"Sore\n2026-03-03,light,';

  expect(parseText(text)).toEqual({ status: "refused", cause: "damaged", line: 3 });
});
