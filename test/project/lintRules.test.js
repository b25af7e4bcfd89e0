import {ESLint} from 'eslint';

import {resolvePath} from './projectFiles';

const eslint = new ESLint({cwd: resolvePath()});

async function getViolatedRules(filePath, code) {
  const [{messages}] = await eslint.lintText(`${code}\n`, {filePath});
  return messages.map(message => message.ruleId);
}

describe.each([
  'index.js',
  'src/screens/example.js',
  'src/device/example.js',
  'src/analysis/example.js',
])('network APIs in %s', filePath => {
  test.each([
    'fetch',
    'XMLHttpRequest',
    'WebSocket',
    'EventSource',
    'navigator.sendBeacon',
    'global.fetch',
    'globalThis.fetch',
    'window.fetch',
  ])('rejects %s', async expression => {
    expect(
      await getViolatedRules(filePath, `export const api = ${expression};`),
    ).toContain('no-restricted-globals');
  });
});

describe('src/analysis', () => {
  const filePath = 'src/analysis/example.js';

  test.each([
    ['Date.now();', 'no-restricted-globals'],
    ['performance.now();', 'no-restricted-globals'],
    ['setTimeout(() => {}, 0);', 'no-restricted-globals'],
    ['console.log(1);', 'no-restricted-globals'],
    ["require('node:fs');", 'no-restricted-globals'],
    ["import 'react';", 'no-restricted-syntax'],
    ["import '../services/storage';", 'import/no-restricted-paths'],
  ])('rejects %s', async (code, expectedRule) => {
    expect(await getViolatedRules(filePath, code)).toContain(expectedRule);
  });

  test('accepts a pure function', async () => {
    const code = 'export const getRoot = value => Math.sqrt(value);';

    expect(await getViolatedRules(filePath, code)).toEqual([]);
  });
});

describe('imports', () => {
  test.each([
    ['src/App.js', './device'],
    ['src/hooks/example.js', '../device/haptics'],
    ['src/services/example.js', '../device'],
    ['src/App.js', '../dev/audio/signals'],
    ['index.js', './test/device/fakes'],
  ])('%s may not import %s', async (filePath, specifier) => {
    expect(
      await getViolatedRules(filePath, `import '${specifier}';`),
    ).toContain('import/no-restricted-paths');
  });

  test('a device library may not bypass its adapter', async () => {
    const code = "import 'react-native-live-audio-stream';";

    expect(await getViolatedRules('src/hooks/example.js', code)).toContain(
      'no-restricted-imports',
    );
  });

  test('index.js may import src/device', async () => {
    const code = "import './src/device';";

    expect(await getViolatedRules('index.js', code)).toEqual([]);
  });
});
