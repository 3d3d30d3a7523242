import { bolusOf, builtIn, noticesOf, NOW, rateOf, sheet, start, workingOf } from './engine';

test('a dose brings its source, its times and its working, line by line', () => {
  const result = start();
  expect(result).toMatchObject({
    kind: 'start',
    source: { kind: 'published', protocolName: 'Weight-based aPTT', tag: 'Raschke 1993', reviewCount: 0 },
    bolus: { kind: 'give' },
    rate: { pump: null },
    countedFrom: NOW,
    recheckHours: 6,
    recheckAt: new Date(2027, 0, 8, 5, 30).getTime(),
    notices: [{ kind: 'protocolNote', text: 'The target range is specific to the trial’s reagent.' }],
  });
  expect(result.rate.unitsPerKgHour.toNumber()).toBe(17.5);
  expect(workingOf(result)).toEqual([
    'Weight: 80 kg',
    'Bolus, units: 80 kg × 80 = 6,400',
    'Infusion, units/h: 80 kg × 18 = 1,440, rounded to 1,400',
    'Bolus rounding: To the nearest 100, set in Options',
    'Rate rounding: To the nearest 100, set in Options',
  ]);
});

test('exactly halfway rounds up', () => {
  expect(rateOf(start({ weight: '75' }))).toBe(1400);
});

test('flat amounts are used as printed, with or without a weight', () => {
  for (const weight of ['', '160']) {
    const result = start({ protocol: 'aptt-flat', weight, settings: { weightBasis: 'lean' } });
    expect(workingOf(result)).toEqual([
      'Bolus, units: 5,000, as printed',
      'Infusion, units/h: 1,280, as printed',
    ]);
    expect(noticesOf(result)).toEqual([]);
  }
});

test('a protocol’s own steps and bag win over Options, and the working says so', () => {
  const result = start({
    protocol: sheet('durham'),
    weight: '130',
    settings: { rounding: 25, concentration: 50 },
  });
  expect(result.notices).toEqual([]);
  expect(workingOf(result).slice(1)).toEqual([
    'Bolus, units: 130 kg × 80 = 10,400, capped at 10,000',
    'Infusion, units/h: 130 kg × 18 = 2,340, rounded to 2,300, capped at 2,000',
    'Pump, mL/h: 2,000 ÷ 100 units/mL (set by this protocol) = 20',
    'Bolus rounding: To the nearest 100, set by this protocol',
    'Rate rounding: To the nearest 100, set by this protocol',
  ]);
});

test('mL/h is given to 0.1, with its concentration', () => {
  const result = start({ protocol: 'aptt-flat', settings: { concentration: 500 } });
  expect([result.rate.pump.mlPerHour.toNumber(), result.rate.pump.concentration]).toEqual([2.6, 500]);
  expect(workingOf(result)).toContain(
    'Pump, mL/h: 1,280 ÷ 500 units/mL (set in Options) = 2.6, to the nearest 0.1',
  );
});

test('a flat bolus beside a per-kg rate still needs the weight', () => {
  expect(start({ protocol: sheet('handbook'), weight: '' })).toEqual({
    kind: 'withheld',
    findings: [{ kind: 'missing', field: 'weight' }],
  });
});

test('“No boluses” omits the starting bolus and says so', () => {
  const result = start({ noBoluses: true });
  expect([result.bolus, rateOf(result), noticesOf(result)]).toEqual([{ kind: 'omitted' }, 1400, []]);
  expect(workingOf(result)).toContain('Bolus: Omitted, because “No boluses” is on');
  expect(start({ protocol: 'xa-high-bleed', noBoluses: true })).toMatchObject({
    bolus: { kind: 'none' },
    notices: [],
  });
});

test('a coarse step never rounds a dose away', () => {
  const result = start({ protocol: { ...sheet('flowsheet'), initialBolus: 10 }, weight: '41' });
  expect(bolusOf(result)).toBe(400);
  expect(noticesOf(result)).toEqual([{ kind: 'finerStep', of: 'bolus', usual: 1000, used: 50 }]);
});

test('a protocol with no starting amounts or first check invents none', () => {
  const protocol = {
    ...builtIn('aptt-weight'),
    initialBolus: null,
    initialInfusion: 0,
    firstCheckHours: null,
  };
  expect(start({ protocol, weight: '' })).toMatchObject({
    rate: null,
    rateCapApplied: false,
    recheckAt: null,
    working: [],
  });
});

test('the ACS dose says whom its sources mean', () => {
  expect(start({ protocol: 'start-acs' })).toMatchObject({
    recheckHours: 3,
    notices: [{ text: expect.stringContaining('ST-elevation MI treated with a fibrinolytic') }],
  });
});
