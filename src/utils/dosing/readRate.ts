import type { Decimal } from '../decimal';
import { formatAmount, formatRounded } from '../format';
import { CURRENT_RATE } from '../limits';
import { parseNumber } from '../parseNumber';
import { isPerKg, RATE_UNITS, unitsPer, type RateUnit, type Scale } from '../units';
import { doubt, refused, unread, type Reading } from './findings';
import type { Entry } from './input';
import type { CurrentRate } from './result';

function whyUnusual(rate: Decimal, typedUnit: RateUnit, kg: Decimal | null): string | null {
  const stated = `A current rate of ${formatAmount(rate, 'units/h')}`;
  if (rate.lt(CURRENT_RATE.usual.min)) {
    const others = RATE_UNITS.filter((unit) => unit !== typedUnit).join(' or ');
    return `${stated} is very low. Is the figure in ${others}?`;
  }
  if (kg !== null && rate.gt(kg.times(CURRENT_RATE.usualPerKg))) {
    return `${stated} is ${formatRounded(rate.div(kg), 0.1)} units/kg/h, which is very high. Check the pump and the weight.`;
  }
  return rate.gt(CURRENT_RATE.usual.max) ? `${stated} is very high. Check it against the pump.` : null;
}

export function readRate({ text, unit }: Entry<RateUnit>, scale: Scale): Reading<CurrentRate> {
  const parsed = parseNumber(text, unit);
  if (parsed.kind !== 'number') return unread('currentRate', parsed);
  const factor = unitsPer(unit, scale);
  if (factor === null) {
    // A missing weight is already reported at its own field.
    if (isPerKg(unit)) return { value: null, findings: [] };
    return refused('currentRate', 'A rate in mL/h needs the bag concentration. Set it in Options.');
  }
  const unitsPerHour = parsed.value.times(factor);
  if (unitsPerHour.gt(CURRENT_RATE.accepted)) {
    const limit = formatAmount(CURRENT_RATE.accepted, 'units/h');
    return refused('currentRate', `This is more than ${limit}. Check the figure and its unit.`);
  }
  const message = whyUnusual(unitsPerHour, unit, scale.kg);
  return {
    value: { unitsPerHour, typed: parsed.value, typedUnit: unit },
    findings: message ? [doubt('currentRate', message)] : [],
  };
}

/** The units in which a doubted figure would be an ordinary rate. */
export function likelyRateUnits({ text }: Entry<RateUnit>, scale: Scale): RateUnit[] {
  return RATE_UNITS.filter((unit) => {
    const { value, findings } = readRate({ text, unit }, scale);
    return value !== null && findings.length === 0;
  });
}
