import { act, screen } from '@testing-library/react-native';
import { PlaceholderBanner } from '../../dev/PlaceholderBanner';
import { createScriptedAds } from '../../dev/scriptedAds';
import { storageWith } from '../support/protocols';
import { adjust } from '../support/steps';
import { user, wait } from './support/user';

const openWith = (ads) => user.open(storageWith(), { ads });
const scripted = (banner, consent = 'notRequired', form = jest.fn()) =>
  createScriptedAds({ banner, consent }, form);
const storedConsent = () => JSON.parse(user.storage()['tierline:settings']).adConsentStatus;

const explode = () => {
  throw new Error('vendor fault');
};

test('the release’s service needs no consent and leaves no slot', async () => {
  await user.open(storageWith([], { adConsentStatus: 'unknown' }));
  user.lacks('ad-slot');
  expect(storedConsent()).toBe('notRequired');
  for (const step of ['tab-options', 'options-ad-privacy']) await user.tap(step);
  expect(screen.getByText(/No consent is needed/)).toBeOnTheScreen();
});

test.each([
  ...['noFill', 'slow', 'failing', 'offline'].map((script) => [script, () => scripted(script)]),
  ['throwing at once', () => ({ requestConsentInfo: explode, getBanner: explode })],
  [
    'never answering',
    () => ({ requestConsentInfo: () => new Promise(() => {}), getBanner: () => new Promise(() => {}) }),
  ],
])('a service that is %s collapses the slot and does not delay the dose', async (_script, service) => {
  await openWith(service());
  await user.type('calculate-weight', '80');
  user.sees('calculate-bolus', '6,400');
  await wait(10_000);
  user.lacks('ad-slot');
  user.lacks('screen-message');
});

test('a banner that crashes takes only its slot with it', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation();
  await openWith({ ...scripted('banner'), getBanner: async () => explode });
  await user.type('calculate-weight', '80');
  user.sees('calculate-bolus', '6,400');
  user.lacks('ad-slot');
  logged.mockRestore();
});

test('check 10: a banner that loses the network collapses, and the result appears', async () => {
  await openWith(scripted('banner'));
  act(() => screen.UNSAFE_getByType(PlaceholderBanner).props.onUnavailable());
  await user.type('calculate-weight', '80');
  user.sees('calculate-bolus', '6,400');
  user.lacks('ad-slot');
});

test('the service is handed no data, and Adjust has no ad', async () => {
  const ads = scripted('banner');
  const calls = Object.keys(ads).map((name) => jest.spyOn(ads, name));
  await openWith(ads);
  await user.type('calculate-weight', '80');
  expect(Object.keys(screen.UNSAFE_getByType(PlaceholderBanner).props)).toEqual(['onUnavailable']);
  await adjust(user, { rate: '1440', lab: '40' });
  user.lacks('ad-slot');
  expect(calls.flatMap((spy) => spy.mock.calls)).toEqual([[], []]);
});

test('where consent is needed, Options opens the form and stores the answer', async () => {
  const form = jest.fn();
  await openWith(scripted('banner', 'unknown', form));
  expect(storedConsent()).toBe('unknown');
  for (const step of ['tab-options', 'options-ad-privacy']) await user.tap(step);
  expect([form.mock.calls.length, storedConsent()]).toEqual([1, 'obtained']);
});
