import {transformAsync} from '@babel/core';
import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';

const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];

const PROJECT_FILES = /^(?!.*node_modules).*\.js$/;
const UNTRANSPILED_PACKAGE_FILES =
  /node_modules\/react-native-(gesture-handler|reanimated|toast-message|worklets)\/.*\.js$/;

/** Compiles what Metro would: JSX in .js files, and worklets. */
const reactNativeBabel = {
  name: 'react-native-babel',
  enforce: 'pre',
  transform: {
    filter: {
      id: {
        include: [PROJECT_FILES, UNTRANSPILED_PACKAGE_FILES],
        exclude: /^\0/,
      },
    },
    async handler(source, filename) {
      const {code, map} = await transformAsync(source, {
        filename,
        configFile: false,
        inputSourceMap: false,
        sourceMaps: true,
        plugins: [
          ['@babel/plugin-transform-react-jsx', {runtime: 'automatic'}],
          ['react-native-worklets/plugin', {omitNativeOnlyData: true}],
        ],
      });
      return {code, map};
    },
  },
};

export default defineConfig(({mode}) => {
  const define = {__DEV__: String(mode !== 'production'), global: 'globalThis'};
  return {
    root: fileURLToPath(new URL('.', import.meta.url)),
    plugins: [reactNativeBabel],
    define,
    resolve: {
      alias: {'react-native': 'react-native-web'},
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [reactNativeBabel],
        resolve: {extensions: EXTENSIONS},
        transform: {define},
      },
    },
    server: {host: '127.0.0.1'},
  };
});
