const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@sayem314',
  'immer',
  'react-redux',
];

const NODE_TEST_DIRECTORIES = ['analysis', 'project', 'services'].map(
  name => `<rootDir>/test/${name}/`,
);

// Global lookups are slow in Jest's sandbox, and signal processing makes many.
const sandboxInjectedGlobals = ['Math'];

const APP_PROJECT = {
  displayName: 'app',
  sandboxInjectedGlobals,
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  testPathIgnorePatterns: NODE_TEST_DIRECTORIES,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.js'],
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'node',
      sandboxInjectedGlobals,
      testMatch: NODE_TEST_DIRECTORIES.map(path => `${path}**/*.test.js`),
    },
    APP_PROJECT,
    {
      // The preset resolves modules as iOS. The device tests also run as Android.
      ...APP_PROJECT,
      displayName: 'android',
      testMatch: ['<rootDir>/test/device/**/*.test.js'],
      haste: {defaultPlatform: 'android', platforms: ['android', 'native']},
    },
  ],
};
