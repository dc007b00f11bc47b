import concurrently from 'concurrently';
import { connect } from 'node:net';
import { fileURLToPath } from 'node:url';

import { API_PORT, DASHBOARD_PORT, METRO_PORT, PREVIEW_PORT } from './addresses.ts';
import { EXPO_ENVIRONMENT } from './expoCli.ts';

const PORTS = {
  API: API_PORT,
  dashboard: DASHBOARD_PORT,
  'Metro bundler': METRO_PORT,
  preview: PREVIEW_PORT,
};

function isPortInUse(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect({ host: 'localhost', port });
    socket.on('error', () => resolve(false));
    socket.on('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });
}

function resolveDirectory(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

for (const [name, port] of Object.entries(PORTS)) {
  if (await isPortInUse(port)) {
    console.error(`Port ${port}, needed for the ${name}, is in use.`);
    console.error('Stop the process that listens on it, such as an earlier `npm run dev`.');
    process.exit(1);
  }
}

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'tsx watch --clear-screen=false server.ts',
      cwd: resolveDirectory('.'),
    },
    {
      name: 'phone',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      cwd: resolveDirectory('../apps/mobile'),
      env: EXPO_ENVIRONMENT,
    },
    {
      name: 'preview',
      command: `expo start --web --localhost --port ${PREVIEW_PORT}`,
      cwd: resolveDirectory('preview'),
      env: EXPO_ENVIRONMENT,
    },
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: ['yellow', 'magenta', 'cyan'] },
);

// concurrently has already printed which command failed.
await result.catch(() => (process.exitCode = 1));
