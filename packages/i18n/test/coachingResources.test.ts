import {
  LANGUAGES,
  OPENER_IDS_BY_ROLE,
  PHASES,
  SUGGESTION_IDS,
  SYMPTOM_IDS,
} from "@twotide/domain";
import { describe, expect, it } from "vitest";

import { RESOURCES } from "../createI18n";

const MAX_OPENER_LENGTH = 30;

/** Returns a matcher for an object that has exactly `keys`. */
function createRecordMatcher(keys, valueMatcher = expect.any(String)) {
  return Object.fromEntries(keys.map((key) => [key, valueMatcher]));
}

function listDuplicates(texts) {
  return texts.filter((text, index) => texts.indexOf(text) !== index);
}

describe.each(LANGUAGES)("coaching text in %s", (language) => {
  const { coaching, guide, openers } = RESOURCES[language];
  const suggestions = Object.values(coaching.suggestions);

  it("has a title, reason and past-tense form for every suggestion", () => {
    const suggestionMatcher = createRecordMatcher(["title", "reason", "done"]);

    expect(coaching.suggestions).toEqual(createRecordMatcher(SUGGESTION_IDS, suggestionMatcher));
  });

  it.each(["title", "reason", "done"])("gives every suggestion a distinct %s text", (field) => {
    expect(listDuplicates(suggestions.map((suggestion) => suggestion[field]))).toEqual([]);
  });

  it("names the partner in every past-tense form", () => {
    expect(suggestions.filter(({ done }) => !done.includes("{{name}}"))).toEqual([]);
  });

  it("has an alert tip for every symptom", () => {
    expect(coaching.alertTips).toEqual(createRecordMatcher(SYMPTOM_IDS));
  });

  it("has a text for every opener", () => {
    expect(openers).toEqual(createRecordMatcher(Object.values(OPENER_IDS_BY_ROLE).flat()));
  });

  it("gives every opener a distinct text", () => {
    expect(listDuplicates(Object.values(openers))).toEqual([]);
  });

  it("keeps every opener short enough for a chip", () => {
    expect(Object.values(openers).filter((text) => text.length > MAX_OPENER_LENGTH)).toEqual([]);
  });

  it("has every Cycle Guide section for every phase", () => {
    const phaseMatcher = createRecordMatcher(["title", "days", "body", "mood", "helps", "unsaid"]);

    expect(guide.phases).toMatchObject(createRecordMatcher(PHASES, phaseMatcher));
  });
});
