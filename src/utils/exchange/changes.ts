import { capitalize, formatAmount } from '../format';
import type { Protocol, Tier } from '../protocol/schema';
import { printedBounds } from '../wording/bounds';
import { allFacts, type Fact } from '../wording/protocol';
import { changeInWords, recheckInWords, STOP_AND_CALL, tierOrders, tierRemark } from '../wording/tiers';

export interface Change {
  label: string;
  before: string;
  after: string;
}

const NONE = 'None';

function protocolCells(protocol: Protocol): Fact[] {
  return [
    { label: 'Name', value: protocol.name },
    ...allFacts(protocol),
    { label: 'Citation', value: protocol.sourceCitation },
    { label: 'Adapted from', value: protocol.copiedFromName ?? '' },
  ];
}

function tierCells(tier: Tier): Fact[] {
  const amount = (value: number | null, unit: string): string => (value ? formatAmount(value, unit) : '');
  const change = tier.stopAndCall ? STOP_AND_CALL : changeInWords(tier.rateChange, tier.rateChangeUnit);
  return [
    { label: 'bounds', value: printedBounds(tier) },
    { label: 'bolus', value: amount(tier.bolus, tier.bolusUnit) },
    { label: 'bolus cap', value: amount(tier.bolusCap, 'units') },
    { label: 'hold', value: amount(tier.holdMinutes, 'min') },
    { label: 'change', value: capitalize(change) },
    {
      label: 'recheck',
      value: tier.recheckHours === null ? '' : capitalize(recheckInWords(tier.recheckHours)),
    },
    { label: 'note', value: tierRemark(tier) },
  ];
}

function compareCells(before: Fact[], after: Fact[], prefix: string = ''): Change[] {
  const valueIn = (cells: Fact[], label: string): string =>
    cells.find((cell) => cell.label === label)?.value ?? '';
  const labels = [...new Set([...before, ...after].map((cell) => cell.label))];
  return labels
    .filter((label) => valueIn(before, label) !== valueIn(after, label))
    .map((label) => ({
      label: prefix + label,
      before: valueIn(before, label) || NONE,
      after: valueIn(after, label) || NONE,
    }));
}

function compareTiers(before: Tier[], after: Tier[]): Change[] {
  const label = (tier: Tier): string => `Row ${printedBounds(tier)}`;
  const whole = (tier: Tier): string => `${tierOrders(tier)}. ${tierRemark(tier)}`.trimEnd();
  // With as many rows as before, moved bounds are edits. Otherwise rows are told by their bounds.
  const partners = after.map((tier, index) =>
    before.length === after.length ? before[index] : before.find((old) => label(old) === label(tier)),
  );
  const removed = before.filter((tier) => !partners.includes(tier));
  return [
    ...removed.map((tier) => ({ label: `${label(tier)}, removed`, before: whole(tier), after: NONE })),
    ...after.flatMap((tier, index) => {
      const partner = partners[index];
      if (!partner) return [{ label: `${label(tier)}, added`, before: NONE, after: whole(tier) }];
      return compareCells(tierCells(partner), tierCells(tier), `${label(tier)}, `);
    }),
  ];
}

/** What differs between two versions of a protocol, cell by cell. */
export function changesBetween(before: Protocol, after: Protocol): Change[] {
  return [
    ...compareCells(protocolCells(before), protocolCells(after)),
    ...compareTiers(before.tiers, after.tiers),
  ];
}
