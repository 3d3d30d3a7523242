import { decimal } from '../../src/utils/decimal';
import { likelyRateUnits } from '../../src/utils/dosing/readRate';
import { printedBounds } from '../../src/utils/wording/bounds';
import {
  adjust,
  builtIn,
  confirmed,
  messageOf,
  noticesOf,
  rateOf,
  sheet,
  verdictOf,
  withTier,
} from './engine';

const weightBased = builtIn('aptt-weight');
const rowAt = (given) => printedBounds(confirmed(adjust, given).tier);
const labs = () => ({ aPTT: weightBased, antiXa: builtIn('xa-dvt-pe'), ratio: sheet('handbook') });

describe('matching a tier', () => {
  test('a value between two printed rows takes the first, and says so', () => {
    expect(noticesOf(adjust({ lab: '45.5' }))).toEqual([
      { kind: 'betweenRows', used: weightBased.tiers[1], next: weightBased.tiers[2] },
    ]);
    expect(noticesOf(adjust({ lab: '45' }))).toEqual([]);
  });

  test('35 lies between the rows “less than 35” and “36–45”', () => {
    expect(
      noticesOf(adjust({ protocol: withTier(weightBased, 1, { lower: '36' }), lab: '35' })),
    ).toMatchObject([{ kind: 'betweenRows' }]);
  });

  test('a shared bound belongs to the upper tier, unless that says “more than”', () => {
    expect(rowAt({ protocol: withTier(weightBased, 1, { upper: '46' }), lab: '46' })).toBe('46–70');
    expect(rowAt({ lab: '90' })).toBe('71–90');
  });

  test.each([
    ['<35', '<35'],
    ['less than 20', '<35'],
    ['≤34', '<35'],
    ['>90', '>90'],
    ['≥91', '>90'],
    ['> 200', '>90'],
  ])('%s lies wholly in %s', (lab, row) => {
    expect(rowAt({ lab })).toBe(row);
  });

  test.each(['<36', '≤35', '>89', '≥90'])('%s spans rows, so the exact value is asked for', (lab) => {
    expect(adjust({ lab }).findings).toEqual([
      { kind: 'refused', field: 'labValue', message: expect.stringContaining('Enter the exact value') },
    ]);
  });

  test('the sign control works as a typed sign does, and gives way to one', () => {
    expect(rowAt({ lab: '90', labSign: '>' })).toBe('>90');
    expect(rowAt({ lab: '<35', labSign: '>' })).toBe('<35');
  });

  test('“less than” fits a first tier that starts at the bottom of the scale', () => {
    expect(rowAt({ protocol: withTier(labs().antiXa, 0, { lower: '0' }), lab: '<0.1' })).toBe('0–0.20');
  });

  describe('in a table that is open at neither end', () => {
    const protocol = withTier(withTier(weightBased, 0, { lower: '25' }), 4, { upper: '150' });

    test.each(['24.9', '150.1', '5', '500', '<25', '>150', '<5'])(
      '%s has no matching tier, ahead of any limit',
      (lab) => {
        expect(adjust({ protocol, lab })).toEqual({ kind: 'noTier', findings: [] });
      },
    );

    test('both ends are inclusive', () => {
      expect([rowAt({ protocol, lab: '25' }), rowAt({ protocol, lab: '150' })]).toEqual([
        '25 to <35',
        '>90–150',
      ]);
    });

    test.each(['<30', '>100'])('%s may lie outside it, so gives no dose', (lab) => {
      expect(verdictOf(adjust({ protocol, lab }))).toBe('refused');
    });
  });
});

describe('the lab value', () => {
  test.each([
    ['aPTT', ['9.9', '400.1', '<10'], ['10', '19.9', '200.1', '400'], ['20', '200']],
    ['antiXa', ['4.01', '<0'], ['0', '2.01', '4'], ['0.01', '2']],
    ['ratio', ['0.49', '15.1'], ['0.5', '0.69', '8.1', '15'], ['0.7', '8']],
  ])('of %s is refused, doubted or accepted at its limits', (lab, refused, doubted, accepted) => {
    for (const [verdict, values] of Object.entries({ refused, doubted, accepted })) {
      for (const value of values)
        expect([value, verdictOf(adjust({ protocol: labs()[lab], lab: value }))]).toEqual([value, verdict]);
    }
  });

  test.each([
    ['aPTT', '0.4', 'aPTT 0.4 s is too low for this test. Is it a ratio or an Anti-Xa level?'],
    ['aPTT', '2', 'aPTT 2 s is too low for this test. Is it a ratio or an Anti-Xa level?'],
    ['aPTT', '455', 'aPTT 455 s is too high for this test. Is a decimal mark missing?'],
    [
      'antiXa',
      '45',
      'Anti-Xa 45 units/mL is too high for this test. Is it an aPTT, or is a decimal mark missing?',
    ],
    ['antiXa', '<0', 'Anti-Xa less than 0 units/mL is too low for this test. Is a digit missing?'],
    ['ratio', '0.3', 'aPTT ratio 0.3 is too low for this test. Is it an Anti-Xa level?'],
    ['ratio', '60', 'aPTT ratio 60 is too high for this test. Is it an aPTT in seconds?'],
  ])('from the wrong test names the likely cause: %s %s', (lab, value, message) => {
    expect(adjust({ protocol: labs()[lab], lab: value }).findings).toEqual([
      { kind: 'refused', field: 'labValue', message },
    ]);
  });

  test('a confirmation holds for that value alone', () => {
    const [doubt] = adjust({ lab: '250' }).findings;
    expect(doubt).toMatchObject({
      field: 'labValue',
      message: 'aPTT 250 s is unusual. Check it against the lab report.',
    });
    expect(adjust({ lab: '250', confirmed: [doubt.key] }).kind).toBe('adjust');
    expect(adjust({ lab: '251', confirmed: [doubt.key] }).kind).toBe('withheld');
    expect(adjust({ lab: '250', rate: '4100', confirmed: [doubt.key] }).kind).toBe('withheld');
  });
});

describe('the current rate', () => {
  test.each([
    ['80', '99', 'doubted'],
    ['80', '100', 'accepted'],
    ['80', '3200', 'accepted'],
    ['80', '3201', 'doubted'],
    ['200', '4000', 'accepted'],
    ['200', '4001', 'doubted'],
    ['200', '12000', 'doubted'],
    ['200', '12001', 'refused'],
  ])('at %s kg, %s units/h is %s', (weight, rate, verdict) => {
    expect(verdictOf(adjust({ weight, rate, lab: '40' }))).toBe(verdict);
  });

  test.each([
    [{ rate: '18' }, 'A current rate of 18 units/h is very low. Is the figure in units/kg/h or mL/h?'],
    [
      { rate: '3500' },
      'A current rate of 3,500 units/h is 43.8 units/kg/h, which is very high. Check the pump and the weight.',
    ],
    [
      { rate: '4500', weight: '150' },
      'A current rate of 4,500 units/h is very high. Check it against the pump.',
    ],
    [
      { rate: '1440', rateUnit: 'units/kg/h' },
      'This is more than 12,000 units/h. Check the figure and its unit.',
    ],
    [{ rate: '14', rateUnit: 'mL/h' }, 'A rate in mL/h needs the bag concentration. Set it in Options.'],
  ])('%j says what is wrong', (given, message) => {
    expect(adjust({ lab: '40', ...given }).findings).toMatchObject([{ field: 'currentRate', message }]);
  });

  test('gives the same dose in each of its three units', () => {
    const settings = { concentration: 100 };
    const rates = [
      ['1,440', 'units/h'],
      ['18', 'units/kg/h'],
      ['14.4', 'mL/h'],
    ].map(([rate, rateUnit]) => rateOf(adjust({ rate, rateUnit, lab: '40', settings })));
    expect(rates).toEqual([1600, 1600, 1600]);
  });

  test('typed per kg needs the weight, even on a flat protocol', () => {
    expect(
      adjust({ protocol: 'aptt-flat', weight: '', rate: '18', rateUnit: 'units/kg/h', lab: '70' }).findings,
    ).toEqual([{ kind: 'missing', field: 'weight' }]);
  });

  test('in doubt is offered only units that make it ordinary', () => {
    const offered = (text, concentration) =>
      likelyRateUnits({ text, unit: 'units/h' }, { kg: decimal(80), concentration });
    expect([offered('18', null), offered('18', 100), offered('60', 50)]).toEqual([
      ['units/kg/h'],
      ['units/kg/h', 'mL/h'],
      ['mL/h'],
    ]);
  });

  test('in doubt is not offered per kg without a weight', () => {
    expect(likelyRateUnits({ text: '18', unit: 'units/h' }, { kg: null, concentration: null })).toEqual([]);
  });

  test('“1.440” is refused as ambiguous', () => {
    expect(messageOf(adjust({ rate: '1.440', lab: '40' }))).toContain('ambiguous');
  });
});

test.each([
  ['labValue', { lab: '' }],
  ['currentRate', { rate: ' ' }],
  ['weight', { weight: '' }],
])('a missing %s gives no dose', (field, given) => {
  expect(adjust({ lab: '40', ...given })).toEqual({
    kind: 'withheld',
    findings: [{ kind: 'missing', field }],
  });
});
