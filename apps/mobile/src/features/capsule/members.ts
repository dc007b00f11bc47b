import type { Capsule, User } from '@capsule/contract';

import { formatUserNames } from '../../formatting/names';

const MAX_NAMED_USER_COUNT = 3;

/** The creator, unless that account was deleted, then the recipients. */
export function listMembers({ creator, recipients }: Capsule): User[] {
  return creator ? [creator, ...recipients] : recipients;
}

export function listOtherMembers(capsule: Capsule, viewerId: string): User[] {
  return listMembers(capsule).filter(({ id }) => id !== viewerId);
}

export function findOpenTime(capsule: Capsule, userId: string): string | undefined {
  return capsule.opens.find((open) => open.userId === userId)?.openedAt;
}

/** Formats names for the start of a sentence. Only "you" is capitalized; names stay as typed. */
export function formatSubject(users: User[], viewerId: string): string {
  const names = formatUserNames(users, viewerId);
  return users.some(({ id }) => id === viewerId) ? names.replace('you', 'You') : names;
}

/** Returns a count, such as "6 people", for a group whose names would not fit a row or a button. */
export function formatGroupSize(users: User[]): string | null {
  return users.length > MAX_NAMED_USER_COUNT ? `${users.length} people` : null;
}

export function formatCreatorSubject({ creator }: Capsule, viewerId: string): string {
  return creator ? formatSubject([creator], viewerId) : 'A deleted account';
}
