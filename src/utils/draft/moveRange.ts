// When a reagent lot moves the range, the no-change tier and its neighbours' adjoining bounds move with it.
import { decimal } from '../decimal';
import { parseNumber } from '../parseNumber';
import type { Tier } from '../protocol/schema';
import { seamBetween } from '../protocol/tiers';
import type { Draft, Neighbour, RangeLink } from './draft';
import { hasReadableBounds, readTierDraft, sortedTiers } from './readTierDraft';

function equals(bound: string | null, typed: string): bound is string {
  const parsed = parseNumber(typed);
  return bound !== null && parsed.kind === 'number' && parsed.value.eq(bound);
}

function findLink(draft: Draft): RangeLink | false {
  const tiers = sortedTiers(draft.tiers)
    .map((tier) => readTierDraft(tier).tier)
    .filter(hasReadableBounds);
  const joined = (previous: Tier, next: Tier): boolean =>
    seamBetween(previous, next, draft.labType) === 'joined';
  const neighbour = (id: string, bound: string | null, edge: string): Neighbour | null =>
    bound === null ? null : { id, offset: decimal(bound).minus(edge).toFixed() };

  for (const [index, tier] of tiers.entries()) {
    if (tier.rateChange !== 0 || !equals(tier.lower, draft.rangeLow) || !equals(tier.upper, draft.rangeHigh))
      continue;
    const [below, above] = [tiers[index - 1], tiers[index + 1]];
    return {
      tierId: tier.id,
      below: below && joined(below, tier) ? neighbour(below.id, below.upper, tier.lower) : null,
      above: above && joined(tier, above) ? neighbour(above.id, above.lower, tier.upper) : null,
    };
  }
  return false;
}

export function withRangeEnd(draft: Draft, end: 'rangeLow' | 'rangeHigh', text: string): Draft {
  const rangeLink = draft.rangeLink ?? findLink(draft);
  const parsed = parseNumber(text);
  if (!rangeLink || parsed.kind !== 'number') return { ...draft, [end]: text, rangeLink };

  const [own, adjoining, neighbour] =
    end === 'rangeLow'
      ? (['lower', 'upper', rangeLink.below] as const)
      : (['upper', 'lower', rangeLink.above] as const);
  const tiers = draft.tiers.map((tier) => {
    if (tier.id === rangeLink.tierId) return { ...tier, [own]: parsed.printed };
    if (tier.id === neighbour?.id)
      return { ...tier, [adjoining]: parsed.value.plus(neighbour.offset).toFixed() };
    return tier;
  });
  return { ...draft, [end]: text, rangeLink, tiers };
}
