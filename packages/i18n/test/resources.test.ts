import { LANGUAGES } from "@twotide/domain";
import { describe, expect, it } from "vitest";

import { RESOURCES } from "../createI18n";

const NAMESPACES = Object.keys(RESOURCES.en);
const TRANSLATED_LANGUAGES = LANGUAGES.filter((language) => language !== "en");

/** Returns a `[dottedKey, text]` pair for each leaf of `resource`. */
function listEntries(resource, path = []) {
  if (typeof resource === "string") return [[path.join("."), resource]];
  return Object.entries(resource).flatMap(([key, child]) => listEntries(child, [...path, key]));
}

/** Omits `count` from a singular form, which may spell the number out. */
function listPlaceholders(key, text) {
  const names = new Set(Array.from(text.matchAll(/\{\{\s*([\w.]+)/g), ([, name]) => name));
  if (key.endsWith("_one")) names.delete("count");
  return [...names].sort();
}

function listKeysWithSuffix(texts, suffix) {
  return [...texts.keys()].filter((key) => key.endsWith(suffix));
}

it.each(TRANSLATED_LANGUAGES)("%s has the English namespaces", (language) => {
  expect(new Set(Object.keys(RESOURCES[language]))).toEqual(new Set(NAMESPACES));
});

describe.each(NAMESPACES)("namespace %s", (namespace) => {
  const englishTexts = new Map(listEntries(RESOURCES.en[namespace]));

  it("pairs each English singular with a plural", () => {
    const expectedKeys = listKeysWithSuffix(englishTexts, "_one").map((key) =>
      key.replace(/_one$/, "_other"),
    );

    expect(listKeysWithSuffix(englishTexts, "_other").sort()).toEqual(expectedKeys.sort());
  });

  it.each(LANGUAGES)("has no empty text in %s", (language) => {
    const entries = listEntries(RESOURCES[language][namespace]);

    expect(entries.filter(([, text]) => text.trim() === "")).toEqual([]);
  });

  describe.each(TRANSLATED_LANGUAGES)("in %s", (language) => {
    const texts = new Map(listEntries(RESOURCES[language][namespace]));

    it("has the English keys, in the language's plural forms", () => {
      const hasSingular = new Intl.PluralRules(language).select(1) === "one";
      const expectedKeys = [...englishTexts.keys()].filter(
        (key) => hasSingular || !key.endsWith("_one"),
      );

      expect([...texts.keys()].sort()).toEqual(expectedKeys.sort());
    });

    it("has the English placeholders", () => {
      const commonKeys = [...texts.keys()].filter((key) => englishTexts.has(key));
      const mapPlaceholders = (textByKey) =>
        new Map(commonKeys.map((key) => [key, listPlaceholders(key, textByKey.get(key))]));

      expect(mapPlaceholders(texts)).toEqual(mapPlaceholders(englishTexts));
    });
  });
});
