import { fail, succeed, type Attempt } from '../attempt';
import { tierDraftOf, type Draft, type TierDraft } from '../draft/draft';
import { sortedTiers } from '../draft/readTierDraft';
import { formatNumber } from '../format';
import { LABS } from '../labs';
import { MAX_FILE_BYTES, MAX_TIERS } from '../limits';
import type { BolusUnit, RateUnit } from '../units';
import { readBoundsCell } from './boundsCell';
import { readRow, rowText } from './readRow';
import { splitTable } from './splitTable';

/** The author's answer for figures whose unit the table never states. */
export interface StatedUnits {
  bolusUnit: BolusUnit | null;
  rateUnit: RateUnit | null;
}

export interface PastedTable {
  tiers: TierDraft[];
  /** Titles, footnotes and other tests' columns, so that nothing is dropped unseen. */
  leftOut: string[];
  unitsWanted: (keyof StatedUnits)[];
}

export const NO_STATED_UNITS: StatedUnits = { bolusUnit: null, rateUnit: null };

/** A ruling line, or a lone cell that holds no bounds, such as a footnote. */
function isAside(cells: string[]): boolean {
  const filled = cells.filter((cell) => /[^\s:=-]/.test(cell));
  return filled.length < 2 && readBoundsCell(filled.join('')) === null;
}

/** Reads tiers copied from a spreadsheet or a Word table. What it does not wholly understand, it flags. */
export function pasteTable(
  text: string,
  { labType, dosingMode }: Pick<Draft, 'labType' | 'dosingMode'>,
  stated: StatedUnits = NO_STATED_UNITS,
): Attempt<PastedTable> {
  if (text.length > MAX_FILE_BYTES) return fail('The text is larger than 1 MB. Copy the table alone.');
  const split = splitTable(text);
  if (!split.ok) return split;
  const { delimiter, preamble } = split.value;
  const columns = split.value.columns.map((column) => ({
    ...column,
    bolusUnit: column.bolusUnit ?? stated.bolusUnit,
    rateUnit: column.rateUnit ?? stated.rateUnit,
  }));

  const labColumns = columns.filter((column) => column.kind === 'bounds');
  const skipped = labColumns.filter((column) => (column.labType ?? labType) !== labType);
  if (skipped.length === labColumns.length) {
    const heading = labColumns[0]?.heading;
    return fail(
      `The table is headed “${heading}”, but this protocol uses ${LABS[labType].name}. Change the lab type first.`,
    );
  }
  const withFigure = columns.find((column) => /\d/.test(column.heading) && column.kind !== 'unknown');
  if (withFigure) {
    return fail(
      `The heading “${withFigure.heading}” holds a figure, which would be lost. Take it out of the heading and enter it by hand.`,
    );
  }

  const body = split.value.rows.filter((cells) => !isAside(cells));
  if (body.length === 0) return fail('There are no rows under the headings.');
  if (body.length > MAX_TIERS) {
    return fail(
      `The table has ${formatNumber(body.length)} rows. A protocol has at most ${MAX_TIERS} tiers.`,
    );
  }
  const rows = body.map((cells) => readRow(cells, columns, skipped, delimiter));
  const tiers = rows.map(({ orders, unread }, index) => ({
    ...tierDraftOf(`p${index + 1}`, dosingMode),
    ...orders,
    unread,
    sheetWords: unread,
  }));
  return succeed({
    tiers: sortedTiers(tiers),
    leftOut: [
      ...[...preamble, ...split.value.rows.filter(isAside)].map(rowText),
      ...skipped.map((column) => `The column “${column.heading}”`),
    ],
    unitsWanted: (['bolusUnit', 'rateUnit'] as const).filter((unit) =>
      rows.some((row) => row.causes.includes(unit)),
    ),
  });
}
