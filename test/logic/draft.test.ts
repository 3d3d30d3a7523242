import fc from 'fast-check';
import { BUILT_INS } from '../../src/services/builtIns';
import { copyDraftOf, draftOf } from '../../src/utils/draft/draft';
import {
  countCleared,
  withDosingMode,
  withLabType,
  withNewTier,
  withTierChange,
} from '../../src/utils/draft/editDraft';
import { withRangeEnd } from '../../src/utils/draft/moveRange';
import { earlyIssues, readDraft } from '../../src/utils/draft/readDraft';
import { checkCodeOf } from '../../src/utils/protocol/checkCode';
import { sourceOf } from '../../src/utils/protocol/source';
import { printedBounds } from '../../src/utils/wording/bounds';
import { sourceLines } from '../../src/utils/wording/source';
import { HOSPITAL_SHEETS } from '../fixtures/hospitalSheets';
import { draftFromSheet, EDITED_AT, uuid } from '../support/protocols';
import { arbitraryProtocol } from './arbitraryProtocol';
import { builtIn } from './engine';

const read = (draft) => readDraft(draft, EDITED_AT);
const copyOf = (id) => copyDraftOf(uuid(1), builtIn(id));
const rows = (draft) => read(draft).protocol.tiers.map(printedBounds);
const places = (draft) =>
  read(draft).issues.map(({ tierId, field }) => (tierId ? `${tierId}.${field}` : field));
const retype = (draft, end, text) =>
  [...text].reduce(
    (current, _char, index) => withRangeEnd(current, end, text.slice(0, index + 1)),
    withRangeEnd(draft, end, ''),
  );

test.each(BUILT_INS)('a copy of $id inherits everything that affects a result', (original) => {
  const { protocol, issues } = read(copyDraftOf(uuid(1), original));
  expect(issues).toEqual([]);
  expect(protocol).toMatchObject({
    builtIn: false,
    copiedFromId: original.id,
    name: `${original.name} (copy)`,
  });
  expect(checkCodeOf(protocol)).toBe(checkCodeOf(original));
});

test('a copy’s source is a custom protocol, never the journal alone', () => {
  expect(sourceLines(sourceOf(read(copyOf('aptt-weight')).protocol))).toEqual([
    'Custom protocol adapted from Weight-based aPTT (Raschke 1993).',
    'Last edited 5 Jan 2027, 12:00.',
  ]);
});

test('a long name is shortened to fit “(copy)”', () => {
  expect(copyDraftOf(uuid(1), { ...builtIn('aptt-weight'), name: 'x'.repeat(60) }).name).toBe(
    `${'x'.repeat(53)} (copy)`,
  );
});

test('opening and saving any protocol changes nothing', () => {
  fc.assert(
    fc.property(
      arbitraryProtocol,
      (protocol) => void expect(read(draftOf(protocol.id, protocol))).toEqual({ protocol, issues: [] }),
    ),
  );
});

test('tiers order themselves by their bounds', () => {
  const draft = copyOf('aptt-weight');
  expect(rows({ ...draft, tiers: [...draft.tiers].reverse() })).toEqual([
    '<35',
    '35–45',
    '46–70',
    '71–90',
    '>90',
  ]);
});

test('every error shows at once, in the order of the form', () => {
  const tiers = [
    { lower: '0', upper: '50' },
    { lower: '45', upper: '70', action: 'increase', rateChange: '0', bolus: '5,000', recheckHours: '6' },
  ];
  expect(places(draftFromSheet({ fields: { concentration: '25000' }, tiers }))).toEqual([
    ...['name', 'rangeLow', 'rangeHigh', 'initialInfusion'],
    ...['t1.lower', 't1.action', 't1.recheckHours', 't2.lower', 't2.bolus', 't2.rateChange', 'concentration'],
  ]);
});

test('only a protocol marked as a starting dose may lack tiers', () => {
  expect(places({ ...copyOf('aptt-weight'), tiers: [] })).toEqual(['tiers']);
  const given = withTierChange(withNewTier(copyOf('start-acs'), 'a'), 'a', {
    lower: '50',
    upper: '70',
    action: 'none',
    recheckHours: '6',
  });
  expect([places(copyOf('start-acs')), places(given), rows(given)]).toEqual([[], [], ['50–70']]);
});

describe('editing the range', () => {
  test('moves the adjoining bounds, keystroke by keystroke', () => {
    const draft = retype(retype(copyOf('xa-dvt-pe'), 'rangeLow', '0,35'), 'rangeHigh', '0.65');
    expect([rows(draft), places(draft)]).toEqual([
      ['≤0.20', '0.21–0.34', '0.35–0.65', '0.66–0.80', '0.81–0.99', '≥1.0'],
      [],
    ]);
  });

  test('keeps neighbours that touch touching', () => {
    const touching = withTierChange(copyOf('aptt-weight'), 't2', { upper: '46' });
    expect(rows(retype(touching, 'rangeLow', '50')).slice(1, 3)).toEqual(['35–50', '50–70']);
  });

  test.each([
    ['rangeLow', '30', 't2'],
    ['rangeHigh', '95', 't4'],
  ])('gives a swallowed neighbour an error before Save (%s %s)', (end, text, tierId) => {
    const draft = retype(copyOf('aptt-weight'), end, text);
    expect(earlyIssues(draft, read(draft), null)).toContainEqual({
      tierId,
      field: 'lower',
      message: expect.stringContaining('holds no values'),
    });
  });

  test('leaves a tier alone that did not equal the range, even if typing passes through its bounds', () => {
    const wider = withTierChange(copyOf('xa-dvt-pe'), 't3', { upper: '0.6' });
    expect(rows(retype(wider, 'rangeHigh', '0.65'))).toEqual(rows(wider));
  });
});

test('changing the lab type clears every lab value and nothing else', () => {
  const before = copyOf('aptt-weight');
  const after = withLabType(before, 'antiXa');
  expect(countCleared(before, after)).toBe(10);
  expect(after.tiers.map(({ lower, upper, rateChange }) => lower + upper + rateChange)).toEqual([
    '4',
    '2',
    '',
    '2',
    '3',
  ]);
});

test('changing the dosing mode clears the amounts whose unit it changes', () => {
  const after = withDosingMode(draftFromSheet(HOSPITAL_SHEETS.flowsheet), 'flat');
  expect(after).toMatchObject({
    initialBolus: '',
    initialBolusUnit: 'units',
    initialInfusion: '',
    initialInfusionUnit: 'units/h',
  });
  expect(after.tiers[0]).toMatchObject({
    bolus: '',
    bolusUnit: 'units',
    rateChange: '200',
    rateChangeUnit: 'units/h',
  });
});

test('a pasted table that is still under review blocks Save', () => {
  expect(places({ ...copyOf('aptt-weight'), pasted: 'aPTT\tChange' })).toEqual(['tiers']);
  expect(places({ ...copyOf('aptt-weight'), pasted: '' })).toEqual([]);
});
