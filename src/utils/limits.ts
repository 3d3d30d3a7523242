// Every numeric guard, with its reason. They catch slips; none is a published clinical figure.
import type { LabType } from './labs';

export interface Span {
  min: number;
  max: number;
}

/** False for NaN, so that a field that could not be read is reported once, as unreadable. */
export function isOutside(value: number, span: Span): boolean {
  return value < span.min || value > span.max;
}

/** The nomograms are for adults. Beyond these, a digit or the unit is wrong. */
export const WEIGHT_KG: Span = { min: 20, max: 300 };
export const HEIGHT_CM: Span = { min: 120, max: 230 };

/** Outside this, weight and height were probably typed into each other's field. */
export const USUAL_BMI: Span = { min: 12, max: 70 };

/** Some sites cap the dosing weight, which a published table cannot know. */
export const HEAVY_DOSING_KG = 150;

/** A value outside `accepted` comes from another test or lost its decimal mark. One outside `usual` is confirmed. */
export const LAB_VALUE: Record<LabType, { accepted: Span; usual: Span }> = {
  aPTT: { accepted: { min: 10, max: 400 }, usual: { min: 20, max: 200 } },
  // Exactly 0 is where typing "0.8" begins.
  antiXa: { accepted: { min: 0, max: 4 }, usual: { min: Number.EPSILON, max: 2 } },
  aPTTRatio: { accepted: { min: 0.5, max: 15 }, usual: { min: 0.7, max: 8 } },
};

/** In units/h. A low figure is likely in another unit; a high one likely has a digit too many. */
export const CURRENT_RATE = { usual: { min: 100, max: 4000 }, usualPerKg: 40, accepted: 12000 } as const;

/** Bounds outside these belong to another lab type. */
export const LAB_BOUND: Record<LabType, Span> = {
  aPTT: { min: 10, max: 200 },
  antiXa: { min: 0, max: 2 },
  aPTTRatio: { min: 0.5, max: 10 },
};

/** Laboratories report in these steps, so rows printed this far apart leave no gap. */
export const REPORTING_STEP: Record<LabType, number> = { aPTT: 1, antiXa: 0.01, aPTTRatio: 0.1 };

export interface AmountLimits {
  perKg: Span;
  flat: Span;
}

/** These catch a flat figure typed as per-kg, and the reverse. */
export const BOLUS: AmountLimits = { perKg: { min: 1, max: 150 }, flat: { min: 200, max: 20000 } };
export const STARTING_RATE: AmountLimits = { perKg: { min: 1, max: 50 }, flat: { min: 100, max: 5000 } };
export const RATE_CHANGE: AmountLimits = { perKg: { min: 0.1, max: 10 }, flat: { min: 10, max: 1000 } };

/** A longer hold is a stop, which the prescriber decides. */
export const HOLD_MINUTES: Span = { min: 0, max: 240 };

/** Catches minutes typed as hours. */
export const RECHECK_HOURS: Span = { min: 1, max: 24 };

/** An exception covers the early days of treatment: a week at most. */
export const EXCEPTION_HOURS: Span = { min: 1, max: 168 };

/** A coarser step would outweigh the dose that it rounds. */
export const BOLUS_ROUNDING: Span = { min: 1, max: 1000 };
export const RATE_ROUNDING: Span = { min: 1, max: 500 };

/** In units/mL. Catches the content of the whole bag typed as its concentration. */
export const CONCENTRATION: Span = { min: 10, max: 2000 };

/** A lower cap would bind nearly every adult, so it is a lost digit. */
export const WEIGHT_CAP_KG: Span = { min: 50, max: 300 };

/** These catch a percentage typed as a factor, and the reverse. */
export const ADJUSTMENT_FACTOR: Span = { min: 0.1, max: 1 };
export const ADJUSTMENT_THRESHOLD_PERCENT: Span = { min: 100, max: 200 };

/** Longer than any real figure, and short enough to be stored as a JSON number without loss. */
export const NUMBER_CHARACTERS = 14;

/** A name fits a picker, and a note fits a result. */
export const NAME_CHARACTERS = 60;
export const NOTE_CHARACTERS = 500;

/** These keep every screen quick, and stop a wrong file before it is read. */
export const MAX_TIERS = 30;
export const MAX_PROTOCOLS = 500;
export const MAX_FILE_BYTES = 1_000_000;

/** After this long away, whoever picks up the phone may have another patient in mind. */
export const BACKGROUND_LIMIT_MS = 10 * 60 * 1000;
