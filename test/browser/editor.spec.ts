import { library, longSheet, protocolFromSheet, storageWith } from '../support/protocols';
import { expect, test } from './support/test';

async function edit(user, protocol = library(1)[0]) {
  await user.open(storageWith([protocol]));
  for (const step of ['tab-protocols', 'protocol-row']) await user.tap(step);
}

test('Save goes to the first error, even in a closed tier or fold', async ({ user }) => {
  await edit(user);
  await user.tap('editor-fold-arithmetic');
  await user.type('editor-concentration', '25000');
  await user.tap('editor-fold-arithmetic');
  await user.find('tier-summary').last().click();
  await user.type('tier-hold-minutes', '600');
  for (const step of ['tier-done', 'editor-name', 'editor-save']) await user.tap(step);
  await expect(user.find('tier-hold-minutes')).toBeFocused();
  await expect(user.find('tier-hold-minutes-error')).toBeInViewport();
  await user.type('tier-hold-minutes', '60');
  await user.tap('editor-save');
  await expect(user.find('editor-concentration')).toBeFocused();
});

test('Save refuses an increase in the top tier', async ({ user }) => {
  await edit(user);
  const before = await user.storage();
  await user.find('tier-summary').last().click();
  for (const step of ['tier-action-increase', 'editor-name', 'editor-save']) await user.tap(step);
  await user.sees('tier-action-error', 'A tier above the range cannot increase the rate.');
  await expect(user.find('tier-action-error')).toBeInViewport();
  expect(await user.storage()).toEqual(before);
});

test('a draft can be tried before saving, and nothing is stored', async ({ user }) => {
  await edit(user);
  const before = await user.storage();
  await user.type('editor-initial-bolus', '70');
  await user.tap('editor-try');
  await user.type('trial-weight', '80');
  await user.sees('trial-bolus', '5,600 units');
  await user.tap('trial-mode-adjust');
  await user.type('trial-current-rate', '1400');
  await user.type('trial-lab', '50');
  await user.sees('trial-rate', '1,600 units/h');
  await user.type('editor-initial-bolus', '700');
  await user.lacks('trial-result');
  expect(await user.storage()).toEqual(before);
});

test('unsaved edits wait through a visit to another tab, and leaving asks first', async ({ user }) => {
  await edit(user);
  await user.type('editor-name', 'Ward 4');
  for (const step of ['tab-references', 'reference-start-acs']) await user.tap(step);
  await expect(user.find('tab-protocols')).toHaveAccessibleName('Protocols, unsaved edits');
  await user.tap('reference-copy');
  await expect(user.find('editor-name')).toHaveValue('ACS/Post-MI (copy)');
  await user.tap('editor-save');
  await expect(user.find('editor-name')).toHaveValue('Ward 4');
  for (const step of ['back', 'dialog-cancel', 'tab-protocols', 'dialog-confirm']) await user.tap(step);
  await expect(user.find('protocol-row')).toContainText(['ACS/Post-MI (copy)', 'Durham']);
});

test('a 31st tier cannot be added', async ({ user }) => {
  await edit(user, protocolFromSheet(longSheet(30)));
  await user.seesDisabled('editor-add-tier');
  await user.sees('screen', 'at most 30 tiers');
});

test('after a cancelled swipe the row still opens, and deletes from the editor', async ({ user }) => {
  await user.open(storageWith(library(1)));
  await user.tap('tab-protocols');
  await user.swipeRowLeft();
  await user.tap('dialog-cancel');
  await user.lacks('editor-name');
  for (const step of ['protocol-row', 'editor-delete', 'dialog-confirm']) await user.tap(step);
  await user.sees('screen', 'No custom protocols');
});
