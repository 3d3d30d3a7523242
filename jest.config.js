// Clock times in the tests are written for one zone, and this one has daylight saving to cross.
process.env.TZ = 'Europe/London';

const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@gluestack',
  '@legendapp',
  '@lucide',
  '@noble',
  'react-error-boundary',
  'standard-navigation',
];
const shared = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

const onPlatform = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/app/**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  moduleNameMapper: {
    // Metro reads gesture-handler's source. Jest would mix that with its build.
    '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
    '^react-native-gesture-handler/jest-utils$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/jestUtils',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
});

module.exports = {
  // The first render in a file compiles much of React Native.
  testTimeout: 180_000,
  projects: [
    { ...shared, displayName: 'logic', testMatch: ['<rootDir>/test/logic/**/*.test.ts'] },
    { ...shared, displayName: 'privacy', testMatch: ['<rootDir>/test/privacy/**/*.test.ts'] },
    onPlatform('ios'),
    onPlatform('android'),
  ],
};
