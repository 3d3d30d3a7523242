import AxeBuilder from '@axe-core/playwright';
import { library, storageWith } from '../support/protocols';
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
