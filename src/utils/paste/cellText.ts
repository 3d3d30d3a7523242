// The vocabulary that headings and cells share. Patterns apply to normalised text.
import { parseNumber } from '../parseNumber';
import type { AmountUnit, BolusUnit, RateUnit } from '../units';

/** Takes anything that looks like a number. parseNumber then decides whether it is one. */
export const NUMBER = String.raw`([.,]?\d+(?:[., ]\d+)*)`;

const UNITS = '(?:units?|iu|u)';
const PER = '(?: ?/ ?| per )';
export const HOURS = '(?:hours?|hrs?|h)';
export const MINUTES = '(?:minutes?|mins?)';
export const BOLUS_UNIT = `(${UNITS}${PER}kg|${UNITS})`;
export const RATE_UNIT = `((?:${UNITS}${PER}kg|${UNITS}|ml)${PER}${HOURS})`;
export const LAB_NAME = '(?:a?ptt(?: ratio)?|aptr|anti[- ]?(?:factor )?xa(?: level)?)';
export const LAB_UNIT = `(?:seconds?|secs?|s|${UNITS}${PER}ml)`;

export function normalize(cell: string): string {
  return cell
    .toLowerCase()
    .replace(/[‐‑‒–—−]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/\.$/, '');
}

export function bolusUnitOf(words: string): BolusUnit {
  return words.includes('kg') ? 'units/kg' : 'units';
}

export function rateUnitOf(words: string): RateUnit {
  if (words.includes('ml')) return 'mL/h';
  return words.includes('kg') ? 'units/kg/h' : 'units/h';
}

/** The figure as an editor field holds it, or null where the text is not wholly a number. */
export function figureOf(text: string | undefined, unit?: AmountUnit): string | null {
  const parsed = parseNumber(text ?? '', unit);
  return parsed.kind === 'number' ? parsed.printed : null;
}
