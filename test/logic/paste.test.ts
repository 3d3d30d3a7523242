import Papa from 'papaparse';
import { keptAsNote, withTierChange } from '../../src/utils/draft/editDraft';
import { readDraft } from '../../src/utils/draft/readDraft';
import { pasteTable } from '../../src/utils/paste/pasteTable';
import { checkCodeOf } from '../../src/utils/protocol/checkCode';
import { tableOf } from '../../src/utils/wording/table';
import { HOSPITAL_SHEETS, tabbed } from '../fixtures/hospitalSheets';
import { draftFromSheet, EDITED_AT, longSheet, protocolFromSheet } from '../support/protocols';

const APTT = { labType: 'aPTT', dosingMode: 'weight' };
const HEADINGS = { bounds: 'aPTT', bolus: 'Bolus', hold: 'Hold', change: 'Change', recheck: 'Recheck' };
const CELLS = { bounds: '35-45', bolus: '', hold: '', change: '+2 units/kg/h', recheck: '6 h' };
const oneRow = (cells, headings = {}) =>
  tabbed([Object.values({ ...HEADINGS, ...headings }), Object.values({ ...CELLS, ...cells })]);
const tierFrom = (cells, headings) => pasteTable(oneRow(cells, headings), APTT).value.tiers[0];
const cellwise = (table, change) => table.map((row) => row.map(change));
const decimalCommas = (table) => cellwise(table, (cell) => cell.replace(/(\d)\.(\d)/g, '$1,$2'));

function pasted(sheet, text) {
  const draft = draftFromSheet(sheet);
  return readDraft({ ...draft, tiers: pasteTable(text, draft).value.tiers }, EDITED_AT);
}

const VARIANTS = {
  'Windows line ends': (table) => `\ufeff${tabbed(table).replaceAll('\n', '\r\n')}\r\n`,
  'old Mac line ends': (table) => tabbed(table).replaceAll('\n', '\r'),
  commas: (table) => Papa.unparse(table),
  'semicolons and decimal commas': (table) => Papa.unparse(decimalCommas(table), { delimiter: ';' }),
  'decimal commas': (table) => tabbed(decimalCommas(table)),
  'a Markdown table': ([head, ...rows]) =>
    [head, head.map(() => '---'), ...rows].map((row) => `| ${row.join(' | ')} |`).join('\n'),
  'upper case': (table) => tabbed(table).toUpperCase(),
  'padding and no-break spaces': (table) =>
    tabbed(cellwise(table, (cell) => ` ${cell.replace(/(\d) /g, '$1\u00a0')}  `)),
  'a title, blank rows and a footnote': (table) =>
    `Heparin aPTT nomogram, dose adjustment\n\t\t\n${tabbed(table).replaceAll('\n', '\n\n')}\nApproved 2026`,
  'columns in reverse': (table) => tabbed(table.map((row) => [...row].reverse())),
};

describe.each(Object.entries(HOSPITAL_SHEETS))('the %s table', (_name, sheet) => {
  const typed = protocolFromSheet(sheet);
  const sentences = (protocol) =>
    tableOf(protocol).rows.map(({ sentence }) => sentence.toLowerCase().replace('1.0', '1'));

  test('pastes as the protocol that typing gives', () => {
    const { protocol, issues } = pasted(sheet, tabbed(sheet.table));
    expect(issues).toEqual([]);
    expect(checkCodeOf(protocol)).toBe(checkCodeOf(typed));
  });

  test.each(Object.keys(VARIANTS))('pastes the same with %s', (variant) => {
    const { protocol, issues } = pasted(sheet, VARIANTS[variant](sheet.table));
    expect(issues).toEqual([]);
    expect(sentences(protocol)).toEqual(sentences(typed));
  });
});

test.each([
  [{ bounds: '≥ 1,0' }, { lower: '1.0', upper: '', lowerExclusive: false }],
  [{ bounds: '46 to <71 seconds' }, { lower: '46', upper: '71', upperExclusive: true }],
  [{ bounds: '59 or less' }, { lower: '', upper: '59', upperExclusive: false }],
  [{ bounds: 'aPTT above 90 s' }, { lower: '90', lowerExclusive: true }],
  [{ bolus: '30 units/kg, max 2,000 units' }, { bolus: '30', bolusCap: '2000' }],
  [{ bolus: '5 000 IU' }, { bolus: '5000', bolusUnit: 'units' }],
  [{ hold: '1.5 hours' }, { holdMinutes: '90' }],
  [
    { change: 'Bolus 40 units/kg, then increase rate by 2 units/kg/hour' },
    { bolus: '40', action: 'increase', rateChange: '2' },
  ],
  [
    { change: 'Stop infusion for 1 hr and reduce by 200 u/hr; notify MD' },
    { holdMinutes: '60', action: 'decrease', rateChangeUnit: 'units/h', callPrescriber: true },
  ],
  [{ hold: 'stop the infusion and call the physician', change: '—' }, { action: 'stop' }],
  [{ recheck: 'q6h' }, { recheckHours: '6' }],
  [{ recheck: 'Next a.m.' }, { nextMorning: true }],
])('reads %j', (cells, expected) => {
  const tier = tierFrom(cells);
  expect(tier).toMatchObject(expected);
  expect(tier.unread).toEqual({});
});

test.each([
  ...[
    '2 units/kg/h',
    '+2',
    '±2 units/kg/h',
    '+2-4 units/kg/h',
    '+10%',
    '+2 units/kg',
    '+2 units/kg/min',
    'Increase by -2 units/kg/h',
    '+2 units/kg/h*',
    'hold 30 - 60',
    '+2 units/kg/h if stable',
    '#NAME?',
  ].map((cell) => ['change', cell, 'action', 'rateChange']),
  ...['80', '40-80 units/kg', '5.000 units', '5,000 units/kg', '80 units/lb', 'see order', 'n/a', '2 mL'].map(
    (cell) => ['bolus', cell, 'bolus', 'bolus'],
  ),
  ...['1', '30-60 min', 'Yes', '1/2 hour'].map((cell) => ['hold', cell, 'holdMinutes', 'holdMinutes']),
  ...['4-6 h', 'daily', '6 h or next AM'].map((cell) => ['recheck', cell, 'recheckHours', 'recheckHours']),
  ...['45', '35-45-55', '35-', '3-Jan', '<35 (1.2 x control)'].map((cell) => [
    'bounds',
    cell,
    'lower',
    'lower',
  ]),
])('never guesses: the %s cell %j stays empty and flagged', (column, cell, flag, field) => {
  const tier = tierFrom({ [column]: cell });
  expect([tier.unread, tier[field]]).toEqual([{ [flag]: cell }, '']);
});

test.each([
  [{ recheck: '1' }, { recheck: 'Recheck (days)' }, 'recheckHours'],
  [{ bolus: '36' }, { bolus: 'Bolus (units/lb)' }, 'bolus'],
  [{ change: '+240' }, { change: 'Change (units/day)' }, 'action'],
  [{ extra: 'Hold 1 h' }, { extra: 'Nursing' }, 'note'],
])('flags %j under the heading %j', (cells, headings, flag) => {
  expect(Object.keys(tierFrom(cells, headings).unread)).toEqual([flag]);
});

test('figures with no unit are read only once the author states it', () => {
  const text = oneRow({ bolus: '80', change: '+2' });
  expect(pasteTable(text, APTT).value.unitsWanted).toEqual(['bolusUnit', 'rateUnit']);
  expect(pasteTable(text, APTT, { bolusUnit: 'units/kg', rateUnit: 'mL/h' }).value.tiers[0]).toMatchObject({
    bolus: '80',
    rateChange: '2',
    rateChangeUnit: 'mL/h',
  });
});

test.each([
  ['a decimal comma among commas', 'aPTT,Change (units/kg/h),Hold,Recheck\n71-90,-1,5,,6'],
  ['merged cells', 'aPTT\tBolus\tHold\tChange\tRecheck\n46-70\tNo change\t2 h'],
])('a row shifted by %s is flagged whole', (_cause, text) => {
  expect(pasteTable(text, APTT).value.tiers[0]).toMatchObject({
    action: null,
    holdMinutes: '',
    unread: { action: expect.stringContaining('|') },
  });
});

test('a flag blocks Save until the cell is filled in or kept as a note', () => {
  const { durham } = HOSPITAL_SHEETS;
  const { tiers } = pasteTable(tabbed(durham.table).replace('80 units/kg', 'per order'), APTT).value;
  const draft = { ...draftFromSheet(durham), tiers };
  const after = (change) => readDraft(withTierChange(draft, tiers[0].id, change), EDITED_AT);
  expect(after({ recheckHours: '4' }).issues).toMatchObject([
    { field: 'bolus', message: expect.stringContaining('“per order”') },
  ]);
  expect(after({ bolus: '80' }).issues).toEqual([]);
  expect(after(keptAsNote(tiers[0], 'bolus')).issues).toEqual([]);
  expect(after(keptAsNote(tiers[0], 'bolus')).protocol.tiers[0]).toMatchObject({
    bolus: 0,
    note: 'Bolus: per order',
  });
});

test('with two lab columns, the protocol’s own is read and the other is named as left out', () => {
  const { tiers, leftOut } = pasteTable(
    'ICU sheet\nAnti-Xa\taPTT\tChange\n0.3-0.7\t60-85\tNone\n* footnote',
    APTT,
  ).value;
  expect([tiers[0].lower, leftOut]).toEqual(['60', ['ICU sheet', '* footnote', 'The column “Anti-Xa”']]);
});

test.each([
  ['no headings', '<35\t80 units/kg\t+4 units/kg/h', 'No row of headings'],
  ['no rows', 'aPTT\tChange', 'no rows'],
  ['another lab test', tabbed(HOSPITAL_SHEETS.michigan.table), 'Change the lab type first'],
  ['a cap in a heading', oneRow({}, { bolus: 'Bolus (max 10,000 units)' }), 'holds a figure'],
  ['an open quotation mark', oneRow({ bolus: '"80' }), 'quotation mark'],
  ['31 rows', tabbed(longSheet(31).table), 'at most 30 tiers'],
  ['a huge cell', oneRow({ bolus: 'x'.repeat(501) }), 'more than 500 characters'],
  ['more than 1 MB', 'x'.repeat(1_000_001), 'larger than 1 MB'],
])('a table with %s is refused with the cause', (_name, text, cause) => {
  expect(pasteTable(text, APTT)).toEqual({ ok: false, message: expect.stringContaining(cause) });
});
