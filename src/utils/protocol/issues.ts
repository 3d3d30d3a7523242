export type ProtocolField =
  | 'name'
  | 'rangeLow'
  | 'rangeHigh'
  | 'initialBolus'
  | 'initialInfusion'
  | 'initialMaxBolus'
  | 'initialMaxInfusion'
  | 'firstCheckHours'
  | 'tiers'
  | 'indication'
  | 'sourceCitation'
  | 'note'
  | 'callBelow'
  | 'callAbove'
  | 'bolusRounding'
  | 'rateRounding'
  | 'concentration'
  | 'weightCapKg'
  | 'adjustmentFactor'
  | 'adjustmentThreshold';

export type TierField =
  | 'lower'
  | 'upper'
  | 'action'
  | 'rateChange'
  | 'holdMinutes'
  | 'bolus'
  | 'bolusCap'
  | 'recheckHours'
  | 'note'
  | 'exceptionHours'
  | 'exceptionRate'
  | 'exceptionChange';

/** Something that stops a protocol from being saved, and the field to show it beside. */
export type Issue =
  | { tierId: null; field: ProtocolField; message: string }
  | { tierId: string; field: TierField; message: string };

/** A check's message, or nothing where the check passes. */
export type Verdict = string | false | null | undefined;

function failed<Field extends string>(
  verdicts: Partial<Record<Field, Verdict>>,
): { field: Field; message: string }[] {
  const entries = Object.entries(verdicts) as [Field, Verdict][];
  return entries.flatMap(([field, message]) => (message ? [{ field, message }] : []));
}

export function protocolIssues(verdicts: Partial<Record<ProtocolField, Verdict>>): Issue[] {
  return failed(verdicts).map((issue) => ({ tierId: null, ...issue }));
}

export function tierIssues(tierId: string, verdicts: Partial<Record<TierField, Verdict>>): Issue[] {
  return failed(verdicts).map((issue) => ({ tierId, ...issue }));
}
