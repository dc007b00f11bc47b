import type { ConfigContext, ExpoConfig } from 'expo/config';

const DEFAULT_BUNDLE_ID = 'com.example.memorycapsule';

/** Release builds have no Metro host to fall back on, and both platforms block cleartext HTTP. */
function assertReleaseServerUrl(serverUrl: string | undefined): void {
  if (serverUrl?.startsWith('https://') && URL.canParse(serverUrl)) return;
  throw new Error(
    `EXPO_PUBLIC_SERVER_URL must be the server's https:// URL in a release build, got ${serverUrl || 'no value'}. See docs/phone-build.md.`,
  );
}

/** The plugin uploads source maps, and fails a release build that has no Sentry credentials. */
function listSentryPlugins(): NonNullable<ExpoConfig['plugins']> {
  const organization = process.env.SENTRY_ORG;
  const project = process.env.SENTRY_PROJECT;
  if (!organization || !project) return [];
  return [['@sentry/react-native/expo', { organization, project, url: process.env.SENTRY_URL }]];
}

/** Adds the deployment's settings, from the environment, to app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  // Expo CLI sets this whenever it builds a release bundle, also from Xcode and Gradle.
  if (process.env.NODE_ENV === 'production') {
    assertReleaseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL);
  }
  const bundleId = process.env.APP_BUNDLE_ID || DEFAULT_BUNDLE_ID;
  return {
    ...config,
    ios: { ...config.ios, bundleIdentifier: bundleId },
    android: {
      ...config.android,
      package: bundleId,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    },
    plugins: [...(config.plugins ?? []), ...listSentryPlugins()],
  };
}
