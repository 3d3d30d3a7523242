import type { TierDraft } from '../draft/draft';
import { splitSign, type Sign } from '../parseNumber';
import { figureOf, LAB_NAME, LAB_UNIT, normalize } from './cellText';

export type PastedBounds = Partial<Pick<TierDraft, 'lower' | 'lowerExclusive' | 'upper' | 'upperExclusive'>>;

const REWRITES: readonly [RegExp, string][] = [
  [new RegExp(`^${LAB_NAME} ?`), ''],
  [/ ?\((?:goal|target|therapeutic)(?: range)?\)$/, ''],
  [new RegExp(String.raw`(\d) ?${LAB_UNIT}\b`, 'g'), '$1'],
  [/^(.*) (?:or|and) (?:less|lower|below|under)$/, '≤$1'],
  [/^(.*) (?:or|and) (?:more|greater|higher|above|over)$/, '≥$1'],
  [/^(?:less than or equal to|up to|at most)/, '≤'],
  [/^(?:(?:greater|more) than or equal to|at least)/, '≥'],
  [/^(?:below|under)/, '<'],
  [/^(?:above|over)/, '>'],
];

function readEnd(text: string, signs: Sign[]): { figure: string; exclusive: boolean } | null {
  const { sign, rest } = splitSign(text);
  const figure = figureOf(rest);
  return figure !== null && signs.includes(sign) ? { figure, exclusive: sign === '<' || sign === '>' } : null;
}

/** "<35", "35–45", "46 to 70", "≥ 1,0". A lone number could be either end, so it is not read. */
export function readBoundsCell(cell: string): PastedBounds | null {
  const text = REWRITES.reduce(
    (rest, [pattern, replacement]) => rest.replace(pattern, replacement),
    normalize(cell),
  );
  const [first = '', second, ...surplus] = text.split(/ ?- ?| to /);
  const isSpan = second !== undefined;
  const lower = readEnd(first, isSpan ? ['=', '≥', '>'] : ['≥', '>']);
  const upper = readEnd(second ?? first, isSpan ? ['=', '≤', '<'] : ['≤', '<']);
  const isWhole = isSpan ? lower && upper && surplus.length === 0 : (lower ?? upper);
  if (!isWhole) return null;
  return {
    ...(lower && { lower: lower.figure, lowerExclusive: lower.exclusive }),
    ...(upper && { upper: upper.figure, upperExclusive: upper.exclusive }),
  };
}
