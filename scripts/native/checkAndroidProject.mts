import { ANDROID_NOTIFICATION_CHANNEL_ID } from '@capsule/contract';
import configPlugins, { type AndroidManifest } from 'expo/config-plugins.js';
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { APP_DIRECTORY, runExpo } from './expoCli.mts';

const { Manifest, Scheme } = configPlugins.AndroidConfig;

const MANIFEST_PATH = join('src', 'main', 'AndroidManifest.xml');
const DEFAULT_CHANNEL_KEY = 'com.google.firebase.messaging.default_notification_channel_id';

const EXPECTED_APP_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

/** Those of npm packages. Maven dependencies, such as Firebase, need Gradle to resolve. */
const EXPECTED_LIBRARY_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'POST_NOTIFICATIONS'];

interface ExpoModuleList {
  modules: { projects?: { sourceDir: string }[] }[];
}

interface ReactNativeModuleList {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

function listPermissions({ manifest }: AndroidManifest): { name: string; isBlocked: boolean }[] {
  return (manifest['uses-permission'] ?? []).map(({ $: attributes }) => ({
    name: attributes['android:name'].replace('android.permission.', ''),
    isBlocked: attributes['tools:node'] === 'remove',
  }));
}

async function runAutolinking<Output>(command: string): Promise<Output> {
  const commandArguments = [command, '--platform', 'android', '--json'];
  return JSON.parse(
    await runExpo('autolinking', commandArguments, { cwd: APP_DIRECTORY }),
  ) as Output;
}

async function readLibraryManifests(): Promise<AndroidManifest[]> {
  const { modules } = await runAutolinking<ExpoModuleList>('resolve');
  const { dependencies } = await runAutolinking<ReactNativeModuleList>('react-native-config');
  const projects = [
    ...modules.flatMap((module) => module.projects ?? []),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ];
  const paths = projects.map(({ sourceDir }) => join(sourceDir, MANIFEST_PATH)).filter(existsSync);
  return Promise.all(paths.map(Manifest.readAndroidManifestAsync));
}

async function checkPermissions(manifest: AndroidManifest): Promise<void> {
  const permissions = listPermissions(manifest);
  const appNames = permissions.filter(({ isBlocked }) => !isBlocked).map(({ name }) => name);
  const libraryNames = new Set(
    (await readLibraryManifests()).flatMap(listPermissions).map(({ name }) => name),
  );
  permissions.forEach(({ name }) => libraryNames.delete(name));

  assert.deepEqual(appNames.sort(), EXPECTED_APP_PERMISSIONS);
  assert.deepEqual([...libraryNames].sort(), EXPECTED_LIBRARY_PERMISSIONS);
  console.log(`Android permissions: ${appNames.join(', ')}`);
  console.log(`Merged from library manifests: ${[...libraryNames].join(', ')}`);
}

export async function checkAndroidProject(androidDirectory: string): Promise<void> {
  const manifest = await Manifest.readAndroidManifestAsync(
    join(androidDirectory, 'app', MANIFEST_PATH),
  );
  await checkPermissions(manifest);

  assert.ok(Scheme.hasScheme('capsule', manifest), 'The manifest must register the capsule scheme');
  assert.equal(Manifest.getMainApplicationOrThrow(manifest).$['android:allowBackup'], 'false');
  assert.equal(
    Manifest.getMainApplicationMetaDataValue(manifest, DEFAULT_CHANNEL_KEY),
    ANDROID_NOTIFICATION_CHANNEL_ID,
  );
}
