import { html, raw } from "hono/html";

import type {
  SummaryBar,
  SummaryDocument,
  SummaryFigure,
  SummaryRow,
  SummarySection,
} from "./summaryDocument";
import { SUMMARY_STYLESHEET } from "./summaryStylesheet";

type Markup = ReturnType<typeof html>;

function renderFigure({ label, value, detail }: SummaryFigure): Markup {
  return html`<div class="figure">
    <p class="small">${label}</p><strong>${value}</strong><p class="small">${detail}</p>
  </div>`;
}

function renderBar({ periodRatio, otherRatio }: SummaryBar): Markup {
  return html`<div class="bar">
    <span class="period" style="width: ${periodRatio * 100}%"></span>
    <span class="other" style="width: ${otherRatio * 100}%"></span>
  </div>`;
}

function renderRow({ title, detail, value, bar, userText }: SummaryRow): Markup {
  return html`<tr>
    <th>${title}</th>
    <td>
      ${detail && html`<p>${detail}</p>`}
      ${userText && html`<p class="user-text">${userText}</p>`}
    </td>
    ${value && html`<td>${bar && renderBar(bar)}</td><td class="value">${value}</td>`}
  </tr>`;
}

function renderTable({ columns, rows, emptyText }: SummarySection): Markup {
  if (rows.length === 0) return html`<p class="empty muted">${emptyText}</p>`;
  const tableHead =
    columns &&
    html`<thead><tr>
      <th class="small">${columns.title}</th><td></td><td class="bar-column"></td>
      <th class="small value">${columns.value}</th>
    </tr></thead>`;
  return html`<table>${tableHead}<tbody>${rows.map(renderRow)}</tbody></table>`;
}

function renderSection(section: SummarySection, legend: SummaryDocument["legend"]): Markup {
  const isChart = section.rows.some(({ bar }) => bar);
  const legendMarkup = html`<p class="small">
    <span class="swatch period"></span>${legend.period}<span class="swatch other"></span>${legend.other}
  </p>`;
  return html`<section>
    <div class="heading">
      <div class="spread"><h2>${section.title}</h2>${isChart && legendMarkup}</div>
      ${section.description && html`<p>${section.description}</p>`}
    </div>
    ${renderTable(section)}
  </section>`;
}

/** The `html` tag escapes every interpolated string, and the policy blocks scripts and requests. */
export async function renderSummaryHtml(summary: SummaryDocument): Promise<string> {
  const markup = await html`<!doctype html>
<html lang="${summary.language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
    <title>${summary.title}</title>
    <style>${raw(SUMMARY_STYLESHEET)}</style>
  </head>
  <body>
    <header>
      <div class="spread"><h1>${summary.title}</h1><p class="brand">Twotide</p></div>
      <p class="name">${summary.personName}</p>
      <p class="muted">${summary.coverage}</p>
    </header>
    <div class="figures">${summary.figures.map(renderFigure)}</div>
    ${summary.sections.map((section) => renderSection(section, summary.legend))}
    <footer class="small">${summary.disclaimers.map((text) => html`<p>${text}</p>`)}</footer>
  </body>
</html>`;
  return markup.toString();
}
