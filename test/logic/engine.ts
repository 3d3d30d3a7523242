// Calls the engine as the screens do: with typed text.
import { BUILT_INS } from '../../src/services/builtIns';
import { calculateAdjustment } from '../../src/utils/dosing/adjust';
import { EMPTY_INPUT } from '../../src/utils/dosing/input';
import { calculateStart } from '../../src/utils/dosing/start';
import { FIRST_SETTINGS } from '../../src/utils/settings';
import { HOSPITAL_SHEETS } from '../fixtures/hospitalSheets';
import { protocolFromSheet } from '../support/protocols';

export const NOW = new Date(2027, 0, 7, 23, 30).getTime();

export const builtIn = (id) => BUILT_INS.find((protocol) => protocol.id === id);
export const sheet = (name) => protocolFromSheet(HOSPITAL_SHEETS[name]);

export const withTier = (protocol, index, change) => ({
  ...protocol,
  tiers: protocol.tiers.map((tier, at) => (at === index ? { ...tier, ...change } : tier)),
});

/** Unless stated: weight-based aPTT, 80 kg, 1,440 units/h, step 100. */
export function request({
  protocol = 'aptt-weight',
  weight = '80',
  height = '',
  rate = '1440',
  rateUnit = 'units/h',
  lab = '',
  settings = {},
  now = NOW,
  ...input
} = {}) {
  const british = settings.unitSystem === 'British';
  return {
    protocol: typeof protocol === 'string' ? builtIn(protocol) : protocol,
    settings: { ...FIRST_SETTINGS, ...settings },
    now,
    input: {
      ...EMPTY_INPUT,
      weight: { text: weight, unit: british ? 'lb' : 'kg' },
      height: { text: height, unit: british ? 'in' : 'cm' },
      currentRate: { text: rate, unit: rateUnit },
      labValue: lab,
      ...input,
    },
  };
}

export const start = (given) => calculateStart(request(given));
export const adjust = (given) => calculateAdjustment(request(given));

/** The outcome once every doubt has been confirmed. */
export function confirmed(calculate, given) {
  const keys = calculate(given).findings?.map((finding) => finding.key) ?? [];
  return calculate({ ...given, confirmed: keys });
}

export const bolusOf = (result) => result.bolus.units?.toNumber() ?? 0;
export const rateOf = (result) => result.rate.unitsPerHour.toNumber();
export const workingOf = (result) => result.working.map(({ label, text }) => `${label}: ${text}`);
export const noticesOf = (result) => result.notices.filter((notice) => notice.kind !== 'protocolNote');
export const verdictOf = (outcome) => outcome.findings?.[0]?.kind ?? 'accepted';
export const messageOf = (outcome) => outcome.findings[0].message;
