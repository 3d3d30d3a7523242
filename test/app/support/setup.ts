import mockSafeArea from 'react-native-safe-area-context/jest/mock';

jest.mock('react-native-safe-area-context', () => mockSafeArea);

// Jest has no layout, so a test that swipes supplies the row's measurements.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: jest.fn(),
}));

// react-native-modal's use of InteractionManager is known (docs/architecture.md). Other warnings still show.
const { warn } = console;
console.warn = (message, ...rest) =>
  String(message).startsWith('InteractionManager') || warn(message, ...rest);
