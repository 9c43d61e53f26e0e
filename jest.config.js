const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const UNTRANSPILED_PACKAGES = '@shopify/flash-list|@openspacelabs';

const SHARED_OPTIONS = {
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/.local/'],
};

module.exports = {
  testTimeout: 60_000,
  // A worker with a larger heap takes longer to exit than the 500 ms after which Jest warns.
  workerIdleMemoryLimit: '400MB',
  projects: [
    {
      // Rules, database, sync and actions import neither React nor Expo, so they run in plain Node.
      ...SHARED_OPTIONS,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/(components|tools/hooks|tools/device)/'],
    },
    {
      ...SHARED_OPTIONS,
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/__tests__/{components,tools/hooks,tools/device}/**/*.test.js'],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        './__tests__/support/mockNativeViews.js',
      ],
      // The React Native builds of these packages need globals that Jest's environment lacks.
      moduleNameMapper: {
        '^axios$': require.resolve('axios'),
        '^uuid$': require.resolve('uuid'),
        // Metro also uses this source. The prebuilt files use a JSX transform that React warns about.
        '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
      },
      transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES}|`),
      ),
    },
  ],
};
