import type { DayLog } from "../dayLog";
import { createTermFilter } from "./createTermFilter";
import {
  listSearchEntries,
  SEARCH_CATEGORIES,
  type SearchCategory,
  type SearchEntry,
  type SearchLabels,
} from "./listSearchEntries";
import { findMatchRanges, type MatchRange, normalizeText } from "./matchText";
import { memoizeByKey } from "./memoize";

export type HighlightedEntry = SearchEntry & { ranges: MatchRange[] };

/** All of a day's entries in one category, the matching ones first. */
export type SearchMatch = { category: SearchCategory; entries: HighlightedEntry[] };

export type SearchResult = { dayLog: DayLog; matches: SearchMatch[] };

export type SearchRequest = {
  sortedDayLogs: readonly DayLog[];
  /** Every word must occur within one category of a day. An empty query matches any entry. */
  query: string;
  /** `null` searches all categories. */
  category: SearchCategory | null;
  limit: number;
};

/** `results` is newest first. The scan stops at `limit`; raise it to load more. */
export type LogSearch = (request: SearchRequest) => { results: SearchResult[]; hasMore: boolean };

type CategoryEntries = { category: SearchCategory; entries: SearchEntry[] };

function highlightEntries({ category, entries }: CategoryEntries, terms: string[]): SearchMatch {
  const highlightedEntries = entries
    .map((entry) => ({ ...entry, ranges: findMatchRanges(entry.text, terms) }))
    .sort((left, right) => Math.sign(right.ranges.length) - Math.sign(left.ranges.length));
  return { category, entries: highlightedEntries };
}

/** Create one per language and reuse it: it caches the labels and each normalized text. */
export function createLogSearch(labels: SearchLabels): LogSearch {
  const cachedLabels: SearchLabels = {
    getSymptomLabel: memoizeByKey(labels.getSymptomLabel),
    getGynLabel: memoizeByKey(labels.getGynLabel),
    getCravingLabel: memoizeByKey(labels.getCravingLabel),
    getExerciseLabel: memoizeByKey(labels.getExerciseLabel),
  };
  const normalizeEntry = memoizeByKey(normalizeText);

  function containsTerm(text: string, term: string): boolean {
    return normalizeEntry(text).includes(term);
  }

  function isMatch({ entries }: CategoryEntries, terms: string[]): boolean {
    if (entries.length === 0) return false;
    return terms.every((term) => entries.some(({ text }) => containsTerm(text, term)));
  }

  return ({ sortedDayLogs, query, category: selectedCategory, limit }) => {
    const categories = selectedCategory === null ? SEARCH_CATEGORIES : [selectedCategory];
    const terms = normalizeText(query).match(/\S+/g) ?? [];
    const termFilters = terms.map((term) =>
      createTermFilter((text) => containsTerm(text, term), cachedLabels),
    );

    const results: SearchResult[] = [];
    for (let index = sortedDayLogs.length - 1; index >= 0; index--) {
      const dayLog = sortedDayLogs[index];
      if (!dayLog || !termFilters.every((hasTerm) => hasTerm(dayLog))) continue;
      const matches = categories
        .map((category) => ({
          category,
          entries: listSearchEntries(dayLog, category, cachedLabels),
        }))
        .filter((candidate) => isMatch(candidate, terms));
      if (matches.length === 0) continue;
      if (results.length >= limit) return { results, hasMore: true };
      results.push({ dayLog, matches: matches.map((match) => highlightEntries(match, terms)) });
    }
    return { results, hasMore: false };
  };
}
