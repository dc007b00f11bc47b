import type { Account, User } from '@capsule/contract';

/** Returns null until sign-up is finished. */
export function getProfileUser({ id, handle, displayName }: Account): User | null {
  return handle === null || displayName === null ? null : { id, handle, displayName };
}
