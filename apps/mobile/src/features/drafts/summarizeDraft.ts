import { normalizeLine, type CapsuleColor, type User } from '@capsule/contract';
import { replaceEqualDeep } from '@tanstack/react-query';

import type { Draft } from './Draft';
import { isMediaAttachment } from './DraftAttachment';
import { selectListedDrafts, type DraftsState } from './DraftsState';

/** The first 120 code points. */
const EXCERPT_PATTERN = /^[\s\S]{0,120}/u;

export interface DraftSummary {
  id: string;
  /** Empty when the draft has no title yet. */
  title: string;
  excerpt: string;
  color: CapsuleColor;
  unlockAt: string | null;
  recipients: User[];
  attachmentCount: number;
  hasFailedUpload: boolean;
}

function summarizeDraft({ id, content, attachments }: Draft): DraftSummary {
  return {
    id,
    title: normalizeLine(content.title),
    excerpt: normalizeLine(EXCERPT_PATTERN.exec(content.note)?.[0] ?? ''),
    color: content.color,
    unlockAt: content.unlockAt,
    recipients: content.recipients,
    attachmentCount: attachments.length,
    hasFailedUpload: attachments
      .filter(isMediaAttachment)
      .some(({ uploadState }) => uploadState === 'failed'),
  };
}

/**
 * The selector returns the same array until a summary changes, so typing in a long note does not
 * re-render the Library, which stays mounted behind the editor.
 */
export function createSummarySelector(): (state: DraftsState) => DraftSummary[] {
  let summaries: DraftSummary[] = [];
  return (state) => {
    summaries = replaceEqualDeep(summaries, selectListedDrafts(state).map(summarizeDraft));
    return summaries;
  };
}
