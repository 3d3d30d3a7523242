import BigNumber from 'bignumber.js';

const Exact = BigNumber.clone({ DECIMAL_PLACES: 30, ROUNDING_MODE: BigNumber.ROUND_HALF_UP });

export type Decimal = BigNumber;
export type Numeric = Decimal | number | string;

export function decimal(value: Numeric): Decimal {
  return new Exact(value);
}

export const ZERO: Decimal = decimal(0);

/** The nearest multiple of the step. Exactly halfway rounds up. */
export function roundTo(value: Decimal, step: number): Decimal {
  return value.div(step).integerValue().times(step);
}
