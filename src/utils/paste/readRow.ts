import { present } from '../collections';
import type { TierDraft } from '../draft/draft';
import type { TierField } from '../protocol/issues';
import { readBoundsCell } from './boundsCell';
import type { Column, ColumnKind } from './columns';
import { combine, readOrderCell, type PastedOrders, type Unread } from './orderCell';

export interface PastedRow {
  orders: PastedOrders;
  unread: TierDraft['unread'];
  causes: Unread[];
}

const FLAGGED_FIELD: Record<ColumnKind, TierField> = {
  bounds: 'lower',
  bolus: 'bolus',
  cap: 'bolusCap',
  hold: 'holdMinutes',
  change: 'action',
  recheck: 'recheckHours',
  note: 'note',
  unknown: 'note',
};

export function rowText(cells: string[]): string {
  return present(cells.map((cell) => cell.trim())).join(' | ');
}

/** Merged cells, or a decimal comma among commas, put cells under the wrong heading. */
function isMisaligned(cells: string[], columns: Column[], delimiter: string): boolean {
  if (delimiter === ',') return cells.length !== columns.length;
  const lacking = columns
    .slice(cells.length)
    .filter((column) => column.heading !== '' && column.kind !== 'note');
  return lacking.length > 0 || rowText(cells.slice(columns.length)) !== '';
}

function readCell(cell: string, column: Column): PastedOrders | Unread {
  if (column.kind === 'unknown') return 'words';
  return column.kind === 'bounds' ? (readBoundsCell(cell) ?? 'words') : readOrderCell(cell, column);
}

/** `skipped` holds the columns of other lab tests. */
export function readRow(cells: string[], columns: Column[], skipped: Column[], delimiter: string): PastedRow {
  const row: PastedRow = { orders: {}, unread: {}, causes: [] };
  for (const [index, column] of columns.entries()) {
    const cell = cells[index]?.trim();
    if (!cell || skipped.includes(column)) continue;
    const read = readCell(cell, column);
    const combined = typeof read === 'string' ? null : combine(row.orders, read);
    if (combined) {
      row.orders = combined;
    } else if (column.kind === 'note' && read === 'words') {
      row.orders.note = present([row.orders.note, cell]).join(' ');
    } else {
      const field = FLAGGED_FIELD[column.kind];
      const text = column.kind === 'unknown' ? present([column.heading, cell]).join(': ') : cell;
      row.unread[field] = present([row.unread[field], text]).join('; ');
      if (typeof read === 'string') row.causes.push(read);
    }
  }

  const { action, bolus, holdMinutes } = row.orders;
  // A stop has no figures to misplace, unless its row also gives some.
  const doubtful =
    action === 'stop'
      ? bolus || holdMinutes || cells.length > columns.length
      : isMisaligned(cells, columns, delimiter);
  return doubtful ? { orders: {}, unread: { action: rowText(cells) }, causes: [] } : row;
}
