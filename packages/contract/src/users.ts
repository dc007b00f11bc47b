import { type } from 'arktype';

import { MAX_DISPLAY_NAME_LENGTH, MAX_HANDLE_LENGTH, MIN_HANDLE_LENGTH } from './limits.ts';
import { defineLine } from './primitives.ts';

const HANDLE_PATTERN = new RegExp(`^[a-z0-9_]{${MIN_HANDLE_LENGTH},${MAX_HANDLE_LENGTH}}$`);

/** NFKC turns the full-width characters of East Asian keyboards into ASCII. */
export function normalizeHandle(text: string): string {
  return text.normalize('NFKC').trim().replace(/^@/, '').toLowerCase();
}

export const Handle = type('string').pipe(normalizeHandle, type(HANDLE_PATTERN));
export const DisplayName = defineLine(1, MAX_DISPLAY_NAME_LENGTH);

export const User = type({ id: 'string', handle: 'string', displayName: 'string' });
export type User = typeof User.infer;

export const UserLookupQuery = type({ handle: Handle });

export const UserLookupResponse = type({
  user: User.or('null'),
  /** False also for the handle of a deleted account, for which `user` is null. */
  isHandleAvailable: 'boolean',
});
export type UserLookupResponse = typeof UserLookupResponse.infer;

export const ContactsResponse = type({ contacts: User.array() });
