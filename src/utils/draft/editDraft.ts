import type { LabType } from '../labs';
import { splitSign } from '../parseNumber';
import type { TierField } from '../protocol/issues';
import { MODE_UNITS, type DosingMode } from '../protocol/schema';
import { TIER_FIELD_LABELS } from '../wording/fields';
import { tierDraftOf, type Draft, type TierDraft } from './draft';

export function withTiers(draft: Draft, tiers: TierDraft[]): Draft {
  return { ...draft, tiers, rangeLink: null };
}

/** A sheet keeps its units from row to row, so a new tier takes those of the last. */
export function withNewTier(draft: Draft, id: string): Draft {
  const blank = tierDraftOf(id, draft.dosingMode);
  const { bolusUnit, rateChangeUnit } = draft.tiers.at(-1) ?? blank;
  return withTiers(draft, [...draft.tiers, { ...blank, bolusUnit, rateChangeUnit }]);
}

function withoutFlags(unread: TierDraft['unread'], fields: string[]): TierDraft['unread'] {
  return Object.fromEntries(Object.entries(unread).filter(([field]) => !fields.includes(field)));
}

/** Editing a field settles its paste flag. The flag on `lower` stands for both bounds. */
export function withTierChange(draft: Draft, id: string, change: Partial<TierDraft>): Draft {
  const edited = Object.keys(change).map((field) => (field === 'upper' ? 'lower' : field));
  const tiers = draft.tiers.map((tier) =>
    tier.id === id ? { ...tier, unread: withoutFlags(tier.unread, edited), ...change } : tier,
  );
  return withTiers(draft, tiers);
}

/** Settles a paste flag by keeping the cell's own words in the tier's note. */
export function keptAsNote(tier: TierDraft, field: TierField): Partial<TierDraft> {
  const words = `${field === 'note' ? '' : `${TIER_FIELD_LABELS[field]}: `}${tier.unread[field]}`;
  return { note: `${tier.note}\n${words}`.trim(), unread: withoutFlags(tier.unread, [field]) };
}

/** A sign typed with a bound, as in "<35", sets the bound's sign control. */
export function typedBound(side: 'lower' | 'upper', text: string): Partial<TierDraft> {
  const { sign, rest } = splitSign(text);
  const [inclusive, exclusive] = side === 'lower' ? ['≥', '>'] : ['≤', '<'];
  if (sign !== inclusive && sign !== exclusive) return { [side]: text };
  return { [side]: rest, [`${side}Exclusive`]: sign === exclusive };
}

/** Lab values of one test mean nothing in another, so all are cleared. */
export function withLabType(draft: Draft, labType: LabType): Draft {
  const tiers = draft.tiers.map((tier) => ({ ...tier, lower: '', upper: '' }));
  return { ...withTiers(draft, tiers), labType, rangeLow: '', rangeHigh: '', callBelow: '', callAbove: '' };
}

/** Clears each amount whose unit the new mode changes. One with a unit of its own stays. */
export function withDosingMode(draft: Draft, dosingMode: DosingMode): Draft {
  const [from, to] = [MODE_UNITS[draft.dosingMode], MODE_UNITS[dosingMode]];
  return {
    ...draft,
    dosingMode,
    ...(draft.initialBolusUnit === from.bolus && { initialBolus: '', initialBolusUnit: to.bolus }),
    ...(draft.initialInfusionUnit === from.rate && { initialInfusion: '', initialInfusionUnit: to.rate }),
    tiers: draft.tiers.map((tier) => ({
      ...tier,
      ...(tier.bolusUnit === from.bolus && { bolus: '', bolusUnit: to.bolus }),
      ...(tier.rateChangeUnit === from.rate && {
        rateChange: '',
        exceptionChange: '',
        rateChangeUnit: to.rate,
      }),
    })),
  };
}

function countBlanks(draft: Draft): number {
  return [draft, ...draft.tiers].flatMap((part) => Object.values(part)).filter((value) => value === '')
    .length;
}

/** How many typed figures a change of lab type or dosing mode would clear. */
export function countCleared(before: Draft, after: Draft): number {
  return countBlanks(after) - countBlanks(before);
}

export function isEdited(draft: Draft, original: Draft): boolean {
  const content = (version: Draft): string => JSON.stringify({ ...version, rangeLink: null });
  return draft !== original && content(draft) !== content(original);
}
