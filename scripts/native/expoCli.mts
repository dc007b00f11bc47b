import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const APP_DIRECTORY = join(REPOSITORY_DIRECTORY, 'apps', 'mobile');

const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;

/** Runs offline with the default settings, whatever the developer's shell and .env files hold. */
const BASE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_SERVER_URL: 'https://capsule.invalid',
  EXPO_PUBLIC_SENTRY_DSN: '',
  APP_BUNDLE_ID: '',
  GOOGLE_SERVICES_FILE: '',
  SENTRY_ORG: '',
};

/** Runs an executable of the `expo` package. Resolves to its standard output. */
export async function runExpo(
  executable: 'cli' | 'autolinking',
  commandArguments: string[],
  { cwd, environment }: { cwd: string; environment?: NodeJS.ProcessEnv },
): Promise<string> {
  const executablePath = createRequire(import.meta.url).resolve(`expo/bin/${executable}`);
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [executablePath, ...commandArguments],
    {
      cwd,
      env: { ...process.env, ...BASE_ENVIRONMENT, ...environment },
      maxBuffer: MAX_OUTPUT_BYTES,
    },
  );
  return stdout;
}
