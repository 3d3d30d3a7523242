import fc from 'fast-check';
import { BUILT_INS } from '../../src/services/builtIns';
import { decimal } from '../../src/utils/decimal';
import { matchTier } from '../../src/utils/dosing/matchTier';
import { arbitraryProtocol } from './arbitraryProtocol';
import { adjust, bolusOf, confirmed, rateOf, start } from './engine';

const protocols = fc.oneof(
  fc.constantFrom(...BUILT_INS.filter(({ tiers }) => tiers.length > 0)),
  arbitraryProtocol,
);

const patients = fc.record({
  weight: fc.integer({ min: 200, max: 3000 }).map((tenths) => String(tenths / 10)),
  height: fc.integer({ min: 120, max: 230 }).map(String),
  sex: fc.constantFrom('male', 'female'),
  rate: fc.integer({ min: 1, max: 12000 }).map(String),
  startedRecently: fc.boolean(),
  settings: fc.record({ rounding: fc.constantFrom(25, 50, 100) }),
});

/** Every printed bound, and values just either side of it. */
function probesOf({ tiers }) {
  const bounds = tiers.flatMap((tier) => [tier.lower, tier.upper]).filter(Boolean);
  return bounds.flatMap((bound) =>
    [-0.05, -0.001, 0, 0.001, 0.05].map((offset) => decimal(bound).plus(offset)),
  );
}

/** The rule as it is worded, written apart from the engine. */
function tiersHolding({ tiers }, value) {
  const hasStarted = (tier) =>
    tier.lower === null || (tier.lowerExclusive ? value.gt(tier.lower) : value.gte(tier.lower));
  return tiers.filter((tier, index) => {
    const next = tiers[index + 1];
    return hasStarted(tier) && (next ? !hasStarted(next) : tier.upper === null || value.lte(tier.upper));
  });
}

/** One adjustment from each tier that gives a rate. */
function adjustments(protocol, patient) {
  const inside = (tier) =>
    tier.lower === null ? decimal(tier.upper).minus(0.01) : decimal(tier.lower).plus(0.01);
  return protocol.tiers
    .filter((tier) => !tier.stopAndCall)
    .map((tier) => confirmed(adjust, { protocol, ...patient, lab: inside(tier).toFixed() }));
}

test('every value in a protocol’s span matches exactly one tier', () => {
  fc.assert(
    fc.property(protocols, (protocol) => {
      const [first, last] = [protocol.tiers[0], protocol.tiers.at(-1)];
      for (const value of probesOf(protocol)) {
        const inSpan = value.gte(first.lower ?? 0) && value.lte(last.upper ?? Infinity);
        const match = matchTier(protocol, { sign: '=', value });
        expect(tiersHolding(protocol, value)).toEqual(inSpan ? [match.tier] : []);
        expect(match === 'none').toBe(!inSpan);
      }
    }),
  );
});

test('no dose exceeds its cap', () => {
  fc.assert(
    fc.property(protocols, patients, (protocol, patient) => {
      const first = confirmed(start, { protocol, ...patient });
      expect(bolusOf(first)).toBeLessThanOrEqual(protocol.initialMaxBolus ?? Infinity);
      expect(rateOf(first)).toBeLessThanOrEqual(protocol.initialMaxInfusion ?? Infinity);
      for (const result of adjustments(protocol, patient))
        expect(bolusOf(result)).toBeLessThanOrEqual(result.tier.bolusCap ?? Infinity);
    }),
  );
});

test('a rate never moves against its tier, and never fails to move', () => {
  fc.assert(
    fc.property(protocols, patients, (protocol, patient) => {
      for (const result of adjustments(protocol, patient)) {
        expect(Math.sign(rateOf(result) - Number(patient.rate))).toBe(Math.sign(result.tier.rateChange));
        expect(rateOf(result)).toBeGreaterThanOrEqual(0);
      }
    }),
  );
});

test('no malformed text yields a dose', () => {
  const good = { weight: '80.5', rate: '1440.5', lab: '40.5' };
  const strayCharacter = fc
    .string({ unit: 'binary', minLength: 1, maxLength: 1 })
    .filter((char) => !/[\d\s,<>≤≥]/.test(char));
  const stray = fc.oneof(
    fc.constantFrom('.', ',,', '-', '+', 'e', 'e1', 'x', '/', "'", '_', 'O', 'l'),
    strayCharacter,
  );
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(good)), fc.nat(6), stray, (field, at, inserted) => {
      const typed = { ...good, [field]: good[field].slice(0, at) + inserted + good[field].slice(at) };
      expect(confirmed(adjust, typed).kind).toBe('withheld');
      expect(confirmed(start, typed).kind).toBe(field === 'weight' ? 'withheld' : 'start');
    }),
    { numRuns: 600 },
  );
});
