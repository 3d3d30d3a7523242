import { existsSync } from 'node:fs';
import { library, storageWith } from '../support/protocols';
import { adjust } from '../support/steps';
import { heapOf } from './support/heap';
import { expect, test } from './support/test';
import { APP_URL } from './support/user';
import { walk } from './support/walk';

test('a walk through every screen asks for nothing but the app’s own files', async ({
  user,
  page,
  context,
}) => {
  const requests = [];
  // Anything bound elsewhere is noted and stopped before it leaves the browser.
  await context.route('**', (route) => {
    const request = route.request();
    requests.push({ method: request.method(), url: request.url() });
    return request.url().startsWith(`${APP_URL}/`) ? route.continue() : route.abort();
  });
  await context.routeWebSocket(/./, (socket) => requests.push({ method: 'socket', url: socket.url() }));
  await user.open({});
  await walk(user, () => expect(page.url()).toBe(`${APP_URL}/`));
  expect(requests.length).toBeGreaterThan(3);
  expect(
    requests.filter(({ method, url }) => method !== 'GET' || !existsSync(url.replace(APP_URL, 'dist'))),
  ).toEqual([]);
});

test('every screen works offline, in the bundled fonts', async ({ user, page, context }) => {
  await user.open({});
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  const failed = [];
  page.on('requestfailed', (request) => failed.push(request.url()));
  await walk(user, () => expect(failed).toEqual([]));
  expect(await page.evaluate(() => [...document.fonts].map((font) => font.status))).toEqual([
    'loaded',
    'loaded',
  ]);
});

test('storage is the same before and after calculating, and nothing is logged', async ({
  user,
  page,
  context,
}) => {
  const logs = [];
  // The browser's own notices have no arguments.
  page.on('console', (message) => message.args().length > 0 && logs.push(message.text()));
  const [custom] = library(1);
  await user.open(storageWith([custom]));
  const everything = async () => [
    await context.storageState({ indexedDB: true }),
    await page.evaluate(() => [
      { ...sessionStorage },
      location.href,
      history.state,
      history.length,
      document.title,
    ]),
  ];
  const before = await everything();
  await user.type('calculate-weight', '83.7');
  await user.tap('adjust-from-dose');
  await adjust(user, { protocol: custom.id, lab: '41.3' });
  await user.sees('adjust-bolus', '6,700');
  await user.setInFront(false);
  expect(await everything()).toEqual(before);
  expect(logs).toEqual([]);
});

test('earlier patients’ weights do not pile up in memory', async ({ user, page }) => {
  await user.open();
  for (let kg = 71; kg <= 82; kg++) {
    for (const id of ['new-patient', 'tab-calculate']) await user.tap(id);
    await user.type('calculate-weight', `${kg}.73`);
    await user.tap('adjust-from-dose');
    await adjust(user, { lab: '40' });
  }
  const weights = (await heapOf(page)).strings.filter((text) => /^\d+\.73$/.test(text));
  expect(weights).toContain('82.73');
  // The browser's own caches may hold a stray one for a while.
  expect(weights.length).toBeLessThan(6);
});

for (const [away, weight] of [
  ['09:59', '80'],
  ['10:01', ''],
]) {
  test(`${away} in the background ${weight ? 'keeps' : 'clears'} the inputs`, async ({ user, page }) => {
    await page.clock.install({ time: '2027-01-07T03:00:00Z' });
    await user.open();
    await user.type('calculate-weight', '80');
    await page.clock.pauseAt('2027-01-07T03:05:00Z');
    await user.setInFront(false);
    await user.lacks('calculate-result');
    await page.clock.fastForward(away);
    await user.setInFront(true);
    await expect(user.find('calculate-weight')).toHaveValue(weight);
  });
}
