import themes from "../../theme/themes.json";

// Paper is white whatever the app's theme is.
const colors = themes.aquaCream.light;

export const SUMMARY_STYLESHEET = `
@page {
  margin: 48pt;
  @bottom-right { content: counter(page) " / " counter(pages); color: ${colors.textMuted}; font: 8pt sans-serif; }
}
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  color: ${colors.text};
  font: 9.5pt/1.4 -apple-system, Roboto, "Noto Sans", sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: none;
}
:lang(ko) { word-break: keep-all; }

header { padding-bottom: 10pt; border-bottom: 1.5pt solid ${colors.accent}; }
h1 { font-size: 21pt; font-weight: 600; line-height: 1.25; }
h2 { color: ${colors.accent}; font-size: 12pt; font-weight: 600; }
.spread { display: flex; align-items: baseline; justify-content: space-between; gap: 12pt; }
.brand { color: ${colors.accent}; font: 600 13pt Georgia, serif; white-space: nowrap; }
.name { margin-top: 4pt; font-size: 12pt; font-weight: 600; }
.muted { color: ${colors.textMuted}; }
.small { color: ${colors.textMuted}; font-size: 8pt; font-weight: 400; }

.figures { display: flex; gap: 8pt; margin-top: 12pt; }
.figure { flex: 1; padding: 8pt 11pt; border-radius: 8pt; background: ${colors.background}; }
.figure strong { display: block; font-size: 15pt; font-weight: 600; line-height: 1.3; }

section { margin-top: 14pt; }
tr { break-inside: avoid; }
.heading { padding-bottom: 4pt; break-inside: avoid; break-after: avoid; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 2.5pt 0; text-align: left; vertical-align: top; }
tbody th, tbody td, .empty { border-top: 0.5pt solid ${colors.border}; }
th:first-child { width: 20%; padding-right: 8pt; }
tbody th { font-weight: 600; text-wrap: balance; }
.bar-column { width: 20%; }
.value { width: 11%; text-align: right; }
td.value { font-weight: 600; }
.empty { padding-top: 4pt; }
.user-text { white-space: pre-wrap; }
p + .user-text { color: ${colors.textMuted}; }

.bar { display: flex; height: 6pt; margin: 4pt 0 0 8pt; }
.swatch { display: inline-block; width: 6pt; height: 6pt; margin: 0 3pt 0 8pt; border-radius: 3pt; }
.period { background: ${colors.period}; }
.other { background: ${colors.accent}; opacity: 0.3; }

footer { margin-top: 12pt; break-before: avoid; break-inside: avoid; }
`;
