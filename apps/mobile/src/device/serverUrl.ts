import Constants from 'expo-constants';

const DEVELOPMENT_SERVER_PORT = 8787;

/** Without `configuredUrl`, a development build uses the computer that serves its bundle. */
export function getServerUrl(configuredUrl: string | undefined): string {
  if (configuredUrl) return configuredUrl.trim().replace(/\/+$/, '');
  const metroHost = Constants.expoConfig?.hostUri;
  if (!metroHost) {
    throw new Error('EXPO_PUBLIC_SERVER_URL must be set when Metro does not serve the bundle');
  }
  return `http://${new URL(`http://${metroHost}`).hostname}:${DEVELOPMENT_SERVER_PORT}`;
}
