import {
  CapsuleColor,
  countCodePoints,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  normalizeLine,
  User,
} from '@capsule/contract';
import { type } from 'arktype';

/** The fields that `POST /capsules` stores. Text is kept as typed, even past its limit. */
export const DraftContent = type({
  title: 'string',
  note: 'string',
  color: CapsuleColor,
  unlockAt: 'string | null',
  recipients: User.array(),
});
export type DraftContent = typeof DraftContent.infer;

export type ContentField = keyof DraftContent;

const CONTENT_FIELDS: ContentField[] = ['title', 'note', 'color', 'unlockAt', 'recipients'];

export function getTitleLength(title: string): number {
  return countCodePoints(normalizeLine(title));
}

export function isTitleTooLong(title: string): boolean {
  return getTitleLength(title) > MAX_TITLE_LENGTH;
}

export function isNoteTooLong(note: string): boolean {
  return countCodePoints(note) > MAX_NOTE_LENGTH;
}

export function listRecipientIds(content: DraftContent): string[] {
  return content.recipients.map(({ id }) => id);
}

/** Ignores the differences that the server's normalization introduces. */
function getComparableValue(content: DraftContent, field: ContentField): string | null {
  if (field === 'title') return normalizeLine(content.title);
  if (field === 'recipients') return listRecipientIds(content).sort().join();
  return content[field];
}

export function isSameField(
  first: DraftContent,
  second: DraftContent,
  field: ContentField,
): boolean {
  return getComparableValue(first, field) === getComparableValue(second, field);
}

export function isSameContent(first: DraftContent, second: DraftContent): boolean {
  return CONTENT_FIELDS.every((field) => isSameField(first, second, field));
}
