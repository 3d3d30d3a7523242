const { projects } = require('../../jest.config');

// Only the tests aimed at the mutated code. The rest would add kills by accident, and an hour.
module.exports = {
  ...projects.find(({ displayName }) => displayName === 'logic'),
  rootDir: '../..',
  testMatch: [
    '<rootDir>/test/logic/{adjust,calculation,doseCases,labAndRate,parseNumber,start,validate,weight}.test.ts',
  ],
};
