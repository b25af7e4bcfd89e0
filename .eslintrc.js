// A layer imports only from the layers listed after it.
const LAYERS = [
  'App.js',
  'navigator',
  'screens',
  'components/feature',
  'components/common',
  'hooks',
  'stores',
  'services',
  'device',
  'analysis',
  'context',
  'utils',
  'constants',
].map(layer => `./src/${layer}`);

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: 'A layer imports only from the layers below it.',
  })),
  {
    target: LAYERS.filter(layer => layer !== './src/device'),
    from: './src/device',
    message: 'Only index.js imports src/device. Use the device object.',
  },
  {
    target: ['./src', './index.js'],
    from: ['./dev', './test', './bench'],
    message: 'Release code does not import development code.',
  },
];

const NETWORK_GLOBALS = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
  'navigator',
  // The global object would expose the same APIs as properties.
  'global',
  'globalThis',
  'self',
  'window',
].map(name => ({name, message: 'Tactus makes no network calls.'}));

const IMPURE_GLOBALS = [
  'Date',
  'console',
  'performance',
  'process',
  'queueMicrotask',
  'requestAnimationFrame',
  'require',
  'setImmediate',
  'setInterval',
  'setTimeout',
].map(name => ({name, message: 'src/analysis has no clock, timers or I/O.'}));

const DEVICE_LIBRARIES = [
  '@sayem314/react-native-keep-awake',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-linear-gradient',
  'react-native-live-audio-stream',
  'react-native-permissions',
  'react-native-sqlite-storage',
].map(name => ({name, message: 'Use its adapter in the device object.'}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: {es2022: true},
  parserOptions: {ecmaVersion: 'latest'},
  ignorePatterns: ['!.eslintrc.js', '!.prettierrc.js', '/build/'],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': ['error', {zones: IMPORT_ZONES}],
  },
  overrides: [
    {
      files: ['./index.js', 'src/**'],
      rules: {'no-restricted-globals': ['error', ...NETWORK_GLOBALS]},
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/device/**'],
      rules: {'no-restricted-imports': ['error', {paths: DEVICE_LIBRARIES}]},
    },
    {
      files: ['src/analysis/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...NETWORK_GLOBALS,
          ...IMPURE_GLOBALS,
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: 'ImportDeclaration[source.value=/^[^.]/]',
            message: 'src/analysis imports no packages.',
          },
        ],
      },
    },
    {
      // Signal processing and binary formats need bitwise operators.
      files: ['src/analysis/**', 'src/device/**', '{dev,test,bench}/**'],
      rules: {'no-bitwise': 'off'},
    },
    {
      files: ['{dev,test,bench}/**', '*.config.js', '*.mjs'],
      env: {browser: true, node: true},
    },
  ],
};
