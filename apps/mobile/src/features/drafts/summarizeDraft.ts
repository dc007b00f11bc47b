import { normalizeLine, type CapsuleColor, type User } from '@capsule/contract';

import type { Draft } from './Draft';
import { isMediaAttachment } from './DraftAttachment';

const EXCERPT_LENGTH = 120;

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
  updatedAt: string;
}

export function summarizeDraft({ id, content, attachments, updatedAt }: Draft): DraftSummary {
  return {
    id,
    title: normalizeLine(content.title),
    excerpt: normalizeLine([...content.note].slice(0, EXCERPT_LENGTH).join('')),
    color: content.color,
    unlockAt: content.unlockAt,
    recipients: content.recipients,
    attachmentCount: attachments.length,
    hasFailedUpload: attachments
      .filter(isMediaAttachment)
      .some(({ uploadState }) => uploadState === 'failed'),
    updatedAt,
  };
}
