// The one place where amounts are scaled, rounded and capped, always in that order.
import { decimal, roundTo, ZERO, type Decimal, type Numeric } from '../decimal';
import { formatAmount, formatNumber } from '../format';
import { isPerKg, isWholeUnits, unitsPer, type AmountUnit, type RateUnit, type Scale } from '../units';
import type { DoseRequest } from './input';
import type { Notice, Worked } from './result';

type Quantity = 'bolus' | 'rate';

/** What the arithmetic needs from the patient, the protocol and Options. */
export interface Basis extends Scale {
  steps: Record<Quantity, number>;
}

export interface Order {
  amount: number;
  unit: AmountUnit;
  cap: number | null;
}

const FINER_STEPS = [50, 25];
const LINE_LABELS: Record<Quantity, string> = { bolus: 'Bolus, units', rate: 'Infusion, units/h' };

/** A protocol's own steps and concentration win over Options. */
export function basisOf(
  { protocol, settings }: Pick<DoseRequest, 'protocol' | 'settings'>,
  kg: Decimal | null,
): Basis {
  return {
    kg,
    concentration: protocol.concentration ?? settings.concentration,
    steps: {
      bolus: protocol.bolusRounding ?? settings.rounding,
      rate: protocol.rateRounding ?? settings.rounding,
    },
  };
}

/** An amount in units or units/h, unrounded, with the sum that gives it. */
export function inUnits(amount: Numeric, unit: AmountUnit, scale: Scale): { units: Decimal; sum: string } {
  const factor = unitsPer(unit, scale);
  if (factor === null) throw new Error(`Nothing to convert ${unit} with`);
  const units = decimal(amount).times(factor);
  if (isWholeUnits(unit)) return { units, sum: `${formatNumber(units)}, as printed` };
  const product = isPerKg(unit)
    ? `${formatAmount(factor, 'kg')} × ${formatNumber(amount)}`
    : `${formatAmount(amount, unit)} × ${formatAmount(factor, 'units/mL')}`;
  return { units, sum: `${product} = ${formatNumber(units)}` };
}

interface Rounded {
  units: Decimal;
  remark: string;
  notices: Notice[];
}

/** Rounds what a per-kg amount leads to, on a finer step where the usual one would undo the move from `from`. */
function roundMove(from: Decimal, to: Decimal, unit: AmountUnit, of: Quantity, basis: Basis): Rounded {
  if (!isPerKg(unit)) return { units: to, remark: '', notices: [] };
  const usual = basis.steps[of];
  const keepsDirection = (step: number): boolean =>
    roundTo(to, step).comparedTo(from) === to.comparedTo(from);
  const used = [usual, ...FINER_STEPS].find((step) => step <= usual && keepsDirection(step)) ?? 1;
  const units = roundTo(to, used);
  return {
    units,
    remark: units.eq(to) ? '' : `, rounded to ${formatNumber(units)}`,
    notices: used === usual ? [] : [{ kind: 'finerStep', of, usual, used }],
  };
}

/** A bolus or a starting rate. */
export function cappedDose(
  { amount, unit, cap }: Order,
  of: Quantity,
  basis: Basis,
): Worked<{ units: Decimal; capApplied: boolean }> {
  const raw = inUnits(amount, unit, basis);
  const rounded = roundMove(ZERO, raw.units, unit, of, basis);
  const limit = decimal(cap ?? Infinity);
  const capApplied = rounded.units.gt(limit);
  const text = `${raw.sum}${rounded.remark}${capApplied ? `, capped at ${formatNumber(limit)}` : ''}`;
  return {
    value: { units: capApplied ? limit : rounded.units, capApplied },
    working: [{ label: LINE_LABELS[of], text }],
    notices: rounded.notices,
  };
}

/** The rate after a tier's change, in units/h. */
export function changedRate(current: Decimal, change: number, unit: RateUnit, basis: Basis): Worked<Decimal> {
  const label = 'New rate, units/h';
  if (change === 0) {
    return { value: current, working: [{ label, text: `${formatNumber(current)}, unchanged` }], notices: [] };
  }
  const size = inUnits(Math.abs(change), unit, basis);
  const rises = Math.sign(change) === 1;
  const sum = rises ? current.plus(size.units) : current.minus(size.units);
  const terms = `${formatNumber(current)} ${rises ? '+' : '−'} ${formatNumber(size.units)}`;
  const sizeLine = { label: `${rises ? 'Increase' : 'Decrease'}, units/h`, text: size.sum };
  if (sum.lt(0)) {
    return {
      value: ZERO,
      working: [sizeLine, { label, text: `${terms} is less than 0, so 0` }],
      notices: [],
    };
  }
  const { units, remark, notices } = roundMove(current, sum, unit, 'rate', basis);
  return {
    value: units,
    working: [sizeLine, { label, text: `${terms} = ${formatNumber(sum)}${remark}` }],
    notices,
  };
}
