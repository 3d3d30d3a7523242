import { fireEvent } from '@testing-library/react-native';
import { library, storageWith } from '../support/protocols';
import { adjust } from '../support/steps';
import { user, wait } from './support/user';

const [durham] = library(1);

async function openEditor() {
  for (const step of ['tab-protocols', 'protocol-row']) await user.tap(step);
}

beforeEach(() => user.open(storageWith([durham])));

test('a failed write is shown and keeps the draft', async () => {
  await openEditor();
  await user.type('editor-name', 'Ward 4');
  jest.spyOn(user.services.storage, 'multiSet').mockRejectedValueOnce(new Error('full'));
  await user.tap('editor-save');
  user.sees('screen-message', 'Nothing was saved');
  expect(user.find('editor-name').props.value).toBe('Ward 4');
  await user.tap('editor-save');
  user.sees('protocol-row', 'Ward 4');
});

test('a double tap saves once', async () => {
  for (const step of ['tab-protocols', 'protocols-new', `new-copy-${durham.id}`]) await user.tap(step);
  const write = jest.spyOn(user.services.storage, 'multiSet');
  fireEvent.press(user.find('editor-save'));
  fireEvent.press(user.find('editor-save'));
  await wait();
  expect(write).toHaveBeenCalledTimes(1);
});

test('editing the protocol in use changes the dose and its source card', async () => {
  await adjust(user, { protocol: durham.id, weight: '80', rate: '1440', lab: '40' });
  user.sees('adjust-source', 'Last edited 5 Jan 2027');
  await openEditor();
  await user.tap('tier-summary');
  await user.type('tier-bolus', '60');
  for (const step of ['editor-save', 'tab-adjust']) await user.tap(step);
  user.sees('adjust-bolus', '4,800');
  user.sees('adjust-source', 'Last edited 7 Jan 2027');
});

test('deleting the protocol in use, without a swipe, leaves no dose', async () => {
  await adjust(user, { protocol: durham.id, weight: '80', rate: '1440', lab: '40' });
  for (const step of ['tab-protocols', 'protocol-delete', 'dialog-confirm', 'tab-adjust'])
    await user.tap(step);
  user.sees('no-dose', 'Choose a protocol');
  expect(user.services.haptics.deleted).toHaveBeenCalledTimes(1);
});

test('a change of lab type asks before it clears', async () => {
  await openEditor();
  await user.pick('editor-lab-type', 'antiXa');
  expect(user.find('editor-range-low').props.value).toBe('68');
  await user.tap('dialog-confirm');
  expect(user.find('editor-range-low').props.value).toBe('');
});

test('unsaved edits are neither shared nor printed', async () => {
  await openEditor();
  await user.type('editor-initial-bolus', '70');
  for (const step of ['editor-share', 'editor-print']) await user.tap(step);
  user.sees('screen-message', 'Save your edits first');
  expect([...user.services.files.share.mock.calls, ...user.services.files.print.mock.calls]).toEqual([]);
});

test('an open tier’s summary follows what is typed', async () => {
  await openEditor();
  await user.tap('tier-summary');
  user.sees('tier-summary', 'Bolus 80');
  await user.type('tier-bolus', '60');
  await wait(1);
  user.sees('tier-summary', 'Bolus 60');
});
