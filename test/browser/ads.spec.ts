// These run on the stand-ins' build, since the release has no banner to show.
import { adjust } from '../support/steps';
import { expect, test } from './support/test';
import { STAND_INS_URL } from './support/user';

/** Gives the switch for airplane mode. Online is emulated too, since the tests may run with no network. */
async function openScript(user, query) {
  const devTools = await user.page.context().newCDPSession(user.page);
  await devTools.send('Network.enable');
  const setOffline = (offline) =>
    devTools.send('Network.emulateNetworkConditions', {
      offline,
      latency: 1,
      downloadThroughput: -1,
      uploadThroughput: -1,
    });
  await setOffline(false);
  await user.open({}, `${STAND_INS_URL}/?${query}`);
  for (const step of ['disclaimer-accept', 'disclaimer-continue']) await user.tap(step);
  return setOffline;
}

test('check 10: offline, the result appears and the ad slot is hidden', async ({ user }) => {
  const setOffline = await openScript(user, 'banner=banner');
  await user.sees('ad-slot', 'Placeholder banner');
  await setOffline(true);
  await user.type('calculate-weight', '80');
  await user.sees('calculate-bolus', '6,400 units');
  await user.lacks('ad-slot');
});

test('a banner lies below the result and its source, moves neither, and is absent from Adjust', async ({
  user,
}) => {
  const boxes = [];
  for (const banner of ['noFill', 'banner']) {
    await openScript(user, `banner=${banner}`);
    await user.type('calculate-weight', '80');
    boxes.push({
      result: await user.find('calculate-result').boundingBox(),
      source: await user.find('calculate-source').boundingBox(),
    });
  }
  expect(boxes[1]).toEqual(boxes[0]);
  expect((await user.find('ad-slot').boundingBox()).y).toBeGreaterThan(
    boxes[1].source.y + boxes[1].source.height,
  );
  await adjust(user, { rate: '1440', lab: '40' });
  await user.sees('adjust-rate', '1,600');
  await user.lacks('ad-slot');
});

test('ad privacy settings open the form where the region needs it', async ({ user, page }) => {
  await openScript(user, 'consent=unknown');
  for (const step of ['tab-options', 'options-ad-privacy']) await user.tap(step);
  await page.getByRole('button', { name: 'Do not consent' }).click();
  await user.sees('options-ad-privacy', 'Review or change your choice');
});
