import type { Decimal } from '../decimal';
import type { LabType } from '../labs';
import type { Sign } from '../parseNumber';
import type { Recheck, Tier } from '../protocol/schema';
import type { Source } from '../protocol/source';
import type { Zone } from '../protocol/tiers';
import type { RateUnit } from '../units';
import type { Finding } from './findings';
import type { Sex } from './input';

export interface WorkingLine {
  label: string;
  text: string;
}

export type Notice =
  | { kind: 'heavyPatient' }
  | { kind: 'leanWeight'; publishedForActual: boolean }
  | { kind: 'finerStep'; of: 'bolus' | 'rate'; usual: number; used: number }
  | { kind: 'aboveStartingMax'; max: number }
  | { kind: 'betweenRows'; used: Tier; next: Tier }
  | { kind: 'exception'; withinHours: number; applies: boolean }
  | { kind: 'infusionStops' }
  | { kind: 'callPrescriber' }
  | { kind: 'callThreshold'; sign: '<' | '>'; bound: string }
  | { kind: 'tierNote'; text: string }
  | { kind: 'protocolNote'; text: string };

/** A value with the lines that derive it and whatever the reader must be told about it. */
export interface Worked<T> {
  value: T;
  working: WorkingLine[];
  notices: Notice[];
}

export interface Body {
  actualKg: Decimal;
  /** Rounded to 0.1 kg. */
  dosingWeightKg: Decimal;
  basis: 'actual' | 'lean' | 'adjusted' | 'capped' | 'unused';
  stature: { heightCm: Decimal; sex: Sex } | null;
}

export type Bolus =
  { kind: 'none' } | { kind: 'omitted' } | { kind: 'give'; units: Decimal; capApplied: boolean };

export interface Rate {
  unitsPerHour: Decimal;
  unitsPerKgHour: Decimal | null;
  /** A volume never travels without its concentration. */
  pump: { mlPerHour: Decimal; concentration: number } | null;
}

export interface CurrentRate {
  unitsPerHour: Decimal;
  typed: Decimal;
  typedUnit: RateUnit;
}

export interface LabReading {
  sign: Sign;
  value: Decimal;
}

/** What every dose carries. There is no dose without a source. */
interface Sourced {
  source: Source;
  labType: LabType;
  body: Body | null;
  countedFrom: number;
  working: WorkingLine[];
  notices: Notice[];
}

interface Matched extends Sourced {
  lab: LabReading;
  currentRate: CurrentRate;
  tier: Tier;
  zone: Zone;
}

export interface StartingDose extends Sourced {
  kind: 'start';
  bolus: Bolus;
  /** Null where the protocol leaves the starting rate to the order. */
  rate: Rate | null;
  rateCapApplied: boolean;
  recheckHours: number | null;
  recheckAt: number | null;
}

export interface Adjustment extends Matched {
  kind: 'adjust';
  bolus: Bolus;
  holdMinutes: number;
  restartAt: number | null;
  rate: Rate;
  /** The new rate less the current one, in units/h. */
  change: Decimal;
  recheckHours: Recheck;
  recheckAt: number | null;
}

export interface StopOrder extends Matched {
  kind: 'stop';
}

export type CalcResult = StartingDose | Adjustment | StopOrder;

export type Refusal =
  | { kind: 'withheld'; findings: Finding[] }
  | { kind: 'noTier'; findings: Finding[] }
  | { kind: 'question'; withinHours: number };

export type Outcome = CalcResult | Refusal;

export function isResult(outcome: Outcome): outcome is CalcResult {
  return 'source' in outcome;
}

export function findingsOf(outcome: Outcome): Finding[] {
  return 'findings' in outcome ? outcome.findings : [];
}
