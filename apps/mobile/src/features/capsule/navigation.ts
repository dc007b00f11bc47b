import { router } from 'expo-router';

export function navigateToLibrary(): void {
  router.dismissTo('/');
}

/** A capsule opened from a link has no previous screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else navigateToLibrary();
}
