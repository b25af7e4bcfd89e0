const {defineConfig} = require('@playwright/test');

module.exports = defineConfig({
  testDir: 'test/browser',
  globalSetup: require.resolve('./test/browser/support/serveApp'),
  // A development build keeps the warnings that the tests must not see.
  metadata: {buildMode: 'development'},
  fullyParallel: true,
  workers: 2,
  timeout: 90000,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
});
