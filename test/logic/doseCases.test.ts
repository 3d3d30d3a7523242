import { printedBounds } from '../../src/utils/wording/bounds';
import cases from '../fixtures/doses.json';
import { adjust, bolusOf, confirmed, rateOf, start } from './engine';

// The expected values were computed in exact fractions by a separate program.
test('the fixture holds all 148 cases', () => {
  expect(cases.start.length + cases.adjust.length).toBe(148);
});

test.each(cases.start)('start: $protocol, $kg kg, step $step', ({ protocol, kg, step, ...expected }) => {
  const result = start({ protocol, weight: kg, settings: { rounding: step } });
  expect({
    bolus: bolusOf(result),
    bolusCapped: result.bolus.capApplied ?? false,
    rate: rateOf(result),
    rateCapped: result.rateCapApplied,
  }).toEqual(expected);
});

test.each(cases.adjust)(
  'adjust: $protocol, $kg kg, $currentRate units/h, $lab, step $step',
  ({ protocol, kg, currentRate, lab, step, ...expected }) => {
    const result = confirmed(adjust, {
      protocol,
      weight: kg,
      rate: String(currentRate),
      lab,
      settings: { rounding: step },
    });
    const row = printedBounds(result.tier).replace('–', '-').replace('≤', '<=').replace('≥', '>=');
    const actual =
      result.kind === 'stop'
        ? { row, stop: true }
        : {
            row,
            bolus: bolusOf(result),
            bolusCapped: result.bolus.capApplied ?? false,
            holdMinutes: result.holdMinutes,
            rate: rateOf(result),
          };
    expect(actual).toEqual(expected);
  },
);
