/** Widths from 0 to 1, relative to the longest bar of the section. */
export type SummaryBar = { periodRatio: number; otherRatio: number };

export type SummaryRow = {
  title: string;
  detail?: string;
  value?: string;
  bar?: SummaryBar;
  /** Typed by the user, with its line breaks. */
  userText?: string;
};

export type SummarySection = {
  title: string;
  description?: string;
  /** The PDF's headings above each row's `title` and `value`. */
  columns?: { title: string; value: string };
  rows: SummaryRow[];
  emptyText: string;
};

export type SummaryFigure = { label: string; value: string; detail: string };

/** The summary in the user's words. The screen and the PDF both render it, so they cannot differ. */
export type SummaryDocument = {
  language: string;
  title: string;
  personName: string;
  coverage: string;
  figures: SummaryFigure[];
  sections: SummarySection[];
  legend: { period: string; other: string };
  disclaimers: string[];
};
