import { cp, symlink } from 'node:fs/promises';
import { join } from 'node:path';

import { APP_DIRECTORY, REPOSITORY_DIRECTORY, runExpo } from './expoCli.mts';

const PREBUILD_INPUTS = ['app.config.ts', 'app.json', 'assets', 'package.json', 'plugins'];

/** Runs prebuild on a copy, since it rewrites package.json. Returns the copy's directory. */
export async function generateNativeProjects(temporaryDirectory: string): Promise<string> {
  const projectDirectory = join(temporaryDirectory, 'mobile');
  for (const name of PREBUILD_INPUTS) {
    await cp(join(APP_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
  }
  await symlink(
    join(REPOSITORY_DIRECTORY, 'node_modules'),
    join(projectDirectory, 'node_modules'),
    'junction',
  );
  await runExpo('cli', ['prebuild', '--no-install'], { cwd: projectDirectory });
  return projectDirectory;
}
