import { BYTES_PER_MEGABYTE } from '@capsule/contract';
import assert from 'node:assert/strict';
import { mkdir, readFile, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { APP_DIRECTORY, runExpo } from './expoCli.mts';

/** Metro caches modules with their `EXPO_PUBLIC_` values, so real builds must not share this. */
const METRO_CACHE_DIRECTORY = join(tmpdir(), 'capsule-check-native-cache');

const FORBIDDEN_SOURCE_PATTERNS = [
  /^\/(dev|e2e|benchmark|scripts|apps\/server)\//,
  /^\/(apps|packages)\/[^/]+\/test\//,
  /\/node_modules\/(react-dom|react-native-web|jest[^/]*|@testing-library)\//,
  /^\/(apps|packages)\/.*\.web\.tsx?$/,
  // npm nests five copies when it hoists the server's version instead of the app's.
  /\/node_modules\/.+\/node_modules\/@sentry\/core\//,
];
const DEVICE_SERVICES_SOURCE = '/apps/mobile/src/device/createDeviceServices.ts';

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}

async function readJsonFile<Content>(path: string): Promise<Content> {
  return JSON.parse(await readFile(path, 'utf8')) as Content;
}

async function checkBundle(platform: string, bundlePath: string): Promise<void> {
  const { sources } = await readJsonFile<{ sources: string[] }>(`${bundlePath}.map`);
  const forbiddenSources = sources.filter((source) =>
    FORBIDDEN_SOURCE_PATTERNS.some((pattern) => pattern.test(source)),
  );

  assert.ok(bundlePath.endsWith('.hbc'), `The ${platform} bundle must be Hermes bytecode`);
  // Also proves that sources are relative to the repository, as the patterns assume.
  assert.ok(
    sources.includes(DEVICE_SERVICES_SOURCE),
    `${platform} lacks ${DEVICE_SERVICES_SOURCE}`,
  );
  assert.deepEqual(forbiddenSources, []);
  const sizeMegabytes = (await stat(bundlePath)).size / BYTES_PER_MEGABYTE;
  console.log(`${platform}: ${sizeMegabytes.toFixed(2)} MB of bytecode, ${sources.length} modules`);
}

export async function checkBundles(outputDirectory: string): Promise<void> {
  console.log('Bundling for iOS and Android, which takes a few minutes on the first run.');
  await mkdir(METRO_CACHE_DIRECTORY, { recursive: true });
  await runExpo('cli', ['export', '--source-maps', '--output-dir', outputDirectory], {
    cwd: APP_DIRECTORY,
    environment: { TMPDIR: METRO_CACHE_DIRECTORY, TEMP: METRO_CACHE_DIRECTORY },
  });

  const { fileMetadata } = await readJsonFile<ExportMetadata>(
    join(outputDirectory, 'metadata.json'),
  );
  for (const platform of ['ios', 'android'] as const) {
    await checkBundle(platform, join(outputDirectory, fileMetadata[platform].bundle));
  }
}
