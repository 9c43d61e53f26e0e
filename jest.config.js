const IGNORED_PATHS = ['<rootDir>/server/', '<rootDir>/.local/'];

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      // Rules, database, sync and actions import neither React nor Expo, so they run in plain Node.
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/(components|tools/hooks|tools/device)/'],
      modulePathIgnorePatterns: IGNORED_PATHS,
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/__tests__/{components,tools/hooks,tools/device}/**/*.test.js'],
      modulePathIgnorePatterns: IGNORED_PATHS,
    },
  ],
};
