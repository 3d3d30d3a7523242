// The specification's acceptance checks, run in Chromium and under both Jest presets. Check 10 is with the ad tests.
import { HOSPITAL_SHEETS } from '../fixtures/hospitalSheets';
import { library, storageWith } from './protocols';
import { adjust, openBlankEditor, typeSheet, typeTier } from './steps';

async function copyBuiltIn(user, id) {
  for (const step of ['tab-references', `reference-${id}`, 'reference-copy']) await user.tap(step);
}

async function storedIds(user) {
  return Object.keys(await user.storage()).flatMap((key) => key.split('tierline:protocol:').slice(1));
}

export async function saveProtocol(user) {
  await user.tap('editor-save');
  await user.sees('screen-message', 'Protocol saved');
  return (await storedIds(user))[0];
}

export const ACCEPTANCE_CHECKS = {
  async 'check 1: the first-run gate'(user) {
    await user.open({});
    await user.seesDisabled('disclaimer-continue');
    await user.lacks('tab-calculate');
    await user.tap('disclaimer-accept');
    await user.tap('disclaimer-continue');
    await user.sees('no-dose', 'Enter the weight');
  },

  async 'check 2: an initial weight-based dose'(user) {
    await user.open();
    await user.type('calculate-weight', '80');
    await user.sees('calculate-bolus', '6,400 units');
    await user.sees('calculate-rate', '1,400 units/h');
    await user.sees('calculate-source', 'Ann Intern Med. 1993;119(9):874-881');
    await user.sees('confirm-banner', "Confirm against your institution's protocol");
  },

  async 'check 3: an adjustment from the low tier'(user) {
    await user.open();
    await adjust(user, { weight: '80', rate: '1,440', lab: '40' });
    await user.sees('matched-row', '35–45');
    await user.sees('adjust-bolus', '3,200 units');
    await user.sees('adjust-rate', '1,600 units/h');
    await user.sees('adjust-source', 'Raschke 1993');
  },

  async 'check 4: a bolus cap'(user) {
    await user.open();
    await copyBuiltIn(user, 'aptt-weight');
    await user.tap('tier-summary');
    await user.type('tier-bolus-cap', '5,000');
    await adjust(user, { protocol: await saveProtocol(user), weight: '100', rate: '1800', lab: '30' });
    await user.sees('adjust-bolus', '5,000 units cap applied');
  },

  async 'check 5: British units'(user) {
    await user.open();
    for (const step of ['tab-options', 'options-units-British']) await user.tap(step);
    await user.pick('options-rounding', '25');
    await user.tap('tab-calculate');
    await user.type('calculate-weight', '176');
    await user.sees('calculate-result', '79.8 kg (176 lb)');
    await user.sees('calculate-bolus', '6,375 units');
  },

  async 'check 6: lean weight'(user) {
    await user.open();
    for (const step of ['calculate-options', 'calculate-basis-lean', 'calculate-sex-male'])
      await user.tap(step);
    await user.type('calculate-weight', '100');
    await user.type('calculate-height', '180');
    await user.sees('calculate-result', 'Dosing weight 69.5 kg');
  },

  async 'check 7: overlapping tiers'(user) {
    await user.open();
    await openBlankEditor(user);
    await typeTier(user, { lower: '0', upper: '50' });
    await typeTier(user, { lower: '45', upper: '70' });
    await user.tap('editor-save');
    await user.sees('screen', 'Overlaps the 0–50 tier.');
    await user.sees('screen', 'Must be 10 to 200 s.');
    user.expect(await storedIds(user)).toEqual([]);
  },

  async 'check 8: copying a built-in protocol'(user) {
    await user.open();
    await copyBuiltIn(user, 'xa-dvt-pe');
    await user.type('editor-range-low', '0.35');
    await user.type('editor-range-high', '0.65');
    await user.sees('editor-preview', '0.21–0.34');
    await saveProtocol(user);
    await user.sees('protocol-row', 'Anti-Xa DVT/PE (copy)');
    await user.sees('protocol-row', '0.35–0.65');
    for (const step of ['tab-references', 'reference-xa-dvt-pe']) await user.tap(step);
    await user.sees('protocol-table', '0.3–0.7');
  },

  async 'check 9: swiping to delete'(user) {
    await user.open(storageWith(library(1)));
    await user.tap('tab-protocols');
    await user.swipeRowLeft();
    await user.tap('dialog-confirm');
    await user.sees('screen', 'No custom protocols. Copy a built-in one to start.');
    user.expect(await storedIds(user)).toEqual([]);
  },

  async 'check 11: no tier matches'(user) {
    const { fields, tiers } = HOSPITAL_SHEETS.durham;
    await user.open();
    await typeSheet(user, { fields, tiers: tiers.slice(1, 3) });
    await adjust(user, { protocol: await saveProtocol(user), weight: '80', rate: '1440', lab: '450' });
    await user.sees('screen', 'No matching tier; protocol incomplete');
    await user.lacks('adjust-result');
  },
};
