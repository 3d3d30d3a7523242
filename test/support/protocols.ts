import { draftOf, tierDraftOf } from '../../src/utils/draft/draft';
import { typedBound } from '../../src/utils/draft/editDraft';
import { readDraft } from '../../src/utils/draft/readDraft';
import { recordOf } from '../../src/utils/protocol/record';
import { FIRST_SETTINGS } from '../../src/utils/settings';
import { HOSPITAL_SHEETS } from '../fixtures/hospitalSheets';

export const EDITED_AT = Date.UTC(2027, 0, 5, 12);

export const uuid = (n) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;

export function draftFromSheet({ fields, tiers }, n = 1) {
  return {
    ...draftOf(uuid(n)),
    ...fields,
    tiers: tiers.map((tier, index) => ({
      ...tierDraftOf(`t${index + 1}`, fields.dosingMode ?? 'weight'),
      ...tier,
      ...typedBound('lower', tier.lower),
      ...typedBound('upper', tier.upper),
    })),
  };
}

export function protocolFromSheet(sheet, n = 1, fields = {}) {
  const { protocol, issues } = readDraft({ ...draftFromSheet(sheet, n), ...fields }, EDITED_AT);
  if (issues.length > 0) throw new Error(JSON.stringify(issues));
  return protocol;
}

/** `count` protocols that cycle through the six hospital sheets. */
export function library(count) {
  const sheets = Object.values(HOSPITAL_SHEETS);
  return Array.from({ length: count }, (_, index) => {
    const sheet = sheets[index % sheets.length];
    return protocolFromSheet(
      sheet,
      index + 1,
      index < sheets.length ? {} : { name: `${sheet.fields.name} ${index}` },
    );
  });
}

/** An invented table of `count` rows, five seconds apart, for trying limits. */
export function longSheet(count) {
  const target = Math.floor(count / 2);
  const tiers = Array.from({ length: count }, (_, index) => ({
    lower: index === 0 ? '' : `${20 + index * 5}`,
    upper: index === count - 1 ? '' : `${24 + index * 5}`,
    action: index < target ? 'increase' : index > target ? 'decrease' : 'none',
    rateChange: index === target ? '' : `${Math.abs(index - target) / 2}`,
    bolus: index < target ? `${(target - index) * 5}` : '',
    holdMinutes: index > target ? `${(index - target) * 10}` : '',
    recheckHours: '6',
  }));
  const { lower: rangeLow, upper: rangeHigh } = tiers[target];
  const table = [
    ['aPTT', 'Bolus (units/kg)', 'Hold (min)', 'Change (units/kg/h)', 'Recheck'],
    ...tiers.map(({ lower, upper, bolus, holdMinutes, action, rateChange }) => [
      lower && upper ? `${lower}-${upper}` : lower ? `≥${lower}` : `≤${upper}`,
      bolus,
      holdMinutes,
      action === 'none' ? 'None' : `${action} by ${rateChange}`,
      '6 h',
    ]),
  ];
  return {
    fields: {
      name: `Table of ${count} rows`,
      rangeLow,
      rangeHigh,
      initialBolus: '80',
      initialInfusion: '18',
    },
    tiers,
    table,
  };
}

/** The storage of an install whose disclaimer is accepted. */
export function storageWith(protocols = [], settings = {}) {
  const accepted = {
    disclaimerAcceptedAt: '2027-01-05T12:00:00.000Z',
    disclaimerAppVersion: '1.0.0',
    adConsentStatus: 'notRequired',
  };
  return Object.fromEntries([
    ['tierline:settings', JSON.stringify({ formatVersion: 1, ...FIRST_SETTINGS, ...accepted, ...settings })],
    ...protocols.map((protocol) => [
      `tierline:protocol:${protocol.id}`,
      JSON.stringify({ formatVersion: 1, ...recordOf(protocol) }),
    ]),
  ]);
}
