import type { Scale } from '../units';
import { adjustWeightMethod, calculateAdjustment } from './adjust';
import { basisOf } from './arithmetic';
import type { WeightMethod } from './dosingWeight';
import type { DoseRequest, InputField } from './input';
import { readBody } from './readBody';
import { findingsOf, isResult, type CalcResult, type Refusal } from './result';
import { calculateStart, startWeightMethod } from './start';

export type Mode = 'calculate' | 'adjust';

/** All that a screen shows, derived in one step so that no part can lag behind another. */
export interface Calculation {
  mode: Mode;
  request: DoseRequest;
  method: WeightMethod;
  scale: Scale;
  /** Both are null while the answer waits for typing to end. */
  result: CalcResult | null;
  refusal: Refusal | null;
  missing: InputField[];
  errors: Partial<Record<InputField, string>>;
}

export function calculationOf(mode: Mode, request: DoseRequest): Calculation {
  const isStart = mode === 'calculate';
  const method = isStart ? startWeightMethod(request) : adjustWeightMethod(request);
  const outcome = isStart ? calculateStart(request) : calculateAdjustment(request);
  const findings = findingsOf(outcome);
  const errors = findings.flatMap((finding) =>
    finding.kind === 'refused' ? [[finding.field, finding.message]] : [],
  );
  return {
    mode,
    request,
    method,
    scale: basisOf(request, readBody(request, method).value?.value.dosingWeightKg ?? null),
    result: isResult(outcome) ? outcome : null,
    refusal: isResult(outcome) ? null : outcome,
    missing: findings.filter((finding) => finding.kind === 'missing').map((finding) => finding.field),
    errors: Object.fromEntries(errors),
  };
}

/** What may be shown of a calculation before typing in `typing` has ended. */
export function whileTyping(calculation: Calculation, typing: InputField): Calculation {
  const { mode, result, errors } = calculation;
  return {
    ...calculation,
    // Adjust waits because "130" passes through "13", and "0.8" through "0".
    result: mode === 'adjust' ? null : result,
    refusal: null,
    errors: Object.fromEntries(Object.entries(errors).filter(([field]) => field !== typing)),
  };
}
