import { Platform } from 'react-native';

/** Declares the suite only under that platform's Jest preset. */
export function describeOnPlatform(platform: 'ios' | 'android', declareTests: () => void) {
  if (Platform.OS === platform) describe(`on ${platform}`, declareTests);
}
