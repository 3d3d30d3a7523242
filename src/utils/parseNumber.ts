import { decimal, type Decimal } from './decimal';
import { NUMBER_CHARACTERS } from './limits';
import { isWholeUnits, type AmountUnit } from './units';

export type ParsedNumber =
  | { kind: 'blank' }
  | { kind: 'refused'; message: string }
  /** `printed` keeps trailing zeros, for lab bounds. */
  | { kind: 'number'; value: Decimal; printed: string };

export type Sign = '=' | '<' | '≤' | '>' | '≥';

const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^[1-9]\d{0,2}([,\s]\d{3})+(\.\d+)?$/;
const DECIMALS_OR_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

function refused(message: string): ParsedNumber {
  return { kind: 'refused', message };
}

function accepted(digits: string): ParsedNumber {
  const printed = digits.replace(/^\./, '0.').replace(/\.$/, '');
  return { kind: 'number', value: decimal(printed), printed };
}

function whyMalformed(text: string): string {
  if (/^[-−–+]/.test(text)) return 'Type the number without a plus or minus sign.';
  if (/[^\d.,\s]/.test(text)) return 'Use only digits and one decimal mark.';
  if (/\s/.test(text)) return 'There is a space inside the number.';
  return /\d/.test(text) ? 'There is more than one decimal mark.' : 'There are no digits.';
}

function whyAmbiguous(text: string, unit: AmountUnit): string {
  const mark = text.includes('.') ? 'point' : 'comma';
  const advice = isWholeUnits(unit) ? 'Type it without the point.' : `For ${unit}, use at most two decimals.`;
  return `“${text}” is ambiguous: the ${mark} may mark decimals or thousands. ${advice}`;
}

/**
 * The one parser behind every numeric field. It reads all of the text or none of it.
 * `unit` is given for amounts of heparin. In whole units (units, units/h) a comma or a space may group thousands.
 */
export function parseNumber(typed: string, unit?: AmountUnit): ParsedNumber {
  const text = typed.trim();
  if (text === '') return { kind: 'blank' };
  if (text.length > NUMBER_CHARACTERS) return refused('This is too long to be read as a number.');
  if (unit && isWholeUnits(unit) && GROUPED.test(text)) return accepted(text.replace(/[,\s]/g, ''));
  // In a per-kg field this stops a flat "5,000" from passing as 5 units/kg.
  if (unit && DECIMALS_OR_THOUSANDS.test(text)) return refused(whyAmbiguous(text, unit));
  if (!PLAIN.test(text)) return refused(whyMalformed(text));
  // "01" is what "0.1" becomes when the point is missed.
  if (/^0\d/.test(text)) return refused('This starts with 0. Is a decimal mark missing?');
  return accepted(text.replace(',', '.'));
}

const SIGNS: readonly [RegExp, Sign][] = [
  [/^\s*(<=|≤)/, '≤'],
  [/^\s*(>=|≥)/, '≥'],
  [/^\s*(<|less than)/i, '<'],
  [/^\s*(>|more than|greater than)/i, '>'],
];

/** Splits "<35" or "more than 200" into its sign and the text of its number. */
export function splitSign(typed: string): { sign: Sign; rest: string } {
  const found = SIGNS.find(([pattern]) => pattern.test(typed));
  return found
    ? { sign: found[1], rest: typed.replace(found[0], '').trimStart() }
    : { sign: '=', rest: typed };
}
