import * as limits from '../limits';
import { printedBounds } from '../wording/bounds';
import { checkAmount, checkBound, checkCap, checkLength, checkSpan, checkWhole } from './checks';
import { protocolIssues, tierIssues, type Issue, type Verdict } from './issues';
import type { Protocol, Tier } from './schema';
import { endOf, seamBetween, startOf, targetIndex, zonesOf, type Zone } from './tiers';

export const NO_BOUNDS = 'Enter a lower bound, an upper bound or both.';

function checkExtent(tier: Tier): Verdict {
  if (tier.lower === null && tier.upper === null) return NO_BOUNDS;
  const excludesItsOnlyValue = startOf(tier) === endOf(tier) && (tier.lowerExclusive || tier.upperExclusive);
  return (
    (startOf(tier) > endOf(tier) || excludesItsOnlyValue) &&
    'This tier holds no values: its lower bound must be below its upper bound.'
  );
}

function checkSeam(previous: Tier, tier: Tier, { labType }: Protocol): Verdict {
  const seam = seamBetween(previous, tier, labType);
  if (seam === 'overlap') return `Overlaps the ${printedBounds(previous)} tier.`;
  return seam === 'gap' && `Leaves a gap after the ${printedBounds(previous)} tier.`;
}

/** Empty tiers, gaps and overlaps: what the editor shows while the author is still typing. */
export function layoutIssues(protocol: Protocol): Issue[] {
  return protocol.tiers.flatMap((tier, index) => {
    const previous = protocol.tiers[index - 1];
    return tierIssues(tier.id, {
      lower: checkExtent(tier) || (previous && checkSeam(previous, tier, protocol)),
    });
  });
}

function checkChange(change: number, tier: Tier, { concentration }: Protocol): Verdict {
  return checkAmount(Math.abs(change), tier.rateChangeUnit, limits.RATE_CHANGE, concentration);
}

function checkRecheck({ recheckHours, stopAndCall }: Tier): Verdict {
  if (recheckHours === null)
    return !stopAndCall && 'Enter the hours until the recheck, or choose next morning.';
  if (stopAndCall) return 'A tier that stops the infusion has no recheck.';
  return checkSpan(Number(recheckHours), limits.RECHECK_HOURS, 'h');
}

function valueIssues(tier: Tier, protocol: Protocol): Issue[] {
  const givesOrders = [tier.bolus, tier.holdMinutes, tier.rateChange].some((amount) => amount !== 0);
  return tierIssues(tier.id, {
    lower: checkBound(tier.lower, protocol.labType),
    upper: checkBound(tier.upper, protocol.labType),
    action: tier.stopAndCall && givesOrders && 'A tier that stops the infusion has no bolus, hold or change.',
    rateChange: checkChange(tier.rateChange, tier, protocol),
    holdMinutes: checkWhole(tier.holdMinutes, limits.HOLD_MINUTES, 'min'),
    bolus: checkAmount(tier.bolus, tier.bolusUnit, limits.BOLUS, null),
    bolusCap: checkCap(tier.bolusCap, tier.bolus, limits.BOLUS, 'units'),
    recheckHours: checkRecheck(tier),
    note: checkLength(tier.note, limits.NOTE_CHARACTERS),
  });
}

function exceptionIssues(tier: Tier, protocol: Protocol): Issue[] {
  const { exception } = tier;
  if (exception === null) return [];
  return tierIssues(tier.id, {
    exceptionHours: checkWhole(exception.withinHours, limits.EXCEPTION_HOURS, 'h'),
    exceptionRate: checkSpan(exception.minCurrentRate, limits.STARTING_RATE.flat, 'units/h'),
    exceptionChange:
      exception.rateChange * tier.rateChange <= 0
        ? 'An exception must move the rate the same way as its tier.'
        : checkChange(exception.rateChange, tier, protocol),
  });
}

function directionIssues(tier: Tier, zone: Zone): Issue[] {
  const cannot = (what: string): string =>
    `${zone === 'within' ? 'The tier that holds' : `A tier ${zone}`} the range cannot ${what}.`;
  const mayRaise = zone === 'below';
  const mayLower = zone === 'above';
  return tierIssues(tier.id, {
    action:
      (!mayRaise && tier.rateChange > 0 && cannot('increase the rate')) ||
      (!mayLower && tier.rateChange < 0 && cannot('decrease the rate')) ||
      (!mayLower && tier.stopAndCall && cannot('stop the infusion')),
    holdMinutes: !mayLower && tier.holdMinutes > 0 && cannot('hold the infusion'),
    bolus: !mayRaise && tier.bolus > 0 && cannot('give a bolus'),
  });
}

export function validateTiers(protocol: Protocol): Issue[] {
  const { tiers } = protocol;
  if (tiers.length === 0) return [];
  if (tiers.length > limits.MAX_TIERS) {
    return protocolIssues({ tiers: `A protocol has at most ${limits.MAX_TIERS} tiers.` });
  }
  const zones = zonesOf(protocol);
  const hasRange = Number(protocol.rangeLow) < Number(protocol.rangeHigh);
  return [
    ...layoutIssues(protocol),
    ...tiers.flatMap((tier, index) => {
      const zone = zones[index];
      return [
        ...valueIssues(tier, protocol),
        ...(zone ? directionIssues(tier, zone) : []),
        ...exceptionIssues(tier, protocol),
      ];
    }),
    ...protocolIssues({
      tiers:
        (new Set(tiers.map((tier) => tier.id)).size < tiers.length && 'Two tiers share an id.') ||
        (hasRange &&
          targetIndex(protocol) < 0 &&
          'One tier must contain the whole therapeutic range, with no rate change.'),
    }),
  ];
}
