import { library, storageWith } from '../support/protocols';
import { expect, test } from './support/test';
import { walk } from './support/walk';

for (const percent of [100, 200]) {
  test(`at 320 px with text at ${percent}%, nothing spills sideways, no typed figure is cut off, and every target is 44 px`, async ({
    user,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Page.setFontSizes', { fontSizes: { standard: (16 * percent) / 100 } });
    await user.open({});
    await walk(user, async (name) => {
      const faults = await page.evaluate(() =>
        [
          ...document.querySelectorAll(
            '[dir=auto], input, select, [role=button], [role=tab], [role=radio], [role=checkbox]',
          ),
        ].flatMap((node) => {
          const { right, width, height } = node.getBoundingClientRect();
          const isControl = node.matches('input, select, [role]:not([role=alert], [role=heading])');
          const isCut = node.matches('[inputmode=decimal]') && node.scrollWidth > node.clientWidth;
          const isFaulty =
            width > 0 && (right > innerWidth + 0.5 || isCut || (isControl && Math.min(width, height) < 44));
          return isFaulty ? [node.dataset.testid ?? node.textContent] : [];
        }),
      );
      expect.soft({ [name]: faults }).toEqual({ [name]: [] });
      for (const button of await page.getByRole('dialog').getByRole('button').all())
        await expect.soft(button, name).toBeInViewport({ ratio: 0.99, timeout: 1000 });
    });
  });
}

test('on a tablet the preview stays in view while the last tier is edited', async ({ user, page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await user.open(storageWith(library(1)));
  for (const id of ['tab-protocols', 'protocol-row']) await user.tap(id);
  await user.find('tier-summary').last().click();
  await user.type('tier-hold-minutes', '135');
  await expect(user.find('editor-name')).not.toBeInViewport();
  await expect(user.find('editor-preview').getByText('135')).toBeInViewport();
});

test('a long list draws only the rows near the view', async ({ user, page }) => {
  await user.open(storageWith(library(100)));
  await user.tap('tab-protocols');
  await user.find('protocol-row').nth(8).waitFor();
  await page.waitForTimeout(1500);
  expect(await user.find('protocol-row').count()).toBeLessThan(25);
});
