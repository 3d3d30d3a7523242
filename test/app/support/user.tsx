import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { measure } from 'react-native-reanimated';
import { App } from '../../../App';
import { standInServices } from '../../support/services';

export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 23, 30) });
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

const find = (id) => screen.getAllByTestId(id)[0];

async function fire(target, event, ...details) {
  fireEvent(target, event, ...details);
  await wait();
}

/** Drives the app by test id under the iOS or the Android preset. */
export const user = {
  expect,
  find,
  services: null,

  async open(entries, overrides) {
    user.services = standInServices(entries, overrides);
    render(<App services={user.services} />);
    await wait();
    // The first frame, and then the rest of the launch.
    await wait(1);
  },

  tap: (id) => fire(find(id), 'press'),
  type: (id, text) => fire(find(id), 'changeText', text),
  done: (id) => fire(find(id), 'submitEditing'),
  storage: () => Object.fromEntries(user.services.storage.entries),
  sees: (id, text) => expect(find(id)).toHaveTextContent(text, { exact: false }),
  lacks: (id) => expect(screen.queryAllByTestId(id)).toHaveLength(0),
  seesDisabled: (id) => expect(find(id)).toBeDisabled(),
  setAppState: (state) => act(() => appStateListeners.forEach((listener) => listener(state))),

  /** Sends the event that the platform's own picker sends. */
  async spin(id, value) {
    const picker = screen.UNSAFE_getAllByType(Picker).find(({ props }) => props.testID === id);
    const position = picker.props.children.findIndex((item) => item.props.value === value);
    expect(position).not.toBe(-1);
    const { onChange, onSelect } = find(id).props;
    await act(async () =>
      (onSelect ?? onChange)({ nativeEvent: { position, newIndex: position, newValue: value } }),
    );
  },

  async pick(id, value) {
    if (Platform.OS === 'android') return user.spin(id, value);
    await user.tap(id);
    await user.spin(`${id}-picker`, value);
    await user.tap('picker-done');
  },

  async swipeRowLeft() {
    const [pan] = screen.UNSAFE_root.findAll(
      ({ props }) => props?.gesture?.handlerName === 'PanGestureHandler',
    );
    // The row measures its left action, its own left edge and its right action, in turn.
    let measured = 0;
    measure.mockImplementation(() => ({ pageX: [0, 0, -88][measured++ % 3] }));
    fireGestureHandler(
      pan.props.gesture,
      [-20, -80, -160, -160].map((translationX) => ({ translationX, velocityX: -400 })),
    );
    await wait(1000);
  },
};
