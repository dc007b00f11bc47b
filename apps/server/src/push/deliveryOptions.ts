import type { PushMessage } from './PushSender.ts';

export const PUSH_TIMEOUT_MS = 10_000;

/** How long a provider stores a message for an offline device: FCM's maximum, within APNs's. */
export const PUSH_TTL_SECONDS = 28 * 24 * 60 * 60;

/** A device shows one notification for each collapse id. APNs allows at most 64 bytes. */
export function getCollapseId({ data }: PushMessage): string {
  return `${data.type}:${data.capsuleId}`;
}
