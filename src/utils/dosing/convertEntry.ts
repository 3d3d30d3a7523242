// Switching units changes only what a field shows. The dose is still worked from what was typed,
// so the rounding of a converted figure can never change it.
import { roundTo, type Decimal } from '../decimal';
import { parseNumber } from '../parseNumber';
import { unitsPer, type RateUnit, type Scale } from '../units';
import type { CalcInput, Entry } from './input';

/** Text that is no number stays as it is, and so stays visible and refused. */
function convert(text: string, ratio: Decimal, step: number, unit?: RateUnit): string {
  const parsed = parseNumber(text, unit);
  return parsed.kind === 'number' ? roundTo(parsed.value.times(ratio), step).toFixed() : text;
}

export function measureIn<Unit extends string>(
  entry: Entry<Unit>,
  unit: Unit,
  per: Record<Unit, Decimal>,
): string {
  return entry.unit === unit ? entry.text : convert(entry.text, per[entry.unit].div(per[unit]), 0.1);
}

/** The rate in the wanted unit, or as typed while the weight or the bag that converts it is unknown. */
export function rateIn(entry: Entry<RateUnit>, unit: RateUnit, scale: Scale): Entry<RateUnit> {
  const from = unitsPer(entry.unit, scale);
  const to = unitsPer(unit, scale);
  if (entry.unit === unit || from === null || to === null) return entry;
  return { text: convert(entry.text, from.div(to), 0.01, entry.unit), unit };
}

export function rateTypedAs(text: string, unit: RateUnit): Partial<CalcInput> {
  return { currentRate: { text, unit }, shownRateUnit: unit };
}

/** A rate that cannot be converted is cleared, never read in the new unit. */
export function rateSwitchedTo(entry: Entry<RateUnit>, unit: RateUnit, scale: Scale): Partial<CalcInput> {
  const converts = entry.text.trim() !== '' && rateIn(entry, unit, scale).unit === unit;
  return converts ? { shownRateUnit: unit } : rateTypedAs('', unit);
}
