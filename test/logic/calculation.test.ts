import { decimal } from '../../src/utils/decimal';
import { calculationOf, whileTyping } from '../../src/utils/dosing/calculation';
import { measureIn, rateIn, rateSwitchedTo } from '../../src/utils/dosing/convertEntry';
import { EMPTY_INPUT } from '../../src/utils/dosing/input';
import { CM_PER, KG_PER } from '../../src/utils/units';
import { spokenResult } from '../../src/utils/wording/result';
import { adjust, request } from './engine';

describe('while a field is being typed', () => {
  test('Calculate answers and Adjust waits', () => {
    expect(whileTyping(calculationOf('calculate', request()), 'weight')).toMatchObject({
      result: { kind: 'start' },
      refusal: null,
    });
    expect(whileTyping(calculationOf('adjust', request({ lab: '40' })), 'labValue')).toMatchObject({
      result: null,
      refusal: null,
    });
    expect(calculationOf('adjust', request({ lab: '40' }))).toMatchObject({
      result: { kind: 'adjust' },
      refusal: null,
      missing: [],
    });
  });

  test('its own error waits, and others stay', () => {
    const typed = request({ weight: '8', rate: '18', lab: '1' });
    expect(Object.keys(whileTyping(calculationOf('adjust', typed), 'labValue').errors)).toEqual(['weight']);
    expect(whileTyping(calculationOf('adjust', typed), 'labValue').refusal).toBeNull();
    expect(calculationOf('adjust', typed)).toMatchObject({
      result: null,
      refusal: { kind: 'withheld' },
      missing: [],
    });
    expect(Object.keys(calculationOf('adjust', typed).errors)).toEqual(['weight', 'labValue']);
  });
});

test('a new patient has every field missing and none in error', () => {
  const { missing, errors, scale } = calculationOf('adjust', {
    ...request({ settings: { weightBasis: 'lean' } }),
    input: EMPTY_INPUT,
  });
  expect([missing, errors, scale.kg]).toEqual([
    ['weight', 'height', 'sex', 'currentRate', 'labValue'],
    {},
    null,
  ]);
});

test('a new patient’s rate is asked for in units/h, with nothing confirmed', () => {
  expect(EMPTY_INPUT).toMatchObject({
    currentRate: { unit: 'units/h' },
    shownRateUnit: 'units/h',
    confirmed: [],
  });
});

test('the dosing weight is known before there is a result', () => {
  expect(calculationOf('adjust', request()).scale.kg.toNumber()).toBe(80);
});

describe('switching units', () => {
  const scale = { kg: decimal(80), concentration: null };

  test('converts what was typed, and leaves malformed text visible', () => {
    expect(measureIn({ text: '80', unit: 'kg' }, 'lb', KG_PER)).toBe('176.4');
    expect(measureIn({ text: '71', unit: 'in' }, 'cm', CM_PER)).toBe('180.3');
    expect(measureIn({ text: '80,', unit: 'kg' }, 'kg', KG_PER)).toBe('80,');
    expect(measureIn({ text: '8..0', unit: 'kg' }, 'lb', KG_PER)).toBe('8..0');
  });

  test('converts a rate where it can, and otherwise shows it as typed', () => {
    const typed = { text: '1,450', unit: 'units/h' };
    expect(rateIn(typed, 'units/kg/h', scale)).toEqual({ text: '18.13', unit: 'units/kg/h' });
    expect(rateIn(typed, 'units/h', scale)).toBe(typed);
    expect(rateIn(typed, 'mL/h', scale)).toBe(typed);
    expect(rateIn({ text: '14', unit: 'mL/h' }, 'units/h', scale).unit).toBe('mL/h');
  });

  test('never reads a rate in another unit', () => {
    const cleared = (unit) => ({ currentRate: { text: '', unit }, shownRateUnit: unit });
    expect(rateSwitchedTo({ text: '1450', unit: 'units/h' }, 'units/kg/h', scale)).toEqual({
      shownRateUnit: 'units/kg/h',
    });
    expect(rateSwitchedTo({ text: '1450', unit: 'units/h' }, 'mL/h', scale)).toEqual(cleared('mL/h'));
    expect(rateSwitchedTo({ text: ' ', unit: 'units/h' }, 'units/kg/h', scale)).toEqual(
      cleared('units/kg/h'),
    );
  });
});

test('a result is spoken in words, with its warnings and source', () => {
  expect(spokenResult(adjust({ weight: '160', lab: '<35' }))).toBe(
    'aPTT less than 35 s. Bolus 12,800 units. New rate 2,100 units per hour. Recheck aPTT: In 6 h, at 05:30 next day. ' +
      'The dosing weight is more than 150 kg. Check your site’s weight cap. Source: Weight-based aPTT, Raschke 1993.',
  );
});
