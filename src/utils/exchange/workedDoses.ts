// The review sheet's table of doses by weight, from the same arithmetic as the calculator.
import { present } from '../collections';
import { decimal } from '../decimal';
import { bolusOrder } from '../dosing/adjust';
import { basisOf, cappedDose, changedRate, inUnits, type Basis, type Order } from '../dosing/arithmetic';
import { cappedWeight } from '../dosing/dosingWeight';
import type { DosingSettings } from '../dosing/input';
import { rateFor } from '../dosing/parts';
import { startOrders } from '../dosing/start';
import { formatAmount, formatNumber } from '../format';
import type { Protocol, Tier } from '../protocol/schema';
import { printedBounds } from '../wording/bounds';
import { signed } from '../wording/table';

export const SHEET_WEIGHTS = [40, 50, 60, 70, 80, 90, 100, 110, 120, 130, 140, 150] as const;
export const CAPPED_MARK = '*';

/** With more tiers than this, the example new rates give way so that the sheet stays on one page. */
const MOST_TIERS_WITH_EXAMPLES = 10;

export interface WorkedGroup {
  title: string;
  rows: { label: string; cells: string[] }[];
}

export function workedDoses(protocol: Protocol, settings: DosingSettings): WorkedGroup[] {
  const rule = protocol.weightRule;
  const bases = SHEET_WEIGHTS.map((kg) =>
    basisOf(
      { protocol, settings },
      rule?.kind === 'cap' ? cappedWeight(decimal(kg), rule.maxKg).kg : decimal(kg),
    ),
  );
  const row = (label: string, cell: (basis: Basis) => string): WorkedGroup['rows'][number] => ({
    label,
    cells: bases.map(cell),
  });
  const dose =
    (order: Order, of: 'bolus' | 'rate') =>
    (basis: Basis): string => {
      const { units, capApplied } = cappedDose(order, of, basis).value;
      return `${formatNumber(units)}${capApplied ? CAPPED_MARK : ''}`;
    };

  const start = startOrders(protocol);
  const hasRate = start.rate.amount !== 0;
  const { concentration } = basisOf({ protocol, settings }, null);
  const pump = (basis: Basis): string => {
    const rate = rateFor(cappedDose(start.rate, 'rate', basis).value.units, basis, { protocol }).value;
    return formatNumber(rate.pump?.mlPerHour ?? NaN);
  };
  const startRows = present([
    start.bolus.amount !== 0 && row('Bolus, units', dose(start.bolus, 'bolus')),
    hasRate && row('Rate, units/h', dose(start.rate, 'rate')),
    hasRate && concentration !== null && row(`mL/h at ${formatAmount(concentration, 'units/mL')}`, pump),
  ]);

  const withExamples = hasRate && protocol.tiers.length <= MOST_TIERS_WITH_EXAMPLES;
  const tierGroup = (tier: Tier): WorkedGroup => {
    const { rateChange: change, rateChangeUnit: unit } = tier;
    const hold = tier.holdMinutes > 0 ? `Hold ${tier.holdMinutes} min; change` : 'Change';
    const fromStart = (basis: Basis): string =>
      formatNumber(changedRate(cappedDose(start.rate, 'rate', basis).value.units, change, unit, basis).value);
    return {
      title: printedBounds(tier),
      rows: present([
        tier.bolus !== 0 && row('Bolus, units', dose(bolusOrder(tier), 'bolus')),
        change !== 0 &&
          row(`${hold}, units/h`, (basis) => signed(inUnits(change, unit, basis).units.toNumber(), '')),
        change !== 0 && withExamples && row('If at the starting rate', fromStart),
      ]),
    };
  };
  return [{ title: 'Start', rows: startRows }, ...protocol.tiers.map(tierGroup)].filter(
    (group) => group.rows.length > 0,
  );
}
