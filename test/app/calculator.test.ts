import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { storageWith } from '../support/protocols';
import { adjust } from '../support/steps';
import { user, wait } from './support/user';

const valueOf = (id) => user.find(id).props.value;
const PATIENT = { weight: '80', rate: '1440', lab: '40' };

test('a result never outlives its input, and Adjust waits 700 ms for the next', async () => {
  await user.open();
  await adjust(user, PATIENT);
  for (const typed of ['1', '13', '130']) {
    await user.type('adjust-lab', typed);
    await wait(699);
    for (const id of ['adjust-result', 'matched-row', 'adjust-source', 'adjust-lab-error', 'adjust-confirm'])
      user.lacks(id);
  }
  await wait(1);
  user.sees('adjust-hold', '60 min');
  user.sees('adjust-result', 'Restart at 00:30');
  user.sees('adjust-result', 'Times count from 23:30');
});

test('a settled result gets one haptic and is announced', async () => {
  await user.open();
  for (const typed of ['2', '25', '250']) await user.type('calculate-weight', typed);
  expect(user.services.haptics.resultReady).not.toHaveBeenCalled();
  await wait(700);
  await user.done('calculate-weight');
  expect(user.services.haptics.resultReady).toHaveBeenCalledTimes(1);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Bolus 20,000 units\. Infusion 4,500 units per hour/),
  );
});

test('a table row reads as a sentence', async () => {
  await user.open();
  await user.tap('tab-adjust');
  expect(
    screen.getByLabelText(
      'aPTT more than 90 s, above range. Hold 60 min, decrease by 3 units/kg/h, recheck in 6 h.',
    ),
  ).toBeOnTheScreen();
});

test('switching to British converts what was typed and keeps the dose', async () => {
  await user.open();
  await user.type('calculate-weight', '80');
  for (const step of ['tab-options', 'options-units-British', 'tab-calculate']) await user.tap(step);
  expect(screen.getByLabelText('Weight, lb').props.value).toBe('176.4');
  user.sees('calculate-bolus', '6,400 units');
});

test('a confirmation goes with the value that it confirmed', async () => {
  await user.open();
  await adjust(user, { ...PATIENT, lab: '250' });
  await user.tap('adjust-confirm');
  user.sees('adjust-rate', '1,200');
  await user.type('adjust-lab', '25');
  await adjust(user, { lab: '250' });
  user.lacks('adjust-result');
});

test('the 48-hour question is asked again for each lab value', async () => {
  await user.open();
  await adjust(user, { protocol: 'aptt-flat', rate: '1440', lab: '45' });
  await user.tap('adjust-recent-yes');
  user.sees('adjust-rate', '1,640');
  await adjust(user, { lab: '44' });
  await user.tap('adjust-recent-no');
  user.sees('adjust-rate', '1,560');
});

test('a protocol of another lab type clears the lab value', async () => {
  await user.open();
  await adjust(user, PATIENT);
  await user.pick('adjust-protocol', 'aptt-flat');
  expect(valueOf('adjust-lab')).toBe('40');
  await user.pick('adjust-protocol', 'xa-dvt-pe');
  expect([valueOf('adjust-lab'), valueOf('adjust-weight')]).toEqual(['', '80']);
});

test('“Adjust from this dose” goes with its dose, and carries the rate on screen', async () => {
  await user.open();
  await user.type('calculate-weight', '80');
  await wait(1);
  user.sees('adjust-from-dose', 'Adjust from this dose');
  await user.type('calculate-weight', '2');
  user.lacks('adjust-from-dose');
  await user.type('calculate-weight', '20');
  await wait(1);
  await user.type('calculate-weight', '200');
  await user.tap('adjust-from-dose');
  expect(valueOf('adjust-current-rate')).toBe('3600');
});

test('Adjust does not fall back to another protocol from a starting dose alone', async () => {
  await user.open();
  await user.pick('calculate-protocol', 'start-acs');
  await user.type('calculate-weight', '80');
  await wait(1);
  user.lacks('adjust-from-dose');
  await user.tap('tab-adjust');
  user.sees('no-dose', 'ACS/Post-MI gives a starting dose only');
});

test('“New patient” clears both tabs', async () => {
  await user.open();
  await adjust(user, { ...PATIENT, protocol: 'aptt-flat' });
  for (const step of ['adjust-options', 'adjust-no-boluses', 'new-patient']) await user.tap(step);
  expect(['adjust-weight', 'adjust-current-rate', 'adjust-lab'].map(valueOf)).toEqual(['', '', '']);
  await user.tap('tab-calculate');
  await user.type('calculate-weight', '80');
  user.sees('calculate-bolus', '6,400 units');
});

test.each([
  ['1.9.3', 'tab-calculate'],
  ['2.0.0', 'disclaimer-accept'],
])('after an update to %s the app opens on %s', async (appVersion, landmark) => {
  await user.open(storageWith(), { appVersion });
  expect(user.find(landmark)).toBeOnTheScreen();
});

test('a setting that cannot be stored says so', async () => {
  await user.open();
  jest.spyOn(user.services.storage, 'multiSet').mockRejectedValue(new Error('full'));
  for (const step of ['tab-options', 'options-units-British']) await user.tap(step);
  user.sees('screen-message', 'could not be stored');
});
