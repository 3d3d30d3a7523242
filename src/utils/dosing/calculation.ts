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

export function calculationOf(mode: Mode, request: DoseRequest, typing: InputField | null): Calculation {
  const isStart = mode === 'calculate';
  const method = isStart ? startWeightMethod(request) : adjustWeightMethod(request);
  const outcome = isStart ? calculateStart(request) : calculateAdjustment(request);
  const findings = findingsOf(outcome);
  const errors = findings.flatMap((finding) =>
    finding.kind === 'refused' && finding.field !== typing ? [[finding.field, finding.message]] : [],
  );
  return {
    mode,
    request,
    method,
    scale: basisOf(request, readBody(request, method).value?.value.dosingWeightKg ?? null),
    // Adjust waits because "130" passes through "13", and "0.8" through "0".
    result: isResult(outcome) && (isStart || typing === null) ? outcome : null,
    refusal: !isResult(outcome) && typing === null ? outcome : null,
    missing: findings.filter((finding) => finding.kind === 'missing').map((finding) => finding.field),
    errors: Object.fromEntries(errors),
  };
}
