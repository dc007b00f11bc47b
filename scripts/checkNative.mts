// Checks the generated native projects and the bundles, without Xcode or the Android SDK.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkAndroidProject } from './native/checkAndroidProject.mts';
import { checkBundles } from './native/checkBundles.mts';
import { checkIosProject } from './native/checkIosProject.mts';
import { generateNativeProjects } from './native/generateNativeProjects.mts';

const temporaryDirectory = await mkdtemp(join(tmpdir(), 'capsule-check-native-'));
try {
  const projectDirectory = await generateNativeProjects(temporaryDirectory);
  await checkIosProject(join(projectDirectory, 'ios'));
  await checkAndroidProject(join(projectDirectory, 'android'));
  await checkBundles(join(temporaryDirectory, 'bundles'));
  console.log('Native checks passed.');
} finally {
  await rm(temporaryDirectory, { recursive: true, force: true });
}
