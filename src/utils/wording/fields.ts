import type { ProtocolField, TierField } from '../protocol/issues';
import type { DosingMode } from '../protocol/schema';

// Both lists are in the order of the editor's form, which decides the error that Save goes to.
export const FIELD_LABELS: Record<ProtocolField, string> = {
  name: 'Name',
  rangeLow: 'Range low',
  rangeHigh: 'Range high',
  initialBolus: 'Initial bolus',
  initialInfusion: 'Initial infusion',
  initialMaxBolus: 'Initial bolus cap',
  initialMaxInfusion: 'Initial infusion cap',
  firstCheckHours: 'First check after',
  tiers: 'Tiers',
  indication: 'Indication',
  sourceCitation: 'Your site’s citation',
  note: 'Note on every result',
  callBelow: 'Call if less than',
  callAbove: 'Call if more than',
  bolusRounding: 'Round boluses to',
  rateRounding: 'Round rates to',
  concentration: 'Bag concentration',
  weightCapKg: 'Weight cap',
  adjustmentFactor: 'Adjustment factor',
  adjustmentThreshold: 'Applies above',
};

export const TIER_FIELD_LABELS: Record<TierField, string> = {
  lower: 'Lower bound',
  upper: 'Upper bound',
  bolus: 'Bolus',
  bolusCap: 'Bolus cap',
  action: 'Rate change',
  rateChange: 'Size of change',
  holdMinutes: 'Hold',
  recheckHours: 'Recheck',
  note: 'Note',
  exceptionHours: 'In the first',
  exceptionRate: 'At a rate of at least',
  exceptionChange: 'Change instead by',
};

export const MODE_NAMES: Record<DosingMode, string> = { weight: 'Weight-based', flat: 'Flat' };
