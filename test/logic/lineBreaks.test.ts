import fc from 'fast-check';
import { forShortLines, keepUnitsAttached } from '../../src/utils/lineBreaks';

const shown = (text) => text.replaceAll('\u00a0', '_').replaceAll('\u200b', '|').replaceAll('\u2060', '+');

test.each([
  [
    '18 units/kg/h (max 1,600 units/h)',
    '18_units/kg/h (max_1,600_units/h)',
    '18_units/kg/h (max 1,600_units/h)',
  ],
  ['Target 0.3–0.7 units/mL', 'Target 0.3–0.7 units/mL', 'Target 0.3–+0.7 units/mL'],
  ['Stroke/EP/VAD/High or DVT/PE', 'Stroke/EP/VAD/High or DVT/PE', 'Stroke/|EP/|VAD/|High or DVT/PE'],
  ['2 in a row (70.9 in)', '2 in a row (70.9_in)', '2 in a row (70.9_in)'],
])('where "%s" may break', (text, usually, onShortLines) => {
  expect([keepUnitsAttached(text), forShortLines(text)].map(shown)).toEqual([usually, onShortLines]);
});

test('hints change nothing that is read', () => {
  const piece = fc.constantFrom('1,440', '0.3', '–', ' ', 'units/h', 'kg', '(max ', 'Stroke/EP/', '$&', '\n');
  fc.assert(
    fc.property(fc.string({ unit: piece }), (text) => {
      expect(shown(forShortLines(text)).replaceAll('_', ' ').replace(/[|+]/g, '')).toBe(text);
    }),
    { seed: 1 },
  );
});
