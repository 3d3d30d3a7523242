import type { Sign } from '../parseNumber';
import type { Protocol } from '../protocol/schema';
import type { Settings, WeightBasis } from '../settings';
import type { HeightUnit, RateUnit, WeightUnit } from '../units';

/** Text exactly as typed, with the unit that stood in the field at the time. */
export interface Entry<Unit> {
  text: string;
  unit: Unit;
}

export type Sex = 'male' | 'female';
export type InputField = 'weight' | 'height' | 'sex' | 'currentRate' | 'labValue';

export interface CalcInput {
  weight: Entry<WeightUnit>;
  height: Entry<HeightUnit>;
  sex: Sex | null;
  /** Null follows the default in Options. */
  weightBasis: WeightBasis | null;
  noBoluses: boolean;
  currentRate: Entry<RateUnit>;
  /** The unit that the rate field shows, which may differ from the one it was typed in. */
  shownRateUnit: RateUnit;
  labValue: string;
  /** From the sign control. A sign in the text itself wins. */
  labSign: Sign;
  /** Whether heparin began within the hours that a tier's exception names. */
  startedRecently: boolean | null;
  /** Keys of the unusual values that the user has confirmed. */
  confirmed: readonly string[];
}

export const EMPTY_INPUT: CalcInput = {
  weight: { text: '', unit: 'kg' },
  height: { text: '', unit: 'cm' },
  sex: null,
  weightBasis: null,
  noBoluses: false,
  currentRate: { text: '', unit: 'units/h' },
  shownRateUnit: 'units/h',
  labValue: '',
  labSign: '=',
  startedRecently: null,
  confirmed: [],
};

export interface InputActions {
  /** A keystroke: the field counts as half-typed until it settles. */
  type: (field: InputField, change: Partial<CalcInput>) => void;
  /** A tap, which is complete at once. */
  choose: (change: Partial<CalcInput>) => void;
  settle: () => void;
}

export type DosingSettings = Pick<Settings, 'unitSystem' | 'rounding' | 'weightBasis' | 'concentration'>;

/** Everything that a dose depends on, the time included. */
export interface DoseRequest {
  protocol: Protocol;
  input: CalcInput;
  settings: DosingSettings;
  now: number;
}
