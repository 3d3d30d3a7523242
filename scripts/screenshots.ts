// Pictures of every screen and state of dist/, into build/screenshots/. Arguments narrow the sets: phone-light
import { chromium, type Page } from '@playwright/test';
import { userOf } from '../test/browser/support/user';
import { visitDamagedRecord, walk } from '../test/browser/support/walk';
import { launchOptions } from './chromium';
import { serve } from './serve';

const SIZES = {
  small: { width: 320, height: 568, fontSize: 16 },
  phone: { width: 390, height: 844, fontSize: 16 },
  tablet: { width: 820, height: 1180, fontSize: 16 },
  desktop: { width: 1440, height: 900, fontSize: 16 },
  'large-text-small': { width: 320, height: 568, fontSize: 32 },
  'large-text-phone': { width: 390, height: 844, fontSize: 32 },
  'large-text-tablet': { width: 820, height: 1180, fontSize: 32 },
};

/** The view as the user first sees it and, where it scrolls, the whole of it. */
async function shoot(page: Page, path: string, viewport: { width: number; height: number }): Promise<void> {
  const scroller = page.getByTestId('screen-scroll').filter({ visible: true });
  await page.waitForTimeout(250);
  const overflows = await scroller.evaluateAll((nodes) =>
    nodes.map((node) => ((node.scrollTop = 0), node.scrollHeight - node.clientHeight)),
  );
  const hidden = Math.max(0, ...overflows);
  await page.screenshot({ path: `${path}.png` });
  if (hidden === 0 || (await page.getByRole('dialog').count()) > 0) return;
  await page.setViewportSize({ ...viewport, height: viewport.height + hidden });
  await page.waitForTimeout(100);
  await page.screenshot({ path: `${path}.whole.png` });
  await page.setViewportSize(viewport);
}

async function main(): Promise<void> {
  const address = await serve('dist');
  const wanted = process.argv.slice(2);
  for (const [size, { fontSize, ...viewport }] of Object.entries(SIZES)) {
    const schemes = (['light', 'dark'] as const).filter(
      (scheme) => wanted.length === 0 || wanted.includes(`${size}-${scheme}`),
    );
    if (schemes.length === 0) continue;
    const browser = await chromium.launch(
      launchOptions(`--blink-settings=defaultFontSize=${fontSize}`, '--font-render-hinting=none'),
    );
    await Promise.all(
      schemes.map(async (colorScheme) => {
        const page = await browser.newPage({
          viewport,
          colorScheme,
          deviceScaleFactor: size === 'phone' ? 2 : 1,
        });
        // So that two builds can be compared pixel by pixel. The clock must run, or no dialog fades in.
        await page.clock.setSystemTime('2027-01-01T03:00:00');
        const user = userOf(page);
        const visit = (name: string): Promise<void> =>
          shoot(page, `build/screenshots/${size}-${colorScheme}/${name}`, viewport);
        await user.open({}, address);
        await walk(user, visit);
        await visitDamagedRecord(user, visit);
        console.log(`build/screenshots/${size}-${colorScheme}`);
      }),
    );
    await browser.close();
  }
}

void main();
