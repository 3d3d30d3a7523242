// A tier in words, for screen readers, large text and the editor's cards.
import { present } from '../collections';
import { capitalize, formatAmount } from '../format';
import { LABS, withLabUnit, type LabType } from '../labs';
import type { Recheck, Tier } from '../protocol/schema';
import type { Zone } from '../protocol/tiers';
import { spokenBounds } from './bounds';

export const ZONE_NAMES: Record<Zone, string> = {
  below: 'Below range',
  within: 'In range',
  above: 'Above range',
};

export const STOP_AND_CALL = 'Stop the infusion and call the prescriber';

export function changeInWords(change: number, unit: string): string {
  if (change === 0) return 'no change';
  if (Number.isNaN(change)) return 'change not set';
  return `${change > 0 ? 'increase' : 'decrease'} by ${formatAmount(Math.abs(change), unit)}`;
}

export function recheckInWords(recheck: NonNullable<Recheck>): string {
  return recheck === 'nextMorning' ? 'next morning' : `in ${formatAmount(recheck, 'h')}`;
}

export function withCap(amount: string, cap: number | null, unit: string): string {
  return cap === null ? amount : `${amount} (max ${formatAmount(cap, unit)})`;
}

/** What a tier orders, in the order of doing. */
export function tierOrders(tier: Tier): string {
  if (tier.stopAndCall) return STOP_AND_CALL;
  const orders = present([
    tier.bolus !== 0 && `bolus ${withCap(formatAmount(tier.bolus, tier.bolusUnit), tier.bolusCap, 'units')}`,
    tier.holdMinutes !== 0 && `hold ${formatAmount(tier.holdMinutes, 'min')}`,
    changeInWords(tier.rateChange, tier.rateChangeUnit),
    tier.recheckHours !== null && `recheck ${recheckInWords(tier.recheckHours)}`,
  ]);
  return capitalize(orders.join(', '));
}

/** What a tier says beyond its cells: a call, an exception and a note. */
export function tierRemark({ callPrescriber, exception, rateChangeUnit, note }: Tier): string {
  return present([
    callPrescriber && 'Call the prescriber.',
    exception &&
      `In the first ${formatAmount(exception.withinHours, 'h')}, at ${formatAmount(exception.minCurrentRate, 'units/h')} or more, ${changeInWords(exception.rateChange, rateChangeUnit)} instead.`,
    note,
  ]).join(' ');
}

export function tierSentence(tier: Tier, zone: Zone | null, labType: LabType): string {
  const bounds = `${LABS[labType].name} ${withLabUnit(spokenBounds(tier), labType)}`;
  const place = zone ? `, ${ZONE_NAMES[zone].toLowerCase()}` : '';
  return `${bounds}${place}. ${tierOrders(tier)}. ${tierRemark(tier)}`.trimEnd();
}
