import { parseNumber, splitSign } from '../../src/utils/parseNumber';

const LETTERS = 'Use only digits and one decimal mark.';
const MARKS = 'There is more than one decimal mark.';
const SPACE = 'There is a space inside the number.';
const SIGN = 'Type the number without a plus or minus sign.';

test.each([
  ['80', undefined, '80'],
  ['  80\t', undefined, '80'],
  ['80,5', undefined, '80.5'],
  ['0,85', undefined, '0.85'],
  ['.5', undefined, '0.5'],
  [',25', undefined, '0.25'],
  ['80.', undefined, '80'],
  ['0', undefined, '0'],
  ['0.20', undefined, '0.20'],
  ['1.205', undefined, '1.205'],
  ['1,205', undefined, '1.205'],
  ['100.0000000001', undefined, '100.0000000001'],
  ['1,440', 'units/h', '1440'],
  ['1 440', 'units/h', '1440'],
  ['1\u202f440', 'units/h', '1440'],
  ['10,000', 'units', '10000'],
  ['1,000,000', 'units', '1000000'],
  ['1,436.45', 'units/h', '1436.45'],
  ['1436,4', 'units/h', '1436.4'],
  ['1436.125', 'units/h', '1436.125'],
  ['0,440', 'units/h', '0.440'],
  ['1.4400', 'units/h', '1.4400'],
  ['1,5', 'units/kg/h', '1.5'],
])('reads %j in %s as %s', (text, unit, printed) => {
  const parsed = parseNumber(text, unit);
  expect(parsed).toMatchObject({ kind: 'number', printed });
  expect(parsed.value.eq(printed)).toBe(true);
});

test.each(['', '  '])('a blank is never 0: %j', (text) => {
  expect(parseNumber(text)).toEqual({ kind: 'blank' });
});

test.each([
  ['8e1', undefined, LETTERS],
  ['1e2', undefined, LETTERS],
  ['80kg', undefined, LETTERS],
  ['1,440x', 'units/h', LETTERS],
  ['8-0', undefined, LETTERS],
  ['0x50', undefined, LETTERS],
  ['Infinity', undefined, LETTERS],
  ['80.5.5', undefined, MARKS],
  ['8..0', undefined, MARKS],
  ['0.3.5', undefined, MARKS],
  ['1,44,0', 'units', MARKS],
  ['1.440,5', 'units', MARKS],
  ['-80', undefined, SIGN],
  ['+80', undefined, SIGN],
  ['80 5', undefined, SPACE],
  ['1 440', undefined, SPACE],
  ['1 440', 'mL/h', SPACE],
  ['14 40', 'units/h', SPACE],
  ['1440 000', 'units/h', SPACE],
  ['.', undefined, 'There are no digits.'],
  ['01', undefined, 'This starts with 0. Is a decimal mark missing?'],
  ['100.00000000001', undefined, 'This is too long to be read as a number.'],
  [
    '1.440',
    'units/h',
    '“1.440” is ambiguous: the point may mark decimals or thousands. Type it without the point.',
  ],
  [
    '10,000',
    'units/kg',
    '“10,000” is ambiguous: the comma may mark decimals or thousands. For units/kg, use at most two decimals.',
  ],
])('refuses %j in %s', (text, unit, message) => {
  expect(parseNumber(text, unit)).toEqual({ kind: 'refused', message });
});

test.each([
  [' <35', '<', '35'],
  ['Less than 35', '<', '35'],
  [' > 200', '>', '200'],
  ['More than 200', '>', '200'],
  ['greater than 200', '>', '200'],
  [' <=0.2', '≤', '0.2'],
  ['≤0.2', '≤', '0.2'],
  [' >=1', '≥', '1'],
  ['≥ 1,0', '≥', '1,0'],
  ...['35', '35<', '35>', '35≤', '35≥'].map((text) => [text, '=', text]),
])('splits %j into %s and %s', (text, sign, rest) => {
  expect(splitSign(text)).toEqual({ sign, rest });
});
