import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import { startHttpServer } from '../../apps/server/src/http/startHttpServer.ts';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../dev/expoCli.ts';
import { LOOPBACK_HOST } from '../../dev/loopback.ts';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../dev/preview', import.meta.url));
const EXPORT_DIRECTORY = `${PREVIEW_DIRECTORY}/dist`;

/** Global setup: exports the preview, serves it and sets PREVIEW_URL. Returns the teardown. */
export default async function servePreview(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.PREVIEW_URL) return undefined;

  execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', '--platform', 'web'], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: 'inherit',
  });

  const app = new Hono()
    .use(serveStatic({ root: EXPORT_DIRECTORY }))
    .use(serveStatic({ root: EXPORT_DIRECTORY, path: 'index.html' }));
  const server = await startHttpServer(app.fetch, { host: LOOPBACK_HOST, port: 0 });
  process.env.PREVIEW_URL = `http://${LOOPBACK_HOST}:${server.port}`;
  return () => server.close();
}
