import cases from '../fixtures/doses.json';
import { library, storageWith } from '../support/protocols';
import { adjust } from '../support/steps';
import { expect, test } from './support/test';
import { crash } from './support/walk';

const seesAmount = (user, id, amount) =>
  expect(user.find(id)).toHaveText(new RegExp(`^${amount.toLocaleString('en-US')} `));
const seesUnlessZero = (user, id, amount) => (amount ? seesAmount(user, id, amount) : user.lacks(id));

for (const rounding of [25, 50, 100]) {
  test(`the expected doses at step ${rounding} appear on screen`, async ({ user }) => {
    await user.open(storageWith([], { rounding }));
    for (const { protocol, kg, bolus, rate } of cases.start.filter(({ step }) => step === rounding)) {
      await user.pick('calculate-protocol', protocol);
      await user.type('calculate-weight', kg);
      await seesAmount(user, 'calculate-rate', rate);
      await seesUnlessZero(user, 'calculate-bolus', bolus);
      await user.sees('calculate-source', 'doi:');
    }
    for (const { protocol, kg, currentRate, lab, ...expected } of cases.adjust.filter(
      ({ step }) => step === rounding,
    )) {
      await adjust(user, { protocol, weight: kg, rate: String(currentRate), lab });
      if (currentRate > Math.min(4000, 40 * kg)) await user.tap('adjust-confirm');
      if (expected.stop) await user.sees('adjust-stop', 'Stop the infusion');
      await (expected.stop ? user.lacks('adjust-rate') : seesAmount(user, 'adjust-rate', expected.rate));
      await seesUnlessZero(user, 'adjust-bolus', expected.bolus);
      await seesUnlessZero(user, 'adjust-hold', expected.holdMinutes);
      await user.sees('adjust-source', 'doi:');
    }
  });
}

test('a nurse titrates one patient through a night', async ({ user, page }) => {
  await page.clock.setFixedTime('2027-01-07T17:30:00Z');
  await user.open(storageWith([], { concentration: 100 }));
  await user.type('calculate-weight', '80');
  await user.sees('calculate-result', '17.5 units/kg/h · 14 mL/h at 100 units/mL');
  await user.sees('calculate-recheck', 'In 6 h, at 23:30');
  await user.tap('calculate-show-working');
  await user.sees('calculate-working', '80 kg × 18 = 1,440, rounded to 1,400');

  await page.clock.setFixedTime('2027-01-07T23:30:00Z');
  await user.tap('adjust-from-dose');
  await expect(user.find('adjust-lab')).toBeFocused();
  await page.keyboard.type('95');
  await user.sees('adjust-result', 'Restart at 00:30');
  await user.sees('adjust-recheck', '06:30');
  await page.clock.setFixedTime('2027-01-07T23:45:00Z');
  await user.tap('recount');
  await user.sees('adjust-result', 'Restart at 00:45');

  await user.tap('adjust-next-round');
  await expect(user.find('adjust-lab')).toBeFocused();
  await page.keyboard.type('60\n');
  await user.sees('adjust-result', /Keep the rate\s*1,200 units\/h/);
  await user.tap('view-table');
  await user.sees('protocol-table', '46–70');
  await user.tap('back');
  await user.sees('adjust-rate', '1,200');
});

test('the old dose is gone before the next frame', async ({ user, page }) => {
  await user.open();
  await adjust(user, { weight: '80', rate: '1440', lab: '40' });
  await user.sees('adjust-bolus', '3,200');
  await page.evaluate(() => {
    window.nextFrame = new Promise((resolve) =>
      addEventListener('input', () => requestAnimationFrame(() => resolve(document.body.innerText)), true),
    );
  });
  await user.find('adjust-lab').press('Backspace');
  expect(await page.evaluate(() => window.nextFrame)).not.toContain('3,200');
});

test('a rate typed in the wrong unit can be put right in one tap', async ({ user, page }) => {
  await user.open();
  await adjust(user, { weight: '80', rate: '18', lab: '40' });
  await user.sees('screen', 'units/kg/h or mL/h');
  await user.lacks('adjust-result');
  await page.getByRole('button', { name: 'I meant 18 units/kg/h' }).click();
  await user.sees('adjust-rate', '1,600');
  await user.pick('adjust-current-rate-unit', 'units/h');
  await expect(user.find('adjust-current-rate')).toHaveValue('1440');
});

test('a miskeyed number stays visible, with its error beside it and no dose', async ({ user }) => {
  await user.open();
  for (const text of ['8..0', '1e2', '0.3.5', '-80', '80 5']) {
    await user.type('calculate-weight', '');
    await user.find('calculate-weight').pressSequentially(`${text}\n`);
    await expect(user.find('calculate-weight')).toHaveValue(text);
    await expect(user.find('calculate-weight-error')).toBeVisible();
    await user.lacks('calculate-result');
  }
});

test('the dose and its source’s name are in view at 390 × 844, less a phone’s safe areas', async ({
  user,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 844 - 47 - 34 });
  await user.open(storageWith([], { concentration: 100 }));
  await user.type('calculate-weight', '160');
  for (const part of ['bolus', 'rate', 'source-name'])
    await expect(user.find(`calculate-${part}`)).toBeInViewport({ ratio: 1 });
  await adjust(user, { protocol: 'xa-high-bleed', rate: '1440', lab: '0.5' });
  for (const part of ['hold', 'rate', 'source-name'])
    await expect(user.find(`adjust-${part}`)).toBeInViewport({ ratio: 1 });
});

test('the error screen recovers, with the protocols kept and the patient cleared', async ({ user }) => {
  await user.open(storageWith(library(1)));
  await crash(user);
  await user.tap('error-restart');
  await expect(user.find('calculate-weight')).toHaveValue('');
  await user.tap('tab-protocols');
  await user.sees('protocol-row', 'Durham');
});

test('on a small phone, Done brings the dose into view, and an error keeps its field there', async ({
  user,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await user.open();
  await adjust(user, { weight: '80', rate: '1440', lab: '4' });
  await expect(user.find('adjust-lab')).toBeInViewport({ ratio: 1 });
  await adjust(user, { lab: '40' });
  await expect(user.find('adjust-rate')).toBeInViewport({ ratio: 1 });
});
