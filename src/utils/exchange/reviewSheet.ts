import { present } from '../collections';
import { basisOf } from '../dosing/arithmetic';
import type { DosingSettings } from '../dosing/input';
import { formatDateTime, formatNumber } from '../format';
import type { Protocol } from '../protocol/schema';
import { sourceOf } from '../protocol/source';
import { allFacts, CONFIRM_BANNER, TABLE_CONVENTIONS } from '../wording/protocol';
import { reviewStatus, sourceLines, sourceTag } from '../wording/source';
import { tableOf, type Heading, type TableRow } from '../wording/table';
import { markup, type Markup } from './markup';
import { reviewSheetStyle, type Density } from './reviewSheetStyle';
import { CAPPED_MARK, SHEET_WEIGHTS, workedDoses, type WorkedGroup } from './workedDoses';

const MOST_ROWS_IN_ONE_COLUMN = 12;

function densityOf(protocol: Protocol, rows: TableRow[], groups: WorkedGroup[]): Density {
  const columns = rows.length > MOST_ROWS_IN_ONE_COLUMN ? 2 : 1;
  const linesOf = (texts: string[], perLine: number): number =>
    texts.reduce((sum, text) => sum + Math.ceil(text.length / perLine), 0);
  const remarks = linesOf(
    rows.map((row) => row.remark),
    100 / columns,
  );
  const facts = linesOf(
    allFacts(protocol).map((fact) => fact.value),
    42,
  );
  const source =
    linesOf([...sourceLines(sourceOf(protocol)), protocol.publication?.provenance ?? ''], 56) + 1;
  return {
    tableLines: (rows.length + remarks) / columns + groups.flatMap((group) => group.rows).length,
    proseLines: Math.max(facts, source),
  };
}

function tierTable(headings: Heading[], rows: TableRow[]): Markup {
  const span = headings.length - 1;
  const body = rows.map(
    (row) =>
      markup`<tbody class="${row.zone ?? ''}"><tr><th>${row.bounds}${row.zone === 'within' && ' (target)'}</th>${
        row.cells?.map((cell) => markup`<td>${cell}</td>`) ??
        markup`<td colspan="${span}"><b>${row.orders}</b></td>`
      }</tr>${row.remark !== '' && markup`<tr><td></td><td class="remark" colspan="${span}">${row.remark}</td></tr>`}</tbody>`,
  );
  const head = headings.map(({ title, unit }) => markup`<th>${title} <small>${unit}</small></th>`);
  return markup`<table><thead><tr>${head}</tr></thead>${body}</table>`;
}

function tierSection(headings: Heading[], rows: TableRow[]): Markup {
  const half = Math.ceil(rows.length / 2);
  const tables =
    rows.length > MOST_ROWS_IN_ONE_COLUMN
      ? markup`<div class="pair">${tierTable(headings, rows.slice(0, half))}${tierTable(headings, rows.slice(half))}</div>`
      : tierTable(headings, rows);
  return markup`<h2>Adjustment</h2>${tables}<p class="quiet">${TABLE_CONVENTIONS}</p>`;
}

function doseSection(protocol: Protocol, settings: DosingSettings, groups: WorkedGroup[]): Markup {
  const { steps } = basisOf({ protocol, settings }, null);
  const body = groups.map(
    ({ title, rows }) =>
      markup`<tbody>${rows.map(
        ({ label, cells }, index) =>
          markup`<tr><th>${index === 0 && title}</th><td class="quiet">${label}</td>${cells.map((cell) => markup`<td class="figure">${cell}</td>`)}</tr>`,
      )}</tbody>`,
  );
  const weight = protocol.weightRule?.kind === 'adjusted' ? 'Dosing weight (after adjustment)' : 'Weight';
  const method = present([
    `${CAPPED_MARK} Cap applied.`,
    `Per-kg boluses are rounded to the nearest ${formatNumber(steps.bolus)} units and per-kg rates to the nearest ${formatNumber(steps.rate)} units/h.`,
    protocol.tiers.length > 0 &&
      'Add a per-kg change to the current rate, then round the sum, more finely if that would undo the change.',
    'Flat amounts are not rounded.',
  ]);
  return markup`<h2>Worked doses</h2><table class="doses"><thead><tr><th colspan="2">${weight}, kg</th>${SHEET_WEIGHTS.map(
    (kg) => markup`<th class="figure">${kg}</th>`,
  )}</tr></thead>${body}</table><p class="quiet">${method.join(' ')}</p>`;
}

/** A page for two checkers to sign, which also serves as the ward's paper fallback. */
export function reviewSheetHtml(protocol: Protocol, settings: DosingSettings, now: number): string {
  const source = sourceOf(protocol);
  const { headings, rows } = tableOf(protocol);
  const groups = workedDoses(protocol, settings);
  const { publication } = protocol;
  const signature = (who: string): Markup =>
    markup`<div class="signature"><span>${who}: name and role</span><span>Signature</span><span>Date</span></div>`;
  return markup`<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${protocol.name} ${source.checkCode}</title>${reviewSheetStyle(densityOf(protocol, rows, groups))}</head><body>
<header><div><span class="quiet">Tierline review sheet · Unfractionated heparin, adults only</span><h1>${protocol.name}</h1></div>
<div class="code"><span class="quiet">Check code</span><b>${source.checkCode}</b></div></header>
<div class="pair"><section><h2>Protocol</h2><dl>${allFacts(protocol).map(({ label, value }) => markup`<dt>${label}</dt><dd>${value}</dd>`)}</dl></section>
<section><h2>Source: ${sourceTag(source)}</h2>${sourceLines(source).map((line) => markup`<p>${line}</p>`)}
${publication !== undefined && markup`<p class="quiet">Table version ${publication.tableVersion}. ${publication.provenance}</p>`}
<p><strong>${reviewStatus(source)}.</strong></p></section></div>
${rows.length > 0 && tierSection(headings, rows)}
${doseSection(protocol, settings, groups)}
<section class="signatures"><h2>Checked against the original, independently, by</h2>${signature('First checker')}${signature('Second checker')}
<footer class="quiet">${CONFIRM_BANNER}. Check code ${source.checkCode}. Printed ${formatDateTime(new Date(now).toISOString())}.</footer></section>
</body></html>`.html;
}
