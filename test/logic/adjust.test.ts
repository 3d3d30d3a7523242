import { inUnits } from '../../src/utils/dosing/arithmetic';
import { stepsOf } from '../../src/utils/wording/result';
import { adjust, bolusOf, builtIn, noticesOf, NOW, rateOf, sheet, withTier, workingOf } from './engine';

test('a per-kg change is added to the current rate, and the sum rounded once', () => {
  const result = adjust({ lab: '28,5' });
  expect(result).toMatchObject({
    kind: 'adjust',
    zone: 'below',
    restartAt: null,
    countedFrom: NOW,
    source: { tag: 'Raschke 1993' },
  });
  expect([result.change.toNumber(), noticesOf(result)]).toEqual([360, []]);
  expect(workingOf(result)).toEqual([
    'Weight: 80 kg',
    'Row: aPTT 28.5 s takes the row “less than 35”',
    'Bolus, units: 80 kg × 80 = 6,400',
    'Increase, units/h: 80 kg × 4 = 320',
    'New rate, units/h: 1,440 + 320 = 1,760, rounded to 1,800',
    'Bolus rounding: To the nearest 100, set in Options',
    'Rate rounding: To the nearest 100, set in Options',
  ]);
});

test('a keypad with a comma for the decimal mark gives the same dose', () => {
  const result = adjust({ protocol: 'xa-dvt-pe', lab: '0,85' });
  expect([result.holdMinutes, rateOf(result)]).toEqual([60, 1200]);
});

test('a flat change is never rounded', () => {
  const result = adjust({ protocol: 'aptt-flat', weight: '', rate: '1280', lab: '130' });
  expect(noticesOf(result)).toEqual([]);
  expect(workingOf(result)).toEqual([
    'Row: aPTT 130 s takes the row “more than 120”',
    'Decrease, units/h: 160, as printed',
    'New rate, units/h: 1,280 − 160 = 1,120',
  ]);
});

test('a tier with no change leaves the rate exactly as it is', () => {
  const result = adjust({ lab: '60' });
  expect([result.zone, noticesOf(result), workingOf(result).slice(2)]).toEqual([
    'within',
    [],
    ['New rate, units/h: 1,440, unchanged'],
  ]);
});

test.each([
  ['45', '800', '0.22', 100, 850, 50],
  ['35', '690', '0.4', 100, 650, 50],
  ['20', '800', '0.22', 100, 825, 25],
  ['24', '725', '0.22', 100, 750, 50],
  ['20', '800', '0.22', 50, 825, 25],
])(
  'rounding never cancels or reverses a change: %s kg from %s with %s',
  (weight, rate, lab, usual, expected, used) => {
    const result = adjust({ protocol: 'xa-high-bleed', weight, rate, lab, settings: { rounding: usual } });
    expect([rateOf(result), noticesOf(result)]).toEqual([
      expected,
      [{ kind: 'finerStep', of: 'rate', usual, used }],
    ]);
  },
);

test('the last finer step is 1, and is never a coarser one', () => {
  const protocol = withTier(sheet('michigan'), 1, { rateChange: 0.1 });
  const result = adjust({ protocol, weight: '40', rate: '840', lab: '0.25' });
  expect([rateOf(result), noticesOf(result)]).toEqual([
    844,
    [{ kind: 'finerStep', of: 'rate', usual: 10, used: 1 }],
  ]);
});

test.each([
  ['500', '500 − 600 is less than 0, so 0'],
  ['600', '600 − 600 = 0'],
  ['630', '630 − 600 = 30, rounded to 0'],
])('from %s the rate floors at 0, and the infusion stops', (rate, line) => {
  const result = adjust({ protocol: 'xa-afib-postop', weight: '100', rate, lab: '1.2' });
  expect([rateOf(result), result.restartAt, result.recheckAt, noticesOf(result)]).toEqual([
    0,
    null,
    null,
    [{ kind: 'infusionStops' }],
  ]);
  expect(workingOf(result)).toContain(`New rate, units/h: ${line}`);
});

describe('clock times', () => {
  test('aPTT 95 at 23:30 holds, restarts at 00:30 and rechecks at 06:30', () => {
    expect(stepsOf(adjust({ lab: '95' }))).toMatchObject([
      { id: 'hold', amount: '60', details: ['Restart at 00:30 next day, no bolus'] },
      {
        id: 'rate',
        amount: '1,200',
        details: ['Decrease by 240 units/h from 1,440 units/h', '15 units/kg/h'],
      },
      { id: 'recheck', text: '6 h after restart, at 06:30 next day' },
    ]);
  });

  test('count real hours across a change of the clocks', () => {
    const now = new Date(2027, 2, 28, 0, 30).getTime();
    expect(adjust({ lab: '95', now })).toMatchObject({
      restartAt: now + 3_600_000,
      recheckAt: now + 7 * 3_600_000,
    });
  });

  test('are not invented for “next morning”', () => {
    expect(adjust({ protocol: 'aptt-flat', lab: '70' })).toMatchObject({
      recheckHours: 'nextMorning',
      recheckAt: null,
    });
  });
});

test('“stop and call” gives no rate and no restart, and keeps the protocol’s note', () => {
  const result = adjust({ protocol: sheet('ject'), lab: 'more than 200' });
  expect(result).toMatchObject({ kind: 'stop', zone: 'above', notices: [{ kind: 'protocolNote' }] });
  expect(workingOf(result)).toEqual([
    'Weight: 80 kg',
    'Row: aPTT more than 200 s takes the row “more than 200”',
  ]);
  expect(result).not.toHaveProperty('rate');
  expect(result).not.toHaveProperty('restartAt');
  expect(adjust({ protocol: sheet('ject'), lab: '200' }).holdMinutes).toBe(120);
});

describe('a repeat bolus', () => {
  test('is omitted under “No boluses”, and the rate still changes', () => {
    const result = adjust({ lab: '30', noBoluses: true });
    expect([result.bolus, rateOf(result)]).toEqual([{ kind: 'omitted' }, 1800]);
  });

  test('above the starting maximum is shown as published, with a notice', () => {
    const result = adjust({ protocol: 'xa-ua-nstemi', lab: '0.1' });
    expect([bolusOf(result), noticesOf(result)]).toEqual([4800, [{ kind: 'aboveStartingMax', max: 4000 }]]);
    expect(noticesOf(adjust({ protocol: 'xa-ua-nstemi', weight: '66.7', lab: '0.1' }))).toEqual([]);
    expect(
      noticesOf(adjust({ protocol: withTier(builtIn('xa-ua-nstemi'), 0, { bolusCap: 5000 }), lab: '0.1' })),
    ).toEqual([]);
  });
});

describe('the flat nomogram’s exception', () => {
  const flat = (given) => adjust({ protocol: 'aptt-flat', lab: '45', ...given });

  test('asks only when the answer matters', () => {
    expect(flat({ rate: '1440' })).toEqual({ kind: 'question', withinHours: 48 });
    expect(rateOf(flat({ rate: '1439' }))).toBe(1559);
    expect(rateOf(flat({ rate: '1439', startedRecently: true }))).toBe(1559);
    expect(rateOf(flat({ lab: '50' }))).toBe(1560);
  });

  test.each([
    [true, 1640],
    [false, 1560],
  ])('answered %s gives %d with the same bolus', (applies, rate) => {
    const result = flat({ startedRecently: applies });
    expect([bolusOf(result), rateOf(result), noticesOf(result)]).toEqual([
      5000,
      rate,
      [{ kind: 'exception', withinHours: 48, applies }],
    ]);
  });
});

describe('a sheet’s instructions', () => {
  const ABOVE = { kind: 'callThreshold', sign: '>', bound: '107' };
  const BELOW = { kind: 'callThreshold', sign: '<', bound: '30' };

  test.each([
    ['107', []],
    ['108', [ABOVE]],
    ['>106', [ABOVE]],
    ['≥107', [ABOVE]],
    ['30', []],
    ['29', [BELOW]],
    ['<40', [BELOW]],
    ['≤40', [BELOW]],
  ])('call thresholds at %s', (lab, notices) => {
    expect(adjust({ protocol: { ...sheet('durham'), callBelow: '30' }, lab }).notices).toEqual(notices);
  });

  test.each(['<30', '>100'])('no threshold, no call at %s', (lab) => {
    expect(noticesOf(adjust({ lab }))).toEqual([]);
  });

  test('a tier’s call and note reach the result', () => {
    const protocol = withTier(builtIn('aptt-weight'), 4, {
      callPrescriber: true,
      note: 'Check for bleeding.',
    });
    expect(noticesOf(adjust({ protocol, lab: '95' }))).toEqual([
      { kind: 'callPrescriber' },
      { kind: 'tierNote', text: 'Check for bleeding.' },
    ]);
  });
});

test('a change in mL/h is worked through the protocol’s bag', () => {
  expect(
    workingOf(adjust({ protocol: sheet('handbook'), weight: '', rate: '2.8', rateUnit: 'mL/h', lab: '2.8' })),
  ).toEqual([
    'Current rate, units/h: 2.8 mL/h × 500 units/mL = 1,400',
    'Row: aPTT ratio 2.8 takes the row “2.6–3”',
    'Decrease, units/h: 0.1 mL/h × 500 units/mL = 50',
    'New rate, units/h: 1,400 − 50 = 1,350',
    'Pump, mL/h: 1,350 ÷ 500 units/mL (set by this protocol) = 2.7',
  ]);
});

test('an amount that cannot be converted throws rather than passing as units', () => {
  expect(() => inUnits(80, 'units/kg', { kg: null, concentration: null })).toThrow(
    'Nothing to convert units/kg with',
  );
});
