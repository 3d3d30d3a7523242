// The parts that a starting dose and an adjustment have in common.
import { present } from '../collections';
import { roundTo, type Decimal } from '../decimal';
import { formatAmount, formatNumber } from '../format';
import type { AmountUnit } from '../units';
import { cappedDose, type Basis, type Order } from './arithmetic';
import type { DoseRequest } from './input';
import type { Bolus, Notice, Rate, Worked, WorkingLine } from './result';

type Remarks = Pick<Worked<unknown>, 'working' | 'notices'>;

function setBy(protocolsOwn: number | null): string {
  return protocolsOwn === null ? 'set in Options' : 'set by this protocol';
}

export function minutesAfter(time: number, minutes: number): number {
  return time + Math.round(minutes * 60_000);
}

export function bolusFor(order: Order, basis: Basis, { input }: DoseRequest): Worked<Bolus> {
  if (order.amount === 0) return { value: { kind: 'none' }, working: [], notices: [] };
  if (input.noBoluses) {
    const working = [{ label: 'Bolus', text: 'Omitted, because “No boluses” is on' }];
    return { value: { kind: 'omitted' }, working, notices: [] };
  }
  const dose = cappedDose(order, 'bolus', basis);
  return { ...dose, value: { kind: 'give', ...dose.value } };
}

/** A rate in every unit that can be known. */
export function rateFor(
  unitsPerHour: Decimal,
  { kg, concentration }: Basis,
  { protocol }: Pick<DoseRequest, 'protocol'>,
): Worked<Rate> {
  const rate: Rate = { unitsPerHour, unitsPerKgHour: kg && roundTo(unitsPerHour.div(kg), 0.1), pump: null };
  if (concentration === null) return { value: rate, working: [], notices: [] };
  const exact = unitsPerHour.div(concentration);
  const mlPerHour = roundTo(exact, 0.1);
  const bag = `${formatAmount(concentration, 'units/mL')} (${setBy(protocol.concentration)})`;
  const text = `${formatNumber(unitsPerHour)} ÷ ${bag} = ${formatNumber(mlPerHour)}`;
  return {
    value: { ...rate, pump: { mlPerHour, concentration } },
    working: [{ label: 'Pump, mL/h', text: exact.eq(mlPerHour) ? text : `${text}, to the nearest 0.1` }],
    notices: [],
  };
}

function roundingLines(units: AmountUnit[], { steps }: Basis, { protocol }: DoseRequest): WorkingLine[] {
  const line = (label: string, step: number, own: number | null): WorkingLine => ({
    label,
    text: `To the nearest ${formatNumber(step)}, ${setBy(own)}`,
  });
  return present([
    units.includes('units/kg') && line('Bolus rounding', steps.bolus, protocol.bolusRounding),
    units.includes('units/kg/h') && line('Rate rounding', steps.rate, protocol.rateRounding),
  ]);
}

/** Joins the parts' working and notices, then adds the rounding that `units` called for and the protocol's note. */
export function remarksOf(
  parts: (Remarks | null)[],
  units: AmountUnit[],
  basis: Basis,
  request: DoseRequest,
): Remarks {
  const { note } = request.protocol;
  return {
    working: [...present(parts).flatMap((part) => part.working), ...roundingLines(units, basis, request)],
    notices: present<Notice>([
      ...present(parts).flatMap((part) => part.notices),
      note !== '' && { kind: 'protocolNote', text: note },
    ]),
  };
}
