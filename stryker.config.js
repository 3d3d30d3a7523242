module.exports = {
  testRunner: 'jest',
  jest: { configFile: 'test/logic/jest.mutation.config.js', enableFindRelatedTests: false },
  mutate: [
    'src/utils/dosing/*.ts',
    'src/utils/{decimal,units,parseNumber}.ts',
    'src/utils/protocol/{validate,validateTiers,checks,tiers,amountUnits,issues}.ts',
  ],
  ignorePatterns: ['dist', 'build', 'docs'],
  reporters: ['progress', 'clear-text', 'json', 'html'],
  clearTextReporter: { reportTests: false, logTests: false },
  jsonReporter: { fileName: 'build/mutation/report.json' },
  htmlReporter: { fileName: 'build/mutation/index.html' },
  // A slow run must not count as a kill.
  timeoutMS: 60_000,
  thresholds: { high: 98, low: 95, break: 95 },
};
