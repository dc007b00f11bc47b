import { router } from 'expo-router';

export const CREATE_STEPS = ['write', 'recipients', 'date'] as const;
export type CreateStep = (typeof CREATE_STEPS)[number];

/** Returns to the screen that opened Create, or to the Library after a deep link. */
export function closeCreateScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The Library lists the drafts. */
export function showLibrary(): void {
  router.dismissTo('/');
}

export function showCapsule(capsuleId: string): void {
  router.replace({ pathname: '/capsule/[id]', params: { id: capsuleId } });
}
