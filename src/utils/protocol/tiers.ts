// Where tiers lie: against each other, and against the therapeutic range.
import { decimal } from '../decimal';
import type { LabType } from '../labs';
import { REPORTING_STEP } from '../limits';
import type { Bounds, Protocol } from './schema';

export type Zone = 'below' | 'within' | 'above';
export type Seam = 'joined' | 'gap' | 'overlap';

// Bounds have few digits, so comparing them as numbers is exact. Differences are taken as decimals.
export function startOf(tier: Bounds): number {
  return Number(tier.lower ?? -Infinity);
}

export function endOf(tier: Bounds): number {
  return Number(tier.upper ?? Infinity);
}

export function compareBounds(a: Bounds, b: Bounds): number {
  if (startOf(a) === startOf(b)) return Number(a.lowerExclusive) - Number(b.lowerExclusive);
  return startOf(a) - startOf(b);
}

export function seamBetween(previous: Bounds, next: Bounds, labType: LabType): Seam {
  if (compareBounds(previous, next) >= 0) return 'overlap';
  // Sheets print ">126" and then ">200": the first runs until the second starts.
  if (previous.upper === null && next.upper === null) return 'joined';
  if (startOf(next) < endOf(previous)) return 'overlap';
  return decimal(startOf(next)).minus(endOf(previous)).gt(REPORTING_STEP[labType]) ? 'gap' : 'joined';
}

/** The position of the tier that holds the whole therapeutic range, or -1. */
export function targetIndex({ tiers, rangeLow, rangeHigh }: Protocol): number {
  return tiers.findIndex((tier, index) => {
    const end = Number(tier.upper ?? tiers[index + 1]?.lower ?? Infinity);
    return startOf(tier) <= Number(rangeLow) && end >= Number(rangeHigh);
  });
}

/** Each tier's zone. While no tier holds the range, as in a draft, a tier that crosses it has none. */
export function zonesOf(protocol: Protocol): (Zone | null)[] {
  const target = targetIndex(protocol);
  return protocol.tiers.map((tier, index) => {
    if (index === target) return 'within';
    if (index < target || endOf(tier) <= Number(protocol.rangeLow)) return 'below';
    return startOf(tier) >= Number(protocol.rangeHigh) ? 'above' : null;
  });
}
