import { countCodePoints, MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '@capsule/contract';

import { formatCount } from '../../formatting/units';
import { getTitleLength, type DraftContent } from '../drafts/DraftContent';

function describeExcess(fieldName: string, excessLength: number): string | null {
  if (excessLength <= 0) return null;
  return `Your ${fieldName} is ${formatCount(excessLength, 'character')} too long. Shorten it to seal this capsule.`;
}

export function findTitleError(title: string): string | null {
  const length = getTitleLength(title);
  if (length === 0) return 'Give your capsule a title.';
  return describeExcess('title', length - MAX_TITLE_LENGTH);
}

export function findNoteError(note: string): string | null {
  return describeExcess('note', countCodePoints(note) - MAX_NOTE_LENGTH);
}

/** Returns the sentence that tells the user why the text cannot be sealed, or null. */
export function findTextError({ title, note }: DraftContent): string | null {
  return findTitleError(title) ?? findNoteError(note);
}
