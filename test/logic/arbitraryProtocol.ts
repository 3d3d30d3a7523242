import fc from 'fast-check';
import { protocolFromSheet } from '../support/protocols';

fc.configureGlobal({ seed: 20270107, numRuns: 150 });

const SCALES = {
  aPTT: { from: 20, per: 1 },
  antiXa: { from: 10, per: 100 },
  aPTTRatio: { from: 8, per: 10 },
};

const figure = (min, max, per = 1) => fc.integer({ min, max }).map((n) => String(n / per));
const maybe = (arbitrary) => fc.option(arbitrary, { nil: '', freq: 2 });
const words = fc.string({ unit: 'binary', maxLength: 12 });
const amount = (...kinds) => fc.oneof(...kinds.map(([unit, size]) => fc.tuple(size, fc.constant(unit))));

const bolus = amount(['units/kg', figure(1, 150)], ['units', figure(200, 20000)]);
const change = amount(
  ['units/kg/h', figure(1, 100, 10)],
  ['units/h', figure(10, 1000)],
  ['mL/h', figure(3, 20, 10)],
);

const row = fc.record({
  width: fc.integer({ min: 3, max: 10 }),
  seam: fc.constantFrom('stepApart', 'shared', 'moreThan', 'lessThan'),
  bolus,
  bolusCap: maybe(figure(200, 20000)),
  change,
  holdMinutes: maybe(figure(0, 240)),
  recheckHours: figure(1, 24),
  nextMorning: fc.boolean(),
  callPrescriber: fc.boolean(),
  note: words,
});

function tiersOf({ labType, rows, target, openBelow, openAbove, endsInStop }) {
  const { from, per } = SCALES[labType];
  let edge = from;
  return rows.map(
    (
      {
        width,
        seam,
        bolus: [size, bolusUnit],
        change: [rateChange, rateChangeUnit],
        bolusCap,
        holdMinutes,
        ...rest
      },
      index,
    ) => {
      const isLast = index === rows.length - 1;
      const lower = `${rows[index - 1]?.seam === 'moreThan' ? '>' : ''}${edge / per}`;
      const upper = `${seam === 'lessThan' && !isLast ? '<' : ''}${(edge + width) / per}`;
      edge += width + (seam === 'stepApart' ? 1 : 0);
      return {
        ...rest,
        lower: index === 0 && openBelow ? '' : lower,
        upper: isLast && openAbove ? '' : upper,
        action: 'none',
        ...(index < target && {
          action: 'increase',
          rateChange,
          rateChangeUnit,
          bolus: size,
          bolusUnit,
          bolusCap,
        }),
        ...(index > target && {
          action: isLast && endsInStop ? 'stop' : 'decrease',
          rateChange,
          rateChangeUnit,
          holdMinutes,
        }),
      };
    },
  );
}

/** Any protocol that the editor would save: every kind of seam, unit, cap and rounding. */
export const arbitraryProtocol = fc
  .record({
    labType: fc.constantFrom(...Object.keys(SCALES)),
    rows: fc.array(row, { minLength: 3, maxLength: 8 }),
    place: fc.nat(),
    openBelow: fc.boolean(),
    openAbove: fc.boolean(),
    endsInStop: fc.boolean(),
    bolus,
    infusion: amount(['units/kg/h', figure(1, 50)], ['units/h', figure(100, 5000)]),
    fields: fc.record({
      name: words.map((text) => `P ${text}`),
      note: words,
      sourceCitation: words,
      initialMaxBolus: maybe(figure(200, 20000)),
      initialMaxInfusion: maybe(figure(100, 5000)),
      firstCheckHours: maybe(figure(1, 24)),
      bolusRounding: maybe(figure(1, 1000)),
      rateRounding: maybe(figure(1, 500)),
      concentration: fc.constantFrom('40', '100', '500'),
      weightRule: fc.constantFrom('none', 'cap', 'adjusted'),
      weightCapKg: figure(50, 300),
      adjustmentFactor: figure(1, 10, 10),
      adjustmentThreshold: figure(100, 200),
    }),
  })
  .map((drawn) => {
    const target = 1 + (drawn.place % (drawn.rows.length - 2));
    const tiers = tiersOf({ ...drawn, target });
    const fields = {
      ...drawn.fields,
      labType: drawn.labType,
      rangeLow: tiers[target].lower.replace('>', ''),
      rangeHigh: tiers[target].upper.replace('<', ''),
      initialBolus: drawn.bolus[0],
      initialBolusUnit: drawn.bolus[1],
      initialInfusion: drawn.infusion[0],
      initialInfusionUnit: drawn.infusion[1],
    };
    return protocolFromSheet({ fields, tiers });
  });
