export * from "./createLogSearch";
export { SEARCH_CATEGORIES, type SearchCategory, type SearchLabels } from "./listSearchEntries";
export type { MatchRange } from "./matchText";
