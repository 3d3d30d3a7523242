import { screen } from '@testing-library/react-native';
import { AdjustScreen } from '../../src/screens/calculator/AdjustScreen';
import { library, storageWith } from '../support/protocols';
import { adjust } from '../support/steps';
import { user, wait } from './support/user';

const MINUTE = 60_000;
const weight = () => user.find('calculate-weight').props.value;

async function leaveWithDose(overrides) {
  await user.open(storageWith(), overrides);
  await user.type('calculate-weight', '83.7');
  user.setAppState('inactive');
  user.setAppState('background');
}

test.each([
  ['9:59', 10 * MINUTE - 1000, '83.7'],
  ['10:01', 10 * MINUTE + 1000, ''],
])('after %s in the background the weight reads as it should', async (_label, away, expected) => {
  await leaveWithDose();
  await wait(away);
  user.setAppState('active');
  expect(weight()).toBe(expected);
});

test.each([
  ['suspended for 9:59', 10 * MINUTE - 1000, 0, '83.7'],
  ['suspended for 10:01', 10 * MINUTE + 1000, 0, ''],
  ['suspended while the clock was set back', -60 * MINUTE, 0, ''],
  ['away 15 minutes, with the clock set back 10', 5 * MINUTE, 15 * MINUTE, ''],
  ['asleep for an unknown time, with the clock set back', MINUTE, 5 * MINUTE, ''],
])('with no timer running: %s', async (_label, byClock, byUptime, expected) => {
  const moved = { now: 0, uptime: 0 };
  await leaveWithDose({ clock: { now: () => Date.now() + moved.now, uptime: () => moved.uptime } });
  Object.assign(moved, { now: byClock, uptime: byUptime });
  user.setAppState('active');
  expect(weight()).toBe(expected);
});

test('the dose is taken off the screen on leaving, so it cannot flash on return', async () => {
  await leaveWithDose();
  expect(user.find('privacy-cover')).toBeOnTheScreen();
  expect(screen.queryAllByTestId(/^calculate-/, { includeHiddenElements: true })).toHaveLength(0);
});

test('patient values reach no storage, log, navigation state or autofill', async () => {
  await user.open();
  const writes = ['multiSet', 'multiRemove'].map((method) => jest.spyOn(user.services.storage, method));
  const logs = ['log', 'info', 'debug', 'warn', 'error'].map((method) => jest.spyOn(console, method));
  await user.type('calculate-weight', '83.7');
  await wait(1);
  await user.tap('adjust-from-dose');
  await adjust(user, { lab: '41.3' });
  user.sees('adjust-rate', '1,700');

  for (const write of writes) expect(write).not.toHaveBeenCalled();
  const navigationState = screen.UNSAFE_getByType(AdjustScreen).props.navigation.getParent().getState();
  expect(JSON.stringify(navigationState)).not.toContain('params');
  expect(logs.flatMap((log) => log.mock.calls.flat()).join()).not.toMatch(/83\.7|41\.3/);
  for (const id of ['adjust-weight', 'adjust-current-rate', 'adjust-lab']) {
    expect(user.find(id).props).toMatchObject({
      autoComplete: 'off',
      autoCorrect: false,
      importantForAutofill: 'no',
      textContentType: 'none',
    });
  }
});

test('“Erase all data” asks first, then leaves nothing', async () => {
  const entries = storageWith(library(2));
  await user.open(entries);
  await user.type('calculate-weight', '80');
  for (const step of ['tab-options', 'options-erase', 'dialog-cancel']) await user.tap(step);
  expect(user.storage()).toEqual(entries);
  for (const step of ['options-erase', 'dialog-confirm']) await user.tap(step);
  expect(user.storage()).toEqual({});
  expect(user.services.files.eraseCopies).toHaveBeenCalled();
  for (const step of ['disclaimer-accept', 'disclaimer-continue']) await user.tap(step);
  expect(weight()).toBe('');
});
