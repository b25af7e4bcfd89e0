const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@sayem314',
  'immer',
  'react-redux',
];

const NODE_TEST_DIRECTORIES = '{analysis,project,services}';

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'node',
      testMatch: [`<rootDir>/test/${NODE_TEST_DIRECTORIES}/**/*.test.js`],
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: [
        '<rootDir>/test/**/*.test.js',
        `!<rootDir>/test/${NODE_TEST_DIRECTORIES}/**`,
      ],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.js'],
      transformIgnorePatterns: [
        `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
      ],
    },
  ],
};
