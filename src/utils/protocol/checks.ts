// Checks on a single value, shared by a protocol and its tiers.
import { decimal } from '../decimal';
import { formatAmount, formatSpan } from '../format';
import { LABS, type LabType } from '../labs';
import { isOutside, LAB_BOUND, type AmountLimits, type Span } from '../limits';
import { isPerKg, type AmountUnit } from '../units';
import type { Verdict } from './issues';

export function checkSpan(value: number | null, span: Span, unit: string): Verdict {
  return value !== null && isOutside(value, span) && `Must be ${formatSpan(span, unit)}.`;
}

export function checkWhole(value: number | null, span: Span, unit: string): Verdict {
  return checkSpan(value, span, unit) || (!Number.isInteger(value ?? 0) && 'Must be a whole number.');
}

export function checkBound(bound: string | null, labType: LabType): Verdict {
  return bound !== null && checkSpan(Number(bound), LAB_BOUND[labType], LABS[labType].unit);
}

export function checkLength(text: string, most: number): Verdict {
  return text.length > most && `Use at most ${most} characters. This has ${text.length}.`;
}

export function checkAmount(
  amount: number,
  unit: AmountUnit,
  limits: AmountLimits,
  concentration: number | null,
): Verdict {
  if (amount === 0) return null;
  if (unit !== 'mL/h') {
    const verdict = checkSpan(amount, isPerKg(unit) ? limits.perKg : limits.flat, unit);
    return verdict && `${verdict} Is the unit right?`;
  }
  if (concentration === null) return null;
  const units = decimal(amount).times(concentration).toNumber();
  const verdict = checkSpan(units, limits.flat, 'units/h');
  return verdict && `${verdict} This is ${formatAmount(units, 'units/h')}.`;
}

export function checkCap(cap: number | null, amount: number, limits: AmountLimits, unit: string): Verdict {
  if (cap === null) return null;
  if (amount === 0) return cap !== 0 && 'There is no amount for this cap to limit.';
  if (cap === 0) return 'A cap of 0 would cancel the dose. Leave it blank for no cap.';
  return checkSpan(cap, limits.flat, unit);
}
