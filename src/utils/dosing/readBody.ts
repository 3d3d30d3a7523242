import { present } from '../collections';
import { decimal, roundTo, type Decimal } from '../decimal';
import { formatAmount, formatRounded, formatWeight } from '../format';
import { HEAVY_DOSING_KG, HEIGHT_CM, isOutside, USUAL_BMI, WEIGHT_KG, type Span } from '../limits';
import { parseNumber } from '../parseNumber';
import { BODY_UNITS, CM_PER, KG_PER } from '../units';
import {
  adjustedWeight,
  bodyMassIndex,
  cappedWeight,
  leanWeight,
  needsStature,
  type DosingWeight,
  type WeightMethod,
} from './dosingWeight';
import { doubt, missing, refused, unread, type Reading } from './findings';
import type { DoseRequest } from './input';
import type { Body, Notice, Worked, WorkingLine } from './result';

const METRIC_PER = { ...KG_PER, ...CM_PER };
const METRIC_SPAN: Record<'weight' | 'height', Span> = { weight: WEIGHT_KG, height: HEIGHT_CM };

/** The weight in kg or the height in cm, unrounded. */
function readMeasure(field: 'weight' | 'height', { input, settings }: DoseRequest): Reading<Decimal> {
  const parsed = parseNumber(input[field].text);
  if (parsed.kind !== 'number') return unread(field, parsed);
  const value = parsed.value.times(METRIC_PER[input[field].unit]);
  const span = METRIC_SPAN[field];
  if (!isOutside(value.toNumber(), span)) return { value, findings: [] };
  // Rounded inward, so that both figures in the message are themselves accepted.
  const unit = BODY_UNITS[settings.unitSystem][field];
  const inTenths = (limit: number): number => decimal(limit).times(10).div(METRIC_PER[unit]).toNumber();
  const [min, max] = [Math.ceil(inTenths(span.min)) / 10, Math.floor(inTenths(span.max)) / 10];
  return refused(field, `Enter a ${field} of ${min} to ${max} ${unit}.`);
}

function weighingLine(actualKg: Decimal, { input }: DoseRequest): WorkingLine {
  const kg = roundTo(actualKg, 0.1);
  const typed = formatAmount(actualKg.div(KG_PER[input.weight.unit]), input.weight.unit);
  const rounded = formatAmount(kg, 'kg');
  if (input.weight.unit === 'lb')
    return { label: 'Weight', text: `${typed} × ${KG_PER.lb.toFixed()} = ${rounded}` };
  return { label: 'Weight', text: kg.eq(actualKg) ? typed : `${typed}, rounded to ${rounded}` };
}

function bodyOf(
  actualKg: Decimal,
  stature: Body['stature'],
  { kg, basis, working }: DosingWeight,
  request: DoseRequest,
): Worked<Body> {
  const dosingWeightKg = roundTo(kg, 0.1);
  const value = { actualKg, dosingWeightKg, basis, stature };
  if (basis === 'unused') return { value, working: [], notices: [] };
  const publishedForActual = request.protocol.publication?.weightBasis === 'actual';
  const notices = present<Notice>([
    dosingWeightKg.gt(HEAVY_DOSING_KG) && { kind: 'heavyPatient' },
    basis === 'lean' && { kind: 'leanWeight', publishedForActual },
  ]);
  return { value, working: [weighingLine(actualKg, request), ...working], notices };
}

function readWithStature(
  request: DoseRequest,
  method: Extract<WeightMethod, { kind: 'lean' | 'adjusted' }>,
): Reading<Worked<Body>> {
  const weight = readMeasure('weight', request);
  const height = readMeasure('height', request);
  const { sex } = request.input;
  if (weight.value === null || height.value === null || sex === null) {
    const readings = present([weight, height, sex === null && missing('sex')]);
    return { value: null, findings: readings.flatMap((reading) => reading.findings) };
  }
  const actualKg = weight.value;
  const stature = { heightCm: height.value, sex };
  const dosing =
    method.kind === 'lean' ? leanWeight(actualKg, stature) : adjustedWeight(actualKg, stature, method);
  if (dosing.kg.gt(actualKg)) {
    return refused(
      'height',
      'These give a lean weight above the actual weight. Check both, or use actual weight.',
    );
  }
  const bmi = bodyMassIndex(actualKg, stature.heightCm);
  const pair = `${formatWeight(actualKg)} at ${formatRounded(stature.heightCm, 0.1)} cm`;
  const message = `${pair} is a BMI of ${formatRounded(bmi, 0.1)}. Are weight and height swapped?`;
  return {
    value: bodyOf(actualKg, stature, dosing, request),
    findings: isOutside(bmi.toNumber(), USUAL_BMI) ? [doubt('height', message)] : [],
  };
}

/** Reads weight, height and sex as far as the method needs them, and derives the dosing weight. */
export function readBody(request: DoseRequest, method: WeightMethod): Reading<Worked<Body>> {
  if (needsStature(method)) return readWithStature(request, method);
  const { value: actualKg, findings } = readMeasure('weight', request);
  if (actualKg === null) {
    const optional = method.kind === 'unused';
    return { value: null, findings: findings.filter((finding) => !(optional && finding.kind === 'missing')) };
  }
  const dosing: DosingWeight =
    method.kind === 'cap'
      ? cappedWeight(actualKg, method.maxKg)
      : { kg: actualKg, basis: method.kind, working: [] };
  return { value: bodyOf(actualKg, null, dosing, request), findings };
}
