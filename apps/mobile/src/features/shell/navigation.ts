import { router } from 'expo-router';

export function navigateToLibrary(): void {
  router.dismissTo('/');
}

/** A screen opened from a link has no previous screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else navigateToLibrary();
}

export function replaceWithCapsule(capsuleId: string): void {
  router.replace({ pathname: '/capsule/[id]', params: { id: capsuleId } });
}
