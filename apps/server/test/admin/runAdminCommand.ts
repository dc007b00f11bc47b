import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

const NODE_ARGUMENTS = [
  ...['--import', 'tsx'],
  ...['--import', join(__dirname, 'killInjector.ts')],
  join(__dirname, '../../src/admin/main.ts'),
];

/** Runs the entry point of `npm run admin` as a child process. */
export async function runAdminCommand(
  commandArguments: string[],
  environment: Record<string, string>,
) {
  const child = spawn(process.execPath, [...NODE_ARGUMENTS, ...commandArguments], {
    env: { PATH: process.env.PATH, ...environment },
  });
  const [stdout, stderr, [exitCode, signal]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout, stderr, exitCode, signal };
}
