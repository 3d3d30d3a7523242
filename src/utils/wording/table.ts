// A protocol's tiers as cells, for the table on screen and on paper.
import { present } from '../collections';
import { formatAmount } from '../format';
import { LABS } from '../labs';
import type { Protocol, Tier } from '../protocol/schema';
import { zonesOf, type Zone } from '../protocol/tiers';
import { printedBounds } from './bounds';
import { tierOrders, tierRemark, tierSentence, withCap } from './tiers';

export interface Heading {
  title: string;
  unit: string;
}

export interface TableRow {
  id: string;
  zone: Zone | null;
  bounds: string;
  /** One for each heading after the first, or null where `orders` spans them all. */
  cells: string[] | null;
  orders: string;
  remark: string;
  sentence: string;
}

type Column = Heading & { cell: (tier: Tier) => string };

export const EMPTY_CELL = '–';

/** The unit for a heading, or none where the rows differ and each cell must carry its own. */
function sharedUnit(units: string[]): string {
  return new Set(units).size === 1 ? (units[0] ?? '') : '';
}

export function signed(change: number, unit: string): string {
  const sign = change > 0 ? '+' : change < 0 ? '−' : '';
  return `${sign}${formatAmount(Math.abs(change), unit)}`;
}

function recheckCell({ recheckHours }: Tier): string {
  if (recheckHours === 'nextMorning') return 'Next morning';
  return formatAmount(recheckHours ?? NaN, 'h');
}

function columnsOf(tiers: Tier[]): Column[] {
  const bolusUnits = tiers.filter((tier) => tier.bolus !== 0).map((tier) => tier.bolusUnit);
  const bolusUnit = sharedUnit(bolusUnits);
  const changeUnit = sharedUnit(
    tiers.filter((tier) => tier.rateChange !== 0).map((tier) => tier.rateChangeUnit),
  );
  return present<Column>([
    bolusUnits.length > 0 && {
      title: 'Bolus',
      unit: bolusUnit,
      cell: (tier) =>
        tier.bolus === 0
          ? EMPTY_CELL
          : withCap(formatAmount(tier.bolus, bolusUnit ? '' : tier.bolusUnit), tier.bolusCap, 'units'),
    },
    tiers.some((tier) => tier.holdMinutes !== 0) && {
      title: 'Hold',
      unit: 'min',
      cell: (tier) => (tier.holdMinutes === 0 ? EMPTY_CELL : formatAmount(tier.holdMinutes, '')),
    },
    {
      title: 'Change',
      unit: changeUnit,
      cell: (tier) =>
        tier.rateChange === 0 ? 'None' : signed(tier.rateChange, changeUnit ? '' : tier.rateChangeUnit),
    },
    { title: 'Recheck', unit: '', cell: recheckCell },
  ]);
}

export function tableOf(protocol: Protocol): { headings: Heading[]; rows: TableRow[] } {
  const columns = columnsOf(protocol.tiers);
  const zones = zonesOf(protocol);
  const lab = LABS[protocol.labType];
  return {
    headings: [{ title: lab.name, unit: lab.unit }, ...columns],
    rows: protocol.tiers.map((tier, index) => {
      const zone = zones[index] ?? null;
      return {
        id: tier.id,
        zone,
        bounds: printedBounds(tier),
        cells: tier.stopAndCall ? null : columns.map((column) => column.cell(tier)),
        orders: tierOrders(tier),
        remark: tierRemark(tier),
        sentence: tierSentence(tier, zone, protocol.labType),
      };
    }),
  };
}
