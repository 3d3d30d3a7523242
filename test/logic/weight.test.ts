import { decimal } from '../../src/utils/decimal';
import { idealWeight, leanWeight } from '../../src/utils/dosing/dosingWeight';
import { inputsInWords } from '../../src/utils/wording/result';
import {
  bolusOf,
  builtIn,
  confirmed,
  messageOf,
  noticesOf,
  sheet,
  start,
  verdictOf,
  workingOf,
} from './engine';

const BRITISH = { unitSystem: 'British' };
const kgOf = (result) => result.body.dosingWeightKg.toNumber();
const lean = (weight, height, sex = 'male') => ({ weight, height, sex, weightBasis: 'lean' });
const ruled = (weightRule) => ({ ...builtIn('aptt-weight'), weightRule });
const adjusted = (factor) => ruled({ kind: 'adjusted', factor, thresholdPercent: 130 });

describe('actual weight', () => {
  test('is rounded half up to 0.1 kg before anything else', () => {
    const result = start({ weight: '80.25', settings: { rounding: 25 } });
    expect(workingOf(result).slice(0, 2)).toEqual([
      'Weight: 80.25 kg, rounded to 80.3 kg',
      'Bolus, units: 80.3 kg × 80 = 6,424, rounded to 6,425',
    ]);
  });

  test('in pounds is converted exactly and repeated in both units', () => {
    const result = start({ weight: '176', settings: { ...BRITISH, rounding: 25 } });
    expect(inputsInWords(result)[0]).toBe('Dosing weight 79.8 kg (176 lb), actual');
    expect(workingOf(result)[0]).toBe('Weight: 176 lb × 0.45359237 = 79.8 kg');
    expect(bolusOf(result)).toBe(6375);
  });

  test.each([
    ['19.9', {}, 'Enter a weight of 20 to 300 kg.'],
    ['300.1', {}, 'Enter a weight of 20 to 300 kg.'],
    ['44', BRITISH, 'Enter a weight of 44.1 to 661.3 lb.'],
    ['661.4', BRITISH, 'Enter a weight of 44.1 to 661.3 lb.'],
  ])('%s is refused in the chosen units', (weight, settings, message) => {
    expect(start({ weight, settings }).findings).toEqual([{ kind: 'refused', field: 'weight', message }]);
  });

  test('that is malformed withholds even a flat dose', () => {
    expect(verdictOf(start({ protocol: 'aptt-flat', weight: '8..0' }))).toBe('refused');
  });

  test('above 150 kg brings a warning', () => {
    expect(noticesOf(start({ weight: '150' }))).toEqual([]);
    expect(noticesOf(start({ weight: '150.1' }))).toEqual([{ kind: 'heavyPatient' }]);
  });
});

describe('lean weight', () => {
  test('matches the value from the R package clinPK', () => {
    expect(leanWeight(decimal(80), { heightCm: decimal(150), sex: 'male' }).kg.toFixed(6)).toBe('51.643454');
  });

  test('is 69.5 kg for a man of 100 kg and 180 cm, and 56.8 kg for a woman', () => {
    const result = start(lean('100', '180'));
    expect(workingOf(result).slice(1, 3)).toEqual([
      'BMI: 100 kg ÷ (1.8 m)² = 30.86',
      'Lean weight (Janmahasatian 2005): 9,270 × 100 ÷ (6,680 + 216 × 30.86) = 69.5 kg',
    ]);
    expect([kgOf(result), kgOf(start(lean('100', '180', 'female')))]).toEqual([69.5, 56.8]);
  });

  test.each([
    ['aptt-weight', true],
    ['start-acs', false],
    [null, false],
  ])('says that it departs from the source (%s)', (id, publishedForActual) => {
    expect(noticesOf(start({ protocol: id ?? sheet('durham'), ...lean('100', '180') }))).toEqual([
      { kind: 'leanWeight', publishedForActual },
    ]);
  });

  test.each([
    ['weight', lean('', '180')],
    ['height', lean('100', '')],
    ['sex', lean('100', '180', null)],
  ])('needs the %s', (field, given) => {
    expect(start(given).findings).toEqual([{ kind: 'missing', field }]);
  });

  test('refuses a height out of range, in the chosen units', () => {
    expect(messageOf(start(lean('80', '119')))).toBe('Enter a height of 120 to 230 cm.');
    expect(messageOf(start({ ...lean('176', '180'), settings: BRITISH }))).toBe(
      'Enter a height of 47.3 to 90.5 in.',
    );
  });

  test('with height and weight swapped gives no dose until confirmed', () => {
    expect(start(lean('170', '125')).findings).toMatchObject([
      {
        kind: 'doubted',
        field: 'height',
        message: '170 kg (374.8 lb) at 125 cm is a BMI of 108.8. Are weight and height swapped?',
      },
    ]);
    expect(confirmed(start, lean('170', '125')).kind).toBe('start');
    expect(verdictOf(start(lean('40', '190', 'female')))).toBe('doubted');
  });

  test('above the actual weight is refused', () => {
    expect(start(lean('40', '190')).findings).toEqual([
      { kind: 'refused', field: 'height', message: expect.stringContaining('above the actual weight') },
    ]);
  });
});

describe('a protocol’s own dosing weight', () => {
  test('ideal weight matches clinPK, and adds nothing below 60 inches', () => {
    expect(idealWeight({ heightCm: decimal(160), sex: 'female' }).kg.toFixed(6)).toBe('52.381890');
    expect(idealWeight({ heightCm: decimal(140), sex: 'male' }).kg.toNumber()).toBe(50);
  });

  test('is adjusted above the threshold, whatever basis was chosen', () => {
    const result = start({ protocol: adjusted(0.4), ...lean('160', '160', 'female') });
    expect([kgOf(result), result.body.basis, noticesOf(result)]).toEqual([95.4, 'adjusted', []]);
    expect(workingOf(result).slice(1, 3)).toEqual([
      'Ideal weight (Devine 1974): 45.5 + 2.3 × 2.99 in above 60 = 52.38 kg',
      'Adjusted weight, set by this protocol: More than 130% of ideal: 52.38 + 0.4 × (160 − 52.38) = 95.4 kg',
    ]);
  });

  test('is the actual weight up to the threshold', () => {
    const at = (weight) => start({ protocol: adjusted(0.3), weight, height: '150', sex: 'male' });
    expect([kgOf(at('65')), at('65').body.basis, kgOf(at('66'))]).toEqual([65, 'actual', 54.8]);
    expect(workingOf(at('65'))[2]).toContain('Not more than 130% of ideal, so the actual weight is used');
  });

  test.each([
    ['160', 100, 'capped', '160 kg, capped at 100 kg'],
    ['100', 100, 'actual', '100 kg, within the cap of 100 kg'],
    ['70', 70, 'actual', '70 kg, within the cap of 100 kg'],
  ])('under a 100 kg cap, %s kg doses as %d', (weight, kg, basis, line) => {
    const result = start({
      protocol: ruled({ kind: 'cap', maxKg: 100 }),
      weight,
      settings: { weightBasis: 'lean' },
    });
    expect([kgOf(result), result.body.basis, bolusOf(result)]).toEqual([kg, basis, kg * 80]);
    expect(workingOf(result)[1]).toBe(`Weight cap, set by this protocol: ${line}`);
  });
});
