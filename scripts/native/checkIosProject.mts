import type * as Plist from '@expo/plist';
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';

// A CommonJS module with a default export, which `import` and its types resolve differently.
const { default: plist } = createRequire(import.meta.url)('@expo/plist') as typeof Plist;

const TARGET_NAME = 'MemoryCapsule';

const EXPECTED_USAGE_DESCRIPTIONS = {
  NSCameraUsageDescription: 'Take photos and videos to put in a capsule.',
  NSLocationWhenInUseUsageDescription:
    'Add the place you’re writing from, and its weather, to a capsule.',
  NSMicrophoneUsageDescription: 'Record voice notes and the sound of your videos for a capsule.',
  NSPhotoLibraryAddUsageDescription: 'Save photos and videos from a capsule you’ve opened.',
  NSPhotoLibraryUsageDescription:
    'Choose photos and videos to put in a capsule. Only the ones you choose leave your phone.',
};

/** expo-dev-client adds this key, and a build phase removes it from release builds. */
const DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

interface InfoPlist extends Record<string, unknown> {
  CFBundleURLTypes: { CFBundleURLSchemes: string[] }[];
}

async function readPropertyList<Content>(path: string): Promise<Content> {
  return plist.parse(await readFile(path, 'utf8')) as Content;
}

export async function checkIosProject(iosDirectory: string): Promise<void> {
  const targetDirectory = join(iosDirectory, TARGET_NAME);
  const info = await readPropertyList<InfoPlist>(join(targetDirectory, 'Info.plist'));
  const entitlements = await readPropertyList<object>(
    join(targetDirectory, `${TARGET_NAME}.entitlements`),
  );
  const usageEntries = Object.entries(info).filter(
    ([key]) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_USAGE_KEY,
  );
  const schemes = info.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes);

  assert.deepEqual(Object.fromEntries(usageEntries), EXPECTED_USAGE_DESCRIPTIONS);
  assert.deepEqual(Object.keys(entitlements), ['aps-environment']);
  assert.equal(info.UIBackgroundModes, undefined, 'Info.plist must have no UIBackgroundModes');
  assert.ok(schemes.includes('capsule'), 'Info.plist must register the capsule URL scheme');
  console.log(`iOS usage descriptions: ${usageEntries.map(([key]) => key).join(', ')}`);
}
