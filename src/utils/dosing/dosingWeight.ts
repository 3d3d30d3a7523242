import { decimal, roundTo, ZERO, type Decimal } from '../decimal';
import { formatAmount, formatNumber, formatRounded } from '../format';
import type { WeightRule } from '../protocol/schema';
import { CM_PER } from '../units';
import type { DoseRequest, Sex } from './input';
import type { Body, WorkingLine } from './result';

export type WeightMethod = WeightRule | { kind: 'actual' } | { kind: 'lean' } | { kind: 'unused' };
type Stature = NonNullable<Body['stature']>;

export interface DosingWeight {
  kg: Decimal;
  basis: Body['basis'];
  working: WorkingLine[];
}

// Janmahasatian et al. 2005.
const LEAN_NUMERATOR = 9270;
const LEAN: Record<Sex, { base: number; perBmi: number }> = {
  male: { base: 6680, perBmi: 216 },
  female: { base: 8780, perBmi: 244 },
};

// Devine 1974.
const IDEAL = { baseKg: { male: 50, female: 45.5 }, baseInches: 60, kgPerInch: 2.3 } as const;

const hundredths = (value: Decimal): string => formatRounded(value, 0.01);
const tenths = (value: Decimal): string => formatRounded(value, 0.1);

/** A protocol's own rule wins over the basis that the user chose. */
export function weightMethodOf(
  { protocol, input, settings }: DoseRequest,
  usesWeight: boolean,
): WeightMethod {
  if (!usesWeight) return { kind: 'unused' };
  return protocol.weightRule ?? { kind: input.weightBasis ?? settings.weightBasis };
}

export function needsStature(
  method: WeightMethod,
): method is Extract<WeightMethod, { kind: 'lean' | 'adjusted' }> {
  return method.kind === 'lean' || method.kind === 'adjusted';
}

export function bodyMassIndex(kg: Decimal, heightCm: Decimal): Decimal {
  return kg.div(heightCm.div(100).pow(2));
}

export function leanWeight(actualKg: Decimal, { heightCm, sex }: Stature): DosingWeight {
  const { base, perBmi } = LEAN[sex];
  const bmi = bodyMassIndex(actualKg, heightCm);
  const kg = actualKg.times(LEAN_NUMERATOR).div(bmi.times(perBmi).plus(base));
  const metres = formatRounded(heightCm.div(100), 0.0001);
  const divisor = `(${formatNumber(base)} + ${perBmi} × ${hundredths(bmi)})`;
  const working = [
    { label: 'BMI', text: `${hundredths(actualKg)} kg ÷ (${metres} m)² = ${hundredths(bmi)}` },
    {
      label: 'Lean weight (Janmahasatian 2005)',
      text: `${formatNumber(LEAN_NUMERATOR)} × ${hundredths(actualKg)} ÷ ${divisor} = ${tenths(kg)} kg`,
    },
  ];
  return { kg, basis: 'lean', working };
}

export function idealWeight({ heightCm, sex }: Stature): { kg: Decimal; line: WorkingLine } {
  const surplus = heightCm.div(CM_PER.in).minus(IDEAL.baseInches);
  const inches = surplus.isNegative() ? ZERO : surplus;
  const kg = inches.times(IDEAL.kgPerInch).plus(IDEAL.baseKg[sex]);
  const text = `${IDEAL.baseKg[sex]} + ${IDEAL.kgPerInch} × ${hundredths(inches)} in above ${IDEAL.baseInches} = ${hundredths(kg)} kg`;
  return { kg, line: { label: 'Ideal weight (Devine 1974)', text } };
}

export function adjustedWeight(
  actualKg: Decimal,
  stature: Stature,
  { factor, thresholdPercent }: Extract<WeightRule, { kind: 'adjusted' }>,
): DosingWeight {
  const ideal = idealWeight(stature);
  const working = (text: string): WorkingLine[] => [
    ideal.line,
    { label: 'Adjusted weight, set by this protocol', text },
  ];
  if (actualKg.lte(ideal.kg.times(thresholdPercent).div(100))) {
    const text = `Not more than ${thresholdPercent}% of ideal, so the actual weight is used`;
    return { kg: actualKg, basis: 'actual', working: working(text) };
  }
  const kg = actualKg.minus(ideal.kg).times(factor).plus(ideal.kg);
  const sum = `${hundredths(ideal.kg)} + ${factor} × (${hundredths(actualKg)} − ${hundredths(ideal.kg)})`;
  return {
    kg,
    basis: 'adjusted',
    working: working(`More than ${thresholdPercent}% of ideal: ${sum} = ${tenths(kg)} kg`),
  };
}

export function cappedWeight(actualKg: Decimal, maxKg: number): DosingWeight {
  const capped = roundTo(actualKg, 0.1).gt(maxKg);
  const text = `${tenths(actualKg)} kg, ${capped ? 'capped at' : 'within the cap of'} ${formatAmount(maxKg, 'kg')}`;
  const working = [{ label: 'Weight cap, set by this protocol', text }];
  return capped
    ? { kg: decimal(maxKg), basis: 'capped', working }
    : { kg: actualKg, basis: 'actual', working };
}
