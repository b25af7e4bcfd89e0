import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

export const VITE_CONFIG_PATH = join(__dirname, '../../../dev/vite.config.mjs');

/** Playwright's global setup: builds the dev page and serves it on a free port. */
export default async function serveApp({metadata: {buildMode}}) {
  process.env.NODE_ENV = buildMode;
  const {build, preview} = await import('vite');
  const outDir = await mkdtemp(join(tmpdir(), 'tactus-build-'));
  const config = {
    configFile: VITE_CONFIG_PATH,
    mode: buildMode,
    logLevel: 'error',
    build: {outDir, minify: false},
    preview: {port: 0},
  };
  await build(config);
  const server = await preview(config);
  process.env.APP_URL = server.resolvedUrls.local[0];

  return async () => {
    await server.close();
    await rm(outDir, {recursive: true});
  };
}
