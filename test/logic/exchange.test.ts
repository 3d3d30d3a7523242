import fc from 'fast-check';
import { changesBetween } from '../../src/utils/exchange/changes';
import { planImport, protocolsToStore } from '../../src/utils/exchange/importPlan';
import { readProtocolFile, writeProtocolFiles } from '../../src/utils/exchange/protocolFile';
import { checkCodeOf } from '../../src/utils/protocol/checkCode';
import { library, uuid } from '../support/protocols';
import { arbitraryProtocol } from './arbitraryProtocol';
import { builtIn, sheet, withTier } from './engine';

const durham = sheet('durham');
const fileOf = (...protocols) => writeProtocolFiles(protocols)[0].text;

/** Every copy of the value with one figure, at any depth, made larger. */
function withEachFigureChanged(value, key) {
  if (typeof value === 'number') return [value + 1];
  if (typeof value === 'string')
    return /^(lower|upper|range|call)/.test(key) ? [String(Number(value) + 1)] : [];
  return Object.entries(value ?? {}).flatMap(([name, inner]) =>
    withEachFigureChanged(inner, name).map((changed) =>
      Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [name]: changed }),
    ),
  );
}

test('any valid protocol survives the trip', () => {
  fc.assert(
    fc.property(
      arbitraryProtocol,
      (protocol) => void expect(readProtocolFile(fileOf(protocol))).toEqual({ ok: true, value: [protocol] }),
    ),
  );
});

describe('the check code', () => {
  test('changes with any figure', () => {
    const changesWithEach = (protocol) => {
      const altered = withEachFigureChanged({ ...protocol, publication: undefined });
      expect(altered.length).toBeGreaterThan(15);
      expect(altered.map(checkCodeOf)).not.toContain(checkCodeOf(protocol));
    };
    fc.assert(fc.property(arbitraryProtocol, changesWithEach), {
      numRuns: 40,
      examples: [[builtIn('aptt-flat')], [{ ...durham, callBelow: '30' }]],
    });
  });

  test.each([
    { ...durham, labType: 'aPTTRatio' },
    { ...durham, initialInfusionUnit: 'mL/h' },
    { ...durham, note: 'x' },
    withTier(durham, 4, { lowerExclusive: false }),
    withTier(durham, 4, { rateChangeUnit: 'mL/h' }),
    withTier(durham, 4, { callPrescriber: true }),
    withTier(durham, 4, { stopAndCall: true }),
    withTier(durham, 4, { recheckHours: 'nextMorning' }),
    withTier(durham, 4, { note: 'x' }),
  ])('changes with a unit, sign or instruction, and the comparison shows it (%#)', (changed) => {
    expect(checkCodeOf(changed)).not.toBe(checkCodeOf(durham));
    expect(changesBetween(durham, changed)).not.toEqual([]);
  });

  test('is the same for two entries of one sheet', () => {
    const retyped = {
      ...withTier(durham, 2, { id: 'x', upper: '95.0', bolusUnit: 'units' }),
      id: uuid(2),
      name: 'Mine',
      updatedAt: '2026-01-01T00:00:00.000Z',
    };
    expect(checkCodeOf(retyped)).toBe(checkCodeOf(durham));
  });
});

describe('a file', () => {
  const accented = { ...durham, name: 'Hôpital ≥ 心', note: 'Line one\nline two' };
  const text = fileOf(accented);

  test.each([
    ['with a byte order mark and Windows line ends', `\ufeff${text.replaceAll('\n', '\r\n')}`],
    ['as ANSI', Buffer.from(text, 'latin1').toString('utf8')],
    ['on one line', JSON.stringify(JSON.parse(text))],
    [
      'with its keys sorted',
      JSON.stringify(JSON.parse(text), (_key, value) =>
        value && typeof value === 'object' && !Array.isArray(value)
          ? Object.fromEntries(Object.entries(value).sort())
          : value,
      ),
    ],
  ])('saved again %s imports the same', (_how, saved) => {
    expect(readProtocolFile(saved)).toEqual({ ok: true, value: [accented] });
  });

  test.each([
    ['is empty', ' ', 'empty'],
    ['is cut off', text.slice(0, 900), 'cut off'],
    ['is other JSON', '{"name": "x"}', 'not a Tierline protocol file'],
    ['is a spreadsheet', 'aPTT,Change', 'not a Tierline protocol file'],
    ['is UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le').toString('utf8'), 'UTF-16'],
    ['is newer', text.replace('"formatVersion": 1', '"formatVersion": 2'), 'newer version'],
    ['holds nothing', '{"format":"tierline-protocols","formatVersion":1,"protocols":[]}', 'no protocols'],
    [
      'holds 501 protocols',
      JSON.stringify({ ...JSON.parse(text), protocols: Array(501).fill({}) }),
      'more than 500',
    ],
    [
      'has a changed figure',
      text.replace('"initialBolus": 80', '"initialBolus": 90'),
      'does not match its check code',
    ],
    [
      'has a figure as text',
      text.replace('"initialBolus": 80', '"initialBolus": "80"'),
      'protocol.initialBolus',
    ],
    [
      'has a field that this version would ignore',
      text.replace('"builtIn"', '"maxRate": 1, "builtIn"'),
      'protocol.maxRate',
    ],
    [
      'fails the editor’s validation',
      fileOf(withTier(durham, 4, { rateChange: 4 })),
      'Tier >106, rate change: A tier above the range cannot increase',
    ],
    ['poses as a built-in', fileOf({ ...durham, builtIn: true }), 'claims to be built in'],
    [
      'claims a review',
      fileOf({ ...durham, publication: builtIn('aptt-weight').publication }),
      'checked by a clinician',
    ],
    ['takes a built-in’s id', fileOf({ ...durham, id: 'aptt-weight' }), 'not that of a custom protocol'],
    ['holds one protocol twice', fileOf(durham, durham), 'twice'],
    [
      'has one bad protocol after a good one',
      fileOf(durham, { ...durham, id: uuid(2), name: '' }),
      'Protocol 2 cannot be imported',
    ],
  ])('that %s is refused with the cause', (_fault, content, cause) => {
    expect(readProtocolFile(content)).toEqual({ ok: false, message: expect.stringContaining(cause) });
  });
});

test('a library too large for one file is shared as several that each import', () => {
  const protocols = library(500);
  const files = writeProtocolFiles(protocols);
  expect(new Set(files.map((file) => file.name)).size).toBeGreaterThan(1);
  expect(Math.max(...files.map((file) => file.text.replaceAll('\n', '\r\n').length))).toBeLessThanOrEqual(
    1_000_000,
  );
  expect(files.flatMap((file) => readProtocolFile(file.text).value)).toEqual(protocols);
});

describe('a protocol that is already here', () => {
  const older = {
    ...withTier(durham, 1, { bolus: 50, bolusCap: 4000 }),
    updatedAt: '2026-01-01T00:00:00.000Z',
  };

  test('shows what changed, cell by cell, and that the file is older', () => {
    expect(planImport([older], [durham])).toMatchObject([
      {
        kind: 'changed',
        isOlder: true,
        changes: [
          { label: 'Row 46–67, bolus', before: '40 units/kg', after: '50 units/kg' },
          { label: 'Row 46–67, bolus cap', before: 'None', after: '4,000 units' },
        ],
      },
    ]);
    expect(planImport([durham], [older])[0].isOlder).toBe(false);
  });

  test('shows rows that were added or removed', () => {
    const shorter = { ...durham, tiers: durham.tiers.slice(1) };
    expect(
      [...changesBetween(durham, shorter), ...changesBetween(shorter, durham)].map(({ label }) => label),
    ).toEqual(['Row <46, removed', 'Row <46, added']);
  });

  test('is replaced only by choice', () => {
    const store = (incoming, resolutions) =>
      protocolsToStore(planImport([incoming], [durham]), resolutions, () => uuid(7));
    expect(store(older, {})).toEqual([{ ...older, id: uuid(7), name: 'Durham VA DVT/PE (imported)' }]);
    expect(store(older, { [durham.id]: 'replace' })).toEqual([older]);
    expect(store(durham, {})).toEqual([]);
  });
});
