import { UNKNOWN } from '../format';
import { memoize } from '../memoize';
import { tierIssues, type Issue } from '../protocol/issues';
import type { Bounds, Tier } from '../protocol/schema';
import { compareBounds } from '../protocol/tiers';
import { NO_BOUNDS } from '../protocol/validateTiers';
import type { TierDraft, TierText } from './draft';
import { FieldReader } from './fieldReader';

type Orders = Pick<
  Tier,
  'bolus' | 'bolusCap' | 'holdMinutes' | 'rateChange' | 'recheckHours' | 'exception' | 'callPrescriber'
>;

const NO_ORDERS: Orders = {
  bolus: 0,
  bolusCap: null,
  holdMinutes: 0,
  rateChange: 0,
  recheckHours: null,
  exception: null,
  callPrescriber: false,
};

export function movesRate({ action }: TierDraft): boolean {
  return action === 'increase' || action === 'decrease';
}

export function hasException(draft: TierDraft): boolean {
  return (
    movesRate(draft) && `${draft.exceptionHours}${draft.exceptionRate}${draft.exceptionChange}`.trim() !== ''
  );
}

export function hasReadableBounds(tier: Bounds): boolean {
  return tier.lower !== UNKNOWN && tier.upper !== UNKNOWN;
}

function readBounds(draft: TierDraft, read: FieldReader<TierText>): Bounds {
  const upper = read.optionalBound('upper');
  const lower = read.optionalBound('lower') ?? (upper === null ? read.refuse('lower', NO_BOUNDS) : null);
  return {
    lower,
    lowerExclusive: lower !== null && draft.lowerExclusive,
    upper,
    upperExclusive: upper !== null && draft.upperExclusive,
  };
}

function readOrders(draft: TierDraft, read: FieldReader<TierText>): Orders {
  const change = (field: TierText): number =>
    (draft.action === 'decrease' ? -1 : 1) * read.figure(field, draft.rateChangeUnit);
  const rateChange = movesRate(draft) ? change('rateChange') : draft.action === 'none' ? 0 : NaN;
  if (movesRate(draft) && rateChange === 0)
    read.refuse('rateChange', 'Enter a size above 0, or choose No change.');
  return {
    bolus: read.optionalFigure('bolus', draft.bolusUnit) ?? 0,
    bolusCap: read.optionalFigure('bolusCap', 'units'),
    holdMinutes: read.optionalFigure('holdMinutes') ?? 0,
    rateChange,
    recheckHours: draft.nextMorning ? 'nextMorning' : read.optionalFigure('recheckHours'),
    callPrescriber: draft.callPrescriber,
    exception: hasException(draft)
      ? {
          withinHours: read.figure('exceptionHours'),
          minCurrentRate: read.figure('exceptionRate', 'units/h'),
          rateChange: change('exceptionChange'),
        }
      : null,
  };
}

interface TierReading {
  tier: Tier;
  issues: Issue[];
}

// A keystroke changes one tier, so the others keep their reading.
export const readTierDraft = memoize((draft: TierDraft): TierReading => {
  const read = new FieldReader<TierText>(draft);
  const stopAndCall = draft.action === 'stop';
  const tier: Tier = {
    id: draft.id,
    ...readBounds(draft, read),
    ...(stopAndCall ? NO_ORDERS : readOrders(draft, read)),
    bolusUnit: draft.bolusUnit,
    rateChangeUnit: draft.rateChangeUnit,
    stopAndCall,
    note: draft.note.trim(),
  };
  const unread = Object.entries(draft.unread).map(([field, text]) => [
    field,
    `Pasted as “${text}”, which was not understood.`,
  ]);
  const issues = tierIssues(draft.id, {
    action: draft.action === null && 'Choose what this tier does to the rate.',
    ...read.problems,
    ...Object.fromEntries(unread),
  });
  return { tier, issues };
});

/** Orders tiers by their bounds. One whose bounds cannot be read yet keeps its place. */
export function sortedTiers(tiers: TierDraft[]): TierDraft[] {
  const isPlaceable = (draft: TierDraft): boolean => hasReadableBounds(readTierDraft(draft).tier);
  const queue = tiers
    .filter(isPlaceable)
    .sort((a, b) => compareBounds(readTierDraft(a).tier, readTierDraft(b).tier));
  return tiers.map((draft) => (isPlaceable(draft) ? (queue.shift() ?? draft) : draft));
}
