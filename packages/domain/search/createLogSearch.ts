import type { DayLog } from "../dayLog";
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

type IndexedCategory = { category: SearchCategory; entries: SearchEntry[]; normalizedText: string };

function indexDayLog(
  dayLog: DayLog,
  labels: SearchLabels,
  normalizeEntry: (text: string) => string,
): IndexedCategory[] {
  const indexedCategories: IndexedCategory[] = [];
  for (const category of SEARCH_CATEGORIES) {
    const entries = listSearchEntries(dayLog, category, labels);
    if (entries.length === 0) continue;
    const normalizedText = entries.map(({ text }) => normalizeEntry(text)).join("\n");
    indexedCategories.push({ category, entries, normalizedText });
  }
  return indexedCategories;
}

function highlightEntries({ category, entries }: IndexedCategory, terms: string[]): SearchMatch {
  const highlightedEntries = entries
    .map((entry) => ({ ...entry, ranges: findMatchRanges(entry.text, terms) }))
    .sort((left, right) => Math.sign(right.ranges.length) - Math.sign(left.ranges.length));
  return { category, entries: highlightedEntries };
}

/**
 * Create one per language and reuse it. A log is indexed when a scan first reaches it and is cached
 * by object identity, so an edit re-indexes one day.
 */
export function createLogSearch(labels: SearchLabels): LogSearch {
  const cachedLabels: SearchLabels = {
    getSymptomLabel: memoizeByKey(labels.getSymptomLabel),
    getGynLabel: memoizeByKey(labels.getGynLabel),
    getCravingLabel: memoizeByKey(labels.getCravingLabel),
    getExerciseLabel: memoizeByKey(labels.getExerciseLabel),
  };
  const normalizeEntry = memoizeByKey(normalizeText);
  const getIndex = memoizeByKey(
    (dayLog: DayLog) => indexDayLog(dayLog, cachedLabels, normalizeEntry),
    new WeakMap<DayLog, IndexedCategory[]>(),
  );

  return ({ sortedDayLogs, query, category, limit }) => {
    const terms = normalizeText(query).match(/\S+/g) ?? [];
    function isMatch(indexed: IndexedCategory): boolean {
      if (category !== null && category !== indexed.category) return false;
      return terms.every((term) => indexed.normalizedText.includes(term));
    }

    const results: SearchResult[] = [];
    for (let index = sortedDayLogs.length - 1; index >= 0; index--) {
      const dayLog = sortedDayLogs[index];
      if (!dayLog) continue;
      const matches = getIndex(dayLog).filter(isMatch);
      if (matches.length === 0) continue;
      if (results.length >= limit) return { results, hasMore: true };
      results.push({ dayLog, matches: matches.map((match) => highlightEntries(match, terms)) });
    }
    return { results, hasMore: false };
  };
}
