import { stripOf } from '../../src/utils/protocol/strip';
import { zonesOf } from '../../src/utils/protocol/tiers';
import { validateProtocol } from '../../src/utils/protocol/validate';
import { longSheet, protocolFromSheet } from '../support/protocols';
import { builtIn, sheet, withTier } from './engine';

const base = builtIn('aptt-weight');
const faults = (protocol) =>
  validateProtocol(protocol).map(
    ({ tierId, field, message }) => `${tierId ?? 'protocol'}.${field}: ${message}`,
  );
const top =
  (field, rest = {}) =>
  (value) => ({ ...base, ...rest, [field]: value });
const inTier =
  (index, field, rest = {}) =>
  (value) =>
    withTier(base, index, { ...rest, [field]: value });
const exception = (field) => (value) =>
  withTier(base, 0, { exception: { withinHours: 48, minCurrentRate: 1440, rateChange: 5, [field]: value } });
const adjusted = (field) => (value) => ({
  ...base,
  weightRule: { kind: 'adjusted', factor: 0.4, thresholdPercent: 130, [field]: value },
});
const UNIT = ' Is the unit right?';

test.each([
  [top('initialBolus'), 1, 150, `protocol.initialBolus: Must be 1 to 150 units/kg.${UNIT}`],
  [
    top('initialBolus', { initialBolusUnit: 'units' }),
    200,
    20000,
    `protocol.initialBolus: Must be 200 to 20,000 units.${UNIT}`,
  ],
  [top('initialInfusion'), 1, 50, `protocol.initialInfusion: Must be 1 to 50 units/kg/h.${UNIT}`],
  [
    top('initialInfusion', { initialInfusionUnit: 'units/h' }),
    100,
    5000,
    `protocol.initialInfusion: Must be 100 to 5,000 units/h.${UNIT}`,
  ],
  [top('initialMaxBolus'), 200, 20000, 'protocol.initialMaxBolus: Must be 200 to 20,000 units.'],
  [top('initialMaxInfusion'), 100, 5000, 'protocol.initialMaxInfusion: Must be 100 to 5,000 units/h.'],
  [top('firstCheckHours'), 1, 24, 'protocol.firstCheckHours: Must be 1 to 24 h.'],
  [top('bolusRounding'), 1, 1000, 'protocol.bolusRounding: Must be 1 to 1,000 units.'],
  [top('rateRounding'), 1, 500, 'protocol.rateRounding: Must be 1 to 500 units/h.'],
  [top('concentration'), 10, 2000, 'protocol.concentration: Must be 10 to 2,000 units/mL.'],
  [
    (maxKg) => ({ ...base, weightRule: { kind: 'cap', maxKg } }),
    50,
    300,
    'protocol.weightCapKg: Must be 50 to 300 kg.',
  ],
  [adjusted('factor'), 0.1, 1, 'protocol.adjustmentFactor: Must be 0.1 to 1.'],
  [adjusted('thresholdPercent'), 100, 200, 'protocol.adjustmentThreshold: Must be 100 to 200 %.'],
  [inTier(0, 'bolus'), 1, 150, `t1.bolus: Must be 1 to 150 units/kg.${UNIT}`],
  [inTier(0, 'bolus', { bolusUnit: 'units' }), 200, 20000, `t1.bolus: Must be 200 to 20,000 units.${UNIT}`],
  [inTier(0, 'bolusCap'), 200, 20000, 't1.bolusCap: Must be 200 to 20,000 units.'],
  [inTier(0, 'rateChange'), 0.1, 10, `t1.rateChange: Must be 0.1 to 10 units/kg/h.${UNIT}`],
  [
    inTier(0, 'rateChange', { rateChangeUnit: 'units/h' }),
    10,
    1000,
    `t1.rateChange: Must be 10 to 1,000 units/h.${UNIT}`,
  ],
  [inTier(4, 'holdMinutes'), 0, 240, 't5.holdMinutes: Must be 0 to 240 min.'],
  [inTier(2, 'recheckHours'), 1, 24, 't3.recheckHours: Must be 1 to 24 h.'],
  [exception('withinHours'), 1, 168, 't1.exceptionHours: Must be 1 to 168 h.'],
  [exception('minCurrentRate'), 100, 5000, 't1.exceptionRate: Must be 100 to 5,000 units/h.'],
  [exception('rateChange'), 0.1, 10, `t1.exceptionChange: Must be 0.1 to 10 units/kg/h.${UNIT}`],
])('limit %#: both ends pass, and just past them fails', (build, min, max, fault) => {
  expect([min, max].flatMap((value) => faults(build(value)))).toEqual([]);
  expect([min - 0.01, max + 0.01].map((value) => faults(build(value)))).toEqual([[fault], [fault]]);
});

test.each([
  [top('name'), 'protocol.name', 60],
  [top('indication'), 'protocol.indication', 60],
  [top('note'), 'protocol.note', 500],
  [top('sourceCitation'), 'protocol.sourceCitation', 500],
  [inTier(0, 'note'), 't1.note', 500],
])('text limit %#', (build, place, most) => {
  expect(faults(build('x'.repeat(most)))).toEqual([]);
  expect(faults(build('x'.repeat(most + 1)))).toEqual([
    `${place}: Use at most ${most} characters. This has ${most + 1}.`,
  ]);
});

const STOP = { stopAndCall: true, bolus: 0, holdMinutes: 0, rateChange: 0, recheckHours: null };
const NO_TARGET = 'protocol.tiers: One tier must contain the whole therapeutic range, with no rate change.';
const EMPTY = 'This tier holds no values: its lower bound must be below its upper bound.';
const ORDERS_IN_STOP = 't5.action: A tier that stops the infusion has no bolus, hold or change.';

test.each([
  [{ name: '  ' }, 'protocol.name: Enter a name.'],
  [{ rangeLow: '70' }, 'protocol.rangeHigh: The high end must be above the low end.'],
  [{ rangeLow: '45.5', rangeHigh: '45.5' }, 'protocol.rangeHigh: The high end must be above the low end.'],
  [{ rangeLow: '9', tiers: [] }, 'protocol.rangeLow: Must be 10 to 200 s.'],
  [{ rangeHigh: '201', tiers: [] }, 'protocol.rangeHigh: Must be 10 to 200 s.'],
  [
    { labType: 'antiXa', rangeLow: '0', rangeHigh: '2.01', tiers: [] },
    'protocol.rangeHigh: Must be 0 to 2 units/mL.',
  ],
  [
    { labType: 'aPTTRatio', rangeLow: '0.4', rangeHigh: '10', tiers: [] },
    'protocol.rangeLow: Must be 0.5 to 10.',
  ],
  [{ rangeLow: '45' }, NO_TARGET],
  [{ rangeHigh: '71' }, NO_TARGET],
  [
    { initialMaxBolus: 0 },
    'protocol.initialMaxBolus: A cap of 0 would cancel the dose. Leave it blank for no cap.',
  ],
  [
    { initialBolus: null, initialMaxBolus: 5000 },
    'protocol.initialMaxBolus: There is no amount for this cap to limit.',
  ],
  [{ callBelow: '47' }, 'protocol.callBelow: This would call for a result that is in range.'],
  [{ callAbove: '69' }, 'protocol.callAbove: This would call for a result that is in range.'],
  [{ callBelow: '2' }, 'protocol.callBelow: Must be 10 to 200 s.'],
  [{ callAbove: '300' }, 'protocol.callAbove: Must be 10 to 200 s.'],
  [
    { initialInfusionUnit: 'mL/h' },
    'protocol.concentration: Amounts in mL/h need the concentration that the sheet was written for.',
  ],
  [
    { initialInfusionUnit: 'mL/h', concentration: 500 },
    'protocol.initialInfusion: Must be 100 to 5,000 units/h. This is 9,000 units/h.',
  ],
])('refuses %j', (change, fault) => {
  expect(faults({ ...base, ...change })).toEqual([fault]);
});

test.each([
  [1, { upper: '47' }, 't3.lower: Overlaps the 35–47 tier.'],
  [1, { upper: null }, 't3.lower: Overlaps the ≥35 tier.'],
  [1, { lower: null }, 't2.lower: Overlaps the <35 tier.'],
  [1, { upper: '44.9' }, 't3.lower: Leaves a gap after the 35–44.9 tier.'],
  [4, { lower: '95' }, 't5.lower: Leaves a gap after the 71–90 tier.'],
  [0, { lower: '9' }, 't1.lower: Must be 10 to 200 s.'],
  [4, { upper: '201' }, 't5.upper: Must be 10 to 200 s.'],
  [4, { upper: '80' }, `t5.lower: ${EMPTY}`],
  [4, { upper: '90' }, `t5.lower: ${EMPTY}`],
  [4, { upper: '90', lowerExclusive: false, upperExclusive: true }, `t5.lower: ${EMPTY}`],
  [4, { lower: null }, 't5.lower: Enter a lower bound, an upper bound or both.'],
  [1, { rateChange: -2 }, 't2.action: A tier below the range cannot decrease the rate.'],
  [1, { holdMinutes: 30 }, 't2.holdMinutes: A tier below the range cannot hold the infusion.'],
  [1, STOP, 't2.action: A tier below the range cannot stop the infusion.'],
  [4, { rateChange: 3 }, 't5.action: A tier above the range cannot increase the rate.'],
  [3, { bolus: 40 }, 't4.bolus: A tier above the range cannot give a bolus.'],
  [2, { rateChange: 1 }, 't3.action: The tier that holds the range cannot increase the rate.'],
  [2, { rateChange: -1 }, 't3.action: The tier that holds the range cannot decrease the rate.'],
  [2, { bolus: 40 }, 't3.bolus: The tier that holds the range cannot give a bolus.'],
  [2, { holdMinutes: 30 }, 't3.holdMinutes: The tier that holds the range cannot hold the infusion.'],
  [2, STOP, 't3.action: The tier that holds the range cannot stop the infusion.'],
  [4, { holdMinutes: 1.5 }, 't5.holdMinutes: Must be a whole number.'],
  [4, { recheckHours: null }, 't5.recheckHours: Enter the hours until the recheck, or choose next morning.'],
  [4, { ...STOP, recheckHours: 6 }, 't5.recheckHours: A tier that stops the infusion has no recheck.'],
  [4, { ...STOP, holdMinutes: 60 }, ORDERS_IN_STOP],
  [4, { ...STOP, rateChange: -3 }, ORDERS_IN_STOP],
  [0, { bolus: -80 }, `t1.bolus: Must be 1 to 150 units/kg.${UNIT}`],
  [4, { id: 't1' }, 'protocol.tiers: Two tiers share an id.'],
  [
    4,
    { exception: { withinHours: 48, minCurrentRate: 1440, rateChange: 2 } },
    't5.exceptionChange: An exception must move the rate the same way as its tier.',
  ],
  [
    2,
    { exception: { withinHours: 48, minCurrentRate: 1440, rateChange: 2 } },
    't3.exceptionChange: An exception must move the rate the same way as its tier.',
  ],
])('refuses tier %d with %j', (index, change, fault) => {
  expect(faults(withTier(base, index, change))).toEqual([fault]);
});

test.each([
  ['neighbours that touch', withTier(base, 1, { upper: '46' })],
  ['a target in the first tier', { ...base, tiers: base.tiers.slice(2) }],
  ['a range inside its tier', { ...base, rangeLow: '50', rangeHigh: '60' }],
  ['calls from the very edges of the range', { ...base, callBelow: '46', callAbove: '70' }],
  ['a cap of 0 on no bolus', withTier(base, 2, { bolusCap: 0 })],
  ['“stop and call” above the range', withTier(base, 4, STOP)],
  ['a unit of mL/h beside no change', withTier(base, 2, { rateChangeUnit: 'mL/h' })],
  [
    'a tier of one value before “more than” that value',
    withTier(withTier(base, 3, { upper: '71' }), 4, { lower: '71' }),
  ],
  ['a target that is open above', { ...base, tiers: withTier(base, 2, { upper: null }).tiers.slice(0, 3) }],
  [
    'rows printed by their lower bounds alone',
    { ...base, tiers: base.tiers.slice(1).map((tier) => ({ ...tier, upper: null })) },
  ],
])('accepts %s', (_name, protocol) => {
  expect(faults(protocol)).toEqual([]);
});

test('the reporting step is 0.01 for Anti-Xa and 0.1 for a ratio', () => {
  expect(faults(withTier(builtIn('xa-dvt-pe'), 3, { lower: '0.72' }))).toEqual([
    't4.lower: Leaves a gap after the 0.3–0.7 tier.',
  ]);
  expect(faults(withTier(sheet('handbook'), 3, { lower: '2.61' }))).toEqual([
    't4.lower: Leaves a gap after the 1.5–2.5 tier.',
  ]);
});

test.each(['126', '120'])('“more than 126” cannot be followed by “more than %s”', (lower) => {
  expect(faults(withTier(sheet('ject'), 6, { lower }))).toEqual(['t7.lower: Overlaps the >126 tier.']);
});

test('30 tiers pass and 31 do not', () => {
  const full = protocolFromSheet(longSheet(30));
  expect(faults(full)).toEqual([]);
  expect(faults({ ...full, tiers: [...full.tiers, full.tiers[0]] })).toEqual([
    'protocol.tiers: A protocol has at most 30 tiers.',
  ]);
});

test('while no tier holds the range, only tiers clear of it have a zone', () => {
  expect(zonesOf({ ...base, rangeLow: '45', rangeHigh: '71' })).toEqual([
    'below',
    'below',
    null,
    'above',
    'above',
  ]);
  expect(zonesOf({ ...base, tiers: base.tiers.slice(1).map((tier) => ({ ...tier, upper: null })) })).toEqual([
    'below',
    'within',
    'above',
    'above',
  ]);
});

test('the range strip draws a valid table without a break, and marks gaps and overlaps', () => {
  const { bars, faults: none } = stripOf(sheet('ject'));
  expect([bars.slice(0, -1).map((bar) => bar.to), none]).toEqual([bars.slice(1).map((bar) => bar.from), []]);
  expect(stripOf(withTier(base, 1, { lower: '30', upper: '40' })).faults.map(({ kind }) => kind)).toEqual([
    'overlap',
    'gap',
  ]);
});
