// One shape for built-in, stored and shared protocols. validate.ts holds the rules that span fields.
import * as v from 'valibot';
import { LAB_TYPES } from '../labs';
import { BOLUS_UNITS, RATE_UNITS, type BolusUnit, type RateUnit } from '../units';

export const FORMAT_VERSION = 1;

const Figure = v.pipe(v.number(), v.finite());
const OptionalFigure = v.nullable(Figure);

/** Text, so that "0.20" is shown as its source prints it. */
const LabBound = v.pipe(v.string(), v.maxLength(16), v.regex(/^(0|[1-9]\d*)(\.\d+)?$/));

const Timestamp = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);

const TierSchema = v.strictObject({
  id: v.pipe(v.string(), v.maxLength(40)),
  lower: v.nullable(LabBound),
  lowerExclusive: v.boolean(),
  upper: v.nullable(LabBound),
  upperExclusive: v.boolean(),
  bolus: Figure,
  bolusUnit: v.picklist(BOLUS_UNITS),
  bolusCap: OptionalFigure,
  holdMinutes: Figure,
  rateChange: Figure,
  rateChangeUnit: v.picklist(RATE_UNITS),
  recheckHours: v.nullable(v.union([Figure, v.literal('nextMorning')])),
  callPrescriber: v.boolean(),
  stopAndCall: v.boolean(),
  note: v.string(),
  /** Early in treatment, from a given rate upward, another change applies. It shares the tier's unit. */
  exception: v.nullable(v.strictObject({ withinHours: Figure, minCurrentRate: Figure, rateChange: Figure })),
});

const WeightRuleSchema = v.variant('kind', [
  v.strictObject({ kind: v.literal('cap'), maxKg: Figure }),
  v.strictObject({ kind: v.literal('adjusted'), factor: Figure, thresholdPercent: Figure }),
]);

const FilledText = v.pipe(v.string(), v.trim(), v.nonEmpty());

const ReviewSchema = v.strictObject({
  reviewer: FilledText,
  role: FilledText,
  date: v.pipe(v.string(), v.isoDate()),
  tableVersion: v.number(),
  checkCode: v.string(),
});

const PublicationSchema = v.strictObject({
  tableVersion: v.number(),
  tag: FilledText,
  weightBasis: v.nullable(v.literal('actual')),
  provenance: FilledText,
  reviews: v.array(ReviewSchema),
});

export const ProtocolSchema = v.strictObject({
  id: v.string(),
  builtIn: v.boolean(),
  name: v.string(),
  indication: v.string(),
  labType: v.picklist(LAB_TYPES),
  dosingMode: v.picklist(['weight', 'flat']),
  rangeLow: LabBound,
  rangeHigh: LabBound,
  initialBolus: OptionalFigure,
  initialBolusUnit: v.picklist(BOLUS_UNITS),
  initialMaxBolus: OptionalFigure,
  initialInfusion: Figure,
  initialInfusionUnit: v.picklist(RATE_UNITS),
  initialMaxInfusion: OptionalFigure,
  firstCheckHours: OptionalFigure,
  bolusRounding: OptionalFigure,
  rateRounding: OptionalFigure,
  concentration: OptionalFigure,
  weightRule: v.nullable(WeightRuleSchema),
  callBelow: v.nullable(LabBound),
  callAbove: v.nullable(LabBound),
  note: v.string(),
  sourceCitation: v.string(),
  copiedFromId: v.nullable(v.pipe(v.string(), v.maxLength(40))),
  /** The original's name when it was copied, since the original may be deleted or on another phone. */
  copiedFromName: v.nullable(v.pipe(v.string(), v.maxLength(200))),
  updatedAt: Timestamp,
  tiers: v.array(TierSchema),
  /** Built-in protocols only. */
  publication: v.optional(PublicationSchema),
});

export type Protocol = v.InferOutput<typeof ProtocolSchema>;
export type Tier = v.InferOutput<typeof TierSchema>;
export type WeightRule = v.InferOutput<typeof WeightRuleSchema>;
export type DosingMode = Protocol['dosingMode'];
export type Recheck = Tier['recheckHours'];
export type Bounds = Pick<Tier, 'lower' | 'lowerExclusive' | 'upper' | 'upperExclusive'>;

export const MODE_UNITS: Record<DosingMode, { bolus: BolusUnit; rate: RateUnit }> = {
  weight: { bolus: 'units/kg', rate: 'units/kg/h' },
  flat: { bolus: 'units', rate: 'units/h' },
};
