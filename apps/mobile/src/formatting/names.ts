import type { User } from '@capsule/contract';

export const DELETED_ACCOUNT_NAME = 'Deleted account';

const MAX_LISTED_NAME_COUNT = 3;

// Hermes has no Intl.Segmenter. This matches a flag, or a code point followed by its combining
// marks, skin tone modifiers, tag characters and zero-width-joiner sequences.
const FIRST_GRAPHEME_PATTERN =
  /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D.)*)/u;
const LEADING_PUNCTUATION_PATTERN = /^[\s\p{P}\p{Cf}]+/u;
const LETTER_PATTERN = /\p{L}/u;

type NamedUser = Pick<User, 'id' | 'displayName'>;

export interface Participants {
  /** Null for a deleted account. */
  creator: NamedUser | null;
  recipients: readonly NamedUser[];
}

export function getDisplayName(user: NamedUser | null): string {
  return user?.displayName ?? DELETED_ACCOUNT_NAME;
}

/** Returns the first word that contains a letter, or the whole name if no word does. */
export function getFirstName(displayName: string): string {
  const words = displayName.trim().split(/\s+/);
  return words.find((word) => LETTER_PATTERN.test(word)) ?? words.join(' ');
}

export function getInitial(displayName: string): string {
  const name = displayName.replace(LEADING_PUNCTUATION_PATTERN, '') || displayName.trim();
  return FIRST_GRAPHEME_PATTERN.exec(name.toUpperCase())?.[0] ?? '';
}

export function formatNameList(names: readonly string[]): string {
  if (names.length <= 1) return names.join('');
  if (names.length <= MAX_LISTED_NAME_COUNT) {
    return `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
  }
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT - 1);
  return `${listedNames.join(', ')} and ${names.length - listedNames.length} others`;
}

/** Lists first names, starting with "you" if `users` includes `viewerId`. */
export function formatUserNames(users: readonly NamedUser[], viewerId: string): string {
  const otherNames = users
    .filter((user) => user.id !== viewerId)
    .map((user) => getFirstName(user.displayName));
  return formatNameList(otherNames.length < users.length ? ['you', ...otherNames] : otherNames);
}

export function formatSender({ creator, recipients }: Participants, viewerId: string): string {
  if (!creator) return `From ${DELETED_ACCOUNT_NAME}`;
  if (creator.id === viewerId && recipients.length === 0) return 'Just you';
  return `From ${formatUserNames([creator], viewerId)}`;
}

export function formatParticipants(participants: Participants, viewerId: string): string {
  const sender = formatSender(participants, viewerId);
  if (participants.recipients.length === 0) return sender;
  return `${sender} to ${formatUserNames(participants.recipients, viewerId)}`;
}

/** Returns the letter on a capsule's seal, which is blank for a deleted account. */
export function getCreatorInitial({ creator }: Pick<Participants, 'creator'>): string {
  return creator ? getInitial(creator.displayName) : '';
}
