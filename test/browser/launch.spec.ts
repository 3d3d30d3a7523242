import { storageWith } from '../support/protocols';
import { expect, test } from './support/test';

const SECOND_SCRIPT = '**/laterStacks-*.js';

test('a dose does not wait for the second script, and a tab that needs it opens when it comes', async ({
  user,
  page,
}) => {
  const held = new Promise((resolve) => page.route(SECOND_SCRIPT, resolve));
  await page.addInitScript((entries) => Object.assign(localStorage, entries), storageWith());
  await page.goto('/', { waitUntil: 'commit' });
  await user.type('calculate-weight', '80');
  await user.sees('calculate-rate', '1,400');
  await user.sees('calculate-source', 'Raschke');
  // So a page that has loaded has all of its code.
  expect(await page.evaluate(() => document.readyState)).not.toBe('complete');
  await user.tap('tab-protocols');
  await user.lacks('protocols-new');
  await (await held).continue();
  await user.sees('protocols-new', 'New');
});

test('without the second script, its tabs show the error screen and the calculator still works', async ({
  user,
  page,
}) => {
  await page.route(SECOND_SCRIPT, (route) => route.abort());
  await user.open();
  await user.tap('tab-options');
  await user.tap('error-restart');
  await user.type('calculate-weight', '80');
  await user.sees('calculate-rate', '1,400');
});
