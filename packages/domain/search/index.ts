export * from "./createLogSearch";
export { SEARCH_CATEGORIES, type SearchCategory, type SearchLabels } from "./listSearchEntries";
export { listSnippetParts } from "./listSnippetParts";
export { type MatchRange, normalizeText } from "./matchText";
