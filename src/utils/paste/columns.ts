import type { LabType } from '../labs';
import type { BolusUnit, RateUnit } from '../units';
import {
  BOLUS_UNIT,
  bolusUnitOf,
  HOURS,
  LAB_NAME,
  MINUTES,
  normalize,
  RATE_UNIT,
  rateUnitOf,
} from './cellText';

export type ColumnKind = 'bounds' | 'bolus' | 'cap' | 'hold' | 'change' | 'recheck' | 'note' | 'unknown';

/** What a heading says about the cells under it. */
export interface Column {
  heading: string;
  kind: ColumnKind;
  labType: LabType | null;
  bolusUnit: BolusUnit | null;
  rateUnit: RateUnit | null;
  timeUnit: 'minutes' | 'hours' | 'days' | null;
}

// The first match wins: "Repeat bolus" is a bolus, and "Repeat aPTT" a recheck.
const KINDS: readonly [ColumnKind, RegExp][] = [
  [
    'unknown',
    /\b(?:new|max|maximum|current|initial|starting) (?:rate|infusion)|\b(?:initial|starting|loading) bolus/,
  ],
  ['cap', /^(?:max|maximum|cap)\b|^bolus (?:max|maximum|cap)\b/],
  ['bolus', /bolus/],
  ['hold', /hold|stop|pause/],
  ['recheck', /check|repeat|next|redraw/],
  ['note', /note|comment|remark|instruction/],
  ['change', /change|rate\b|adjust|infusion|action|dose|drip/],
  ['bounds', new RegExp(`${LAB_NAME}|\\b(?:xa|ratio|level|result|range|value|lab|bounds?)\\b`)],
];

const LAB_NAMES: readonly [LabType, RegExp][] = [
  ['aPTTRatio', /\bratio\b|aptr|apttr/],
  ['antiXa', /xa\b/],
  ['aPTT', /ptt/],
];

const TIME_UNITS: readonly [NonNullable<Column['timeUnit']>, RegExp][] = [
  ['minutes', new RegExp(`\\b${MINUTES}\\b`)],
  ['hours', new RegExp(`(?:^|[ (])${HOURS}\\b`)],
  ['days', /\bdays?\b/],
];

// The lookahead keeps "units/lb" or "units per day" from being read as "units".
const wholeUnit = (unit: string): RegExp => new RegExp(`\\b${unit}\\b(?! ?/| per )`);
const BOLUS_HEADING = wholeUnit(BOLUS_UNIT);
const RATE_HEADING = wholeUnit(RATE_UNIT);

function firstMatch<T>(table: readonly [T, RegExp][], text: string): T | null {
  return table.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

export function timeUnitIn(text: string): Column['timeUnit'] {
  return firstMatch(TIME_UNITS, text);
}

export function columnOf(heading: string): Column {
  const text = normalize(heading);
  const bolusWords = BOLUS_HEADING.exec(text)?.[1];
  const rateWords = RATE_HEADING.exec(text)?.[1];
  return {
    heading: heading.trim(),
    kind: firstMatch(KINDS, text) ?? 'unknown',
    labType: firstMatch(LAB_NAMES, text),
    bolusUnit: bolusWords ? bolusUnitOf(bolusWords) : null,
    rateUnit: rateWords ? rateUnitOf(rateWords) : null,
    timeUnit: timeUnitIn(text),
  };
}
