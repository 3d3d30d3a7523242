import { decimal, type Decimal } from './decimal';

export const BOLUS_UNITS = ['units/kg', 'units'] as const;
export const RATE_UNITS = ['units/h', 'units/kg/h', 'mL/h'] as const;

export type BolusUnit = (typeof BOLUS_UNITS)[number];
export type RateUnit = (typeof RATE_UNITS)[number];
export type AmountUnit = BolusUnit | RateUnit;
export type WeightUnit = 'kg' | 'lb';
export type HeightUnit = 'cm' | 'in';
export type UnitSystem = 'SI' | 'British';

export const KG_PER: Record<WeightUnit, Decimal> = { kg: decimal(1), lb: decimal('0.45359237') };
export const CM_PER: Record<HeightUnit, Decimal> = { cm: decimal(1), in: decimal('2.54') };

export const BODY_UNITS: Record<UnitSystem, { weight: WeightUnit; height: HeightUnit }> = {
  SI: { weight: 'kg', height: 'cm' },
  British: { weight: 'lb', height: 'in' },
};

/** What turns a per-kg or mL/h amount into units. */
export interface Scale {
  kg: Decimal | null;
  concentration: number | null;
}

export function isPerKg(unit: AmountUnit): boolean {
  return unit === 'units/kg' || unit === 'units/kg/h';
}

export function isWholeUnits(unit: AmountUnit): boolean {
  return unit === 'units' || unit === 'units/h';
}

/** Units (or units/h) in one of the given unit, or null while the weight or the bag is unknown. */
export function unitsPer(unit: AmountUnit, scale: Scale): Decimal | null {
  if (isWholeUnits(unit)) return decimal(1);
  if (isPerKg(unit)) return scale.kg;
  return scale.concentration === null ? null : decimal(scale.concentration);
}
