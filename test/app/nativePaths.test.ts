// What the web build cannot show. These check the app's side of each native API; none has run on a device.
import { act, screen, within } from '@testing-library/react-native';
import { BackHandler, KeyboardAvoidingView, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { openBlankEditor } from '../support/steps';
import { user } from './support/user';

test('a number pad has Next while a field is empty, and Done after that', async () => {
  await user.open();
  await user.tap('tab-adjust');
  expect(user.find('adjust-weight').props).toMatchObject({
    inputMode: 'decimal',
    returnKeyType: 'next',
    submitBehavior: 'submit',
    autoFocus: true,
  });
  await user.type('adjust-weight', '80');
  await user.type('adjust-current-rate', '1440');
  expect(user.find('adjust-lab').props).toMatchObject({
    inputMode: 'decimal',
    returnKeyType: 'done',
    submitBehavior: 'blurAndSubmit',
  });
});

test('the form makes room for the keyboard, and Save stands above the form', async () => {
  await user.open();
  await openBlankEditor(user);
  expect(user.find('screen-scroll').props).toMatchObject({
    automaticallyAdjustKeyboardInsets: true,
    keyboardShouldPersistTaps: 'handled',
  });
  expect(screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).props).toMatchObject({
    behavior: 'padding',
    enabled: Platform.OS === 'android',
  });
  expect(
    within(user.find('screen'))
      .getAllByTestId(/^(editor-save|screen-scroll)$/)
      .map(({ props }) => props.testID),
  ).toEqual(['editor-save', 'screen-scroll']);
});

test('content keeps clear of the status bar, the home bar and a notch at the side', async () => {
  useSafeAreaInsets.mockReturnValue({ top: 47, bottom: 34, left: 20, right: 0 });
  await user.open({});
  expect(user.find('screen')).toHaveStyle({ paddingTop: 47, paddingLeft: 20, paddingBottom: 34 });
  for (const step of ['disclaimer-accept', 'disclaimer-continue']) await user.tap(step);
  expect(user.find('screen')).toHaveStyle({ paddingTop: 47, paddingBottom: 0 });
  expect(user.find('tab-bar')).toHaveStyle({ paddingBottom: 34 });
});

if (Platform.OS === 'ios') {
  test('the wheel opens in a sheet, and only Done chooses', async () => {
    await user.open();
    user.lacks('calculate-protocol-picker');
    await user.tap('calculate-protocol');
    await user.spin('calculate-protocol-picker', 'aptt-flat');
    user.lacks('calculate-result');
    await user.tap('picker-done');
    user.sees('calculate-rate', '1,280');
  });
}

if (Platform.OS === 'android') {
  test('the real picker covers its field, has a label, and chooses at once', async () => {
    await user.open();
    expect(screen.getByLabelText('Protocol')).toHaveStyle({
      position: 'absolute',
      width: '100%',
      height: '100%',
    });
    await user.spin('calculate-protocol', 'aptt-flat');
    user.sees('calculate-rate', '1,280');
  });

  test('the back button asks before it drops unsaved edits', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await user.open();
    const pressBack = () => act(async () => void listen.mock.calls[0][1]());
    await openBlankEditor(user);
    await user.type('editor-name', 'Ward 4');
    await pressBack();
    await user.tap('dialog-cancel');
    expect(user.find('editor-name').props.value).toBe('Ward 4');
    await pressBack();
    await user.tap('dialog-confirm');
    user.sees('screen', 'No custom protocols');
  });
}
