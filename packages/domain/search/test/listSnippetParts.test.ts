import { expect, it } from "vitest";

import { listSnippetParts } from "..";
import { findMatchRanges } from "../matchText";

function formatSnippet(text, term) {
  return listSnippetParts(text, findMatchRanges(text, term ? [term] : []))
    .map((part) => (part.isMatch ? `[${part.text}]` : part.text))
    .join("");
}

it("keeps a short text whole and marks every match", () => {
  expect(formatSnippet("Head down, clear head", "head")).toBe("[Head] down, clear [head]");
});

it("cuts a long text at word boundaries around the match", () => {
  const text = `${"before ".repeat(100)}ibuprofen ${"after ".repeat(100)}`;

  expect(formatSnippet(text, "ibuprofen")).toMatch(/^…(before ){4}\[ibuprofen\]( after){8}…$/);
});

it("shows a match at the very end of a long text", () => {
  expect(formatSnippet(`${"before ".repeat(100)}ibuprofen`, "ibuprofen")).toMatch(
    /^…(before ){12}\[ibuprofen\]$/,
  );
});

it("shows the beginning of a long text without a match", () => {
  expect(formatSnippet("word ".repeat(100))).toMatch(/^word( word){17}…$/);
});

it("never cuts through a surrogate pair", () => {
  const snippet = formatSnippet(`${"😀".repeat(100)}の頭痛${"😀".repeat(100)}`, "頭痛");

  expect(snippet).toMatch(/^…😀+の\[頭痛\]😀+…$/u);
});

it("replaces line breaks with a space", () => {
  expect(formatSnippet("Tired\n\nall day", "day")).toBe("Tired all [day]");
});
