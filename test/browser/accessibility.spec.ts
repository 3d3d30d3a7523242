import AxeBuilder from '@axe-core/playwright';
import { library, storageWith } from '../support/protocols';
import { adjust } from '../support/steps';
import { expect, test } from './support/test';
import { visitDamagedRecord, walk } from './support/walk';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no WCAG AA violation on any screen or dialog, ${colorScheme}`, async ({ user, page }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    const audit = async (name) => {
      // Contrast is measured once a dialog has faded in.
      for (const panel of await page.locator('[role=dialog] [aria-label]').all())
        await expect(panel).toHaveCSS('opacity', '1');
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ iframes: false })
        .withTags(WCAG_AA)
        .analyze();
      expect
        .soft(
          violations.map(({ id, nodes }) => `${name}, ${id}: ${nodes[0].html} ${nodes[0].failureSummary}`),
        )
        .toEqual([]);
    };
    await user.open({});
    await walk(user, audit);
    await visitDamagedRecord(user, audit);
  });
}

async function tabTo(page, id) {
  for (let presses = 0; presses < 80; presses++) {
    if ((await page.evaluate(() => document.activeElement.dataset.testid)) === id) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`The keyboard cannot reach ${id}`);
}

async function byKeyboard(page, steps) {
  for (const [id, keys] of steps) {
    await tabTo(page, id);
    await page.keyboard.type(keys);
  }
}

test('from the disclaimer to an announced adjustment, by keyboard alone', async ({ user, page }) => {
  await user.open({});
  await byKeyboard(page, [
    ['disclaimer-accept', ' '],
    ['disclaimer-continue', '\n'],
    ['calculate-protocol', 'Anti-Xa D'],
    ['calculate-weight', '80'],
    ['calculate-options', ' '],
    ['calculate-no-boluses', ' '],
    ['adjust-from-dose', '\n'],
    ['adjust-lab', '0.25\n'],
  ]);
  await expect(page.locator('[aria-live=polite]')).toContainText(/Omitted.*1,600 units\/h/);
});

test('editing, saving and deleting a protocol, by keyboard alone', async ({ user, page }) => {
  await user.open(storageWith(library(1)));
  await byKeyboard(page, [
    ['tab-protocols', ' '],
    ['protocol-row', '\n'],
    ['tier-summary', '\n'],
    ['tier-action-none', ' '],
    ['editor-save', '\n'],
  ]);
  await user.sees('screen-message', 'Protocol saved');
  await byKeyboard(page, [['protocol-delete', '\n']]);
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await user.lacks('dialog-confirm');
  await byKeyboard(page, [
    ['protocol-delete', '\n'],
    ['dialog-confirm', '\n'],
  ]);
  await user.sees('screen', 'No custom protocols');
});

test('headings, landmarks, the strip and the table have their roles, and icons have none', async ({
  user,
  page,
}) => {
  await user.open();
  await adjust(user, { weight: '80', rate: '1440', lab: '40' });
  const main = page.getByRole('main');
  await expect(main.getByRole('heading', { level: 1 })).toHaveText('Adjust');
  await expect(main.getByRole('img')).toHaveAccessibleName('Range strip. Target 46–70 s. aPTT 40 s');
  await expect(main.getByRole('list', { name: 'Nomogram table' }).getByRole('listitem')).toHaveCount(5);
  await expect(page.getByRole('navigation').getByRole('tablist').getByRole('tab')).toHaveCount(5);
});

test('a tap on a field’s unit puts the cursor in the field', async ({ user, page }) => {
  await user.open();
  await expect(user.find('calculate-weight')).not.toBeFocused();
  await page.getByText('kg', { exact: true }).click();
  await expect(user.find('calculate-weight')).toBeFocused();
});

test('a name in a right-to-left script runs from the right', async ({ user }) => {
  const name = 'הפרין ICU';
  await user.open(storageWith(library(1).map((protocol) => ({ ...protocol, name }))));
  await user.tap('tab-protocols');
  await expect(user.find('protocol-row').getByText(name)).toHaveCSS('direction', 'rtl');
});
