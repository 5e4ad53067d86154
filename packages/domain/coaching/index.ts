export * from "./listSuggestions";
export * from "./openerIds";
export * from "./suggestionIds";
