import { BUILT_INS } from '../../src/services/builtIns';
import { reviewSheetHtml } from '../../src/utils/exchange/reviewSheet';
import { SHEET_WEIGHTS, workedDoses } from '../../src/utils/exchange/workedDoses';
import { checkCodeOf } from '../../src/utils/protocol/checkCode';
import { reviewCountOf, sourceOf } from '../../src/utils/protocol/source';
import { FIRST_SETTINGS } from '../../src/utils/settings';
import { reviewStatus } from '../../src/utils/wording/source';
import { library } from '../support/protocols';
import { builtIn, NOW, rateOf, sheet, start, withTier } from './engine';

test.each([...BUILT_INS, ...library(6), { ...sheet('nsccm'), weightRule: { kind: 'cap', maxKg: 100 } }])(
  'the sheet’s starting rates for $name are the calculator’s',
  (protocol) => {
    const { cells } = workedDoses(protocol, FIRST_SETTINGS)[0].rows.find(
      (row) => row.label === 'Rate, units/h',
    );
    expect(cells.map((cell) => Number(cell.replace(/[,*]/g, '')))).toEqual(
      SHEET_WEIGHTS.map((kg) => rateOf(start({ protocol, weight: String(kg) }))),
    );
  },
);

test('a tier’s worked doses show the cap, the change and an example', () => {
  const { rows } = workedDoses(builtIn('xa-ua-nstemi'), FIRST_SETTINGS).find(
    (group) => group.title === '0.21–0.29',
  );
  expect(rows.map((row) => row.cells[SHEET_WEIGHTS.indexOf(80)])).toEqual(['2,000*', '+160', '1,200']);
});

test('users’ text stays text', () => {
  const text = '<b>x</b><img src=x onerror="alert(1)"></title>';
  const protocol = {
    ...withTier(sheet('durham'), 0, { note: text }),
    name: text,
    indication: text,
    note: text,
    sourceCitation: text,
    copiedFromName: text,
  };
  const html = reviewSheetHtml(protocol, FIRST_SETTINGS, NOW);
  expect(html).not.toMatch(/<b>x|<img/);
  expect(html.match(/&lt;b&gt;x&lt;\/b&gt;/g)).toHaveLength(7);
});

describe('a built-in’s review status', () => {
  const base = builtIn('aptt-weight');
  const review = (reviewer, change = {}) => ({
    reviewer,
    role: 'role',
    date: '2027-01-01',
    tableVersion: base.publication.tableVersion,
    checkCode: checkCodeOf(base),
    ...change,
  });
  const withReviews = (...reviews) => ({ ...base, publication: { ...base.publication, reviews } });

  test('follows from its list of reviews', () => {
    expect(
      [withReviews(), withReviews(review('A')), withReviews(review('A'), review('B'))].map((protocol) =>
        reviewStatus(sourceOf(protocol)),
      ),
    ).toEqual(['Not yet checked by a clinician', 'Checked by 1 of 2 clinicians', 'Checked by 2 clinicians']);
  });

  test('counts each person once, and only for the current content', () => {
    expect(reviewCountOf(withReviews(review('A'), review('a'), review('B', { tableVersion: 0 })))).toBe(1);
    expect(reviewCountOf({ ...withReviews(review('A'), review('B')), initialBolus: 70 })).toBe(0);
  });
});
