import { type } from 'arktype';

import { Attachment } from './attachments.ts';
import {
  MAX_ATTACHMENT_COUNT,
  MAX_NOTE_LENGTH,
  MAX_RECIPIENT_COUNT,
  MAX_SEARCH_QUERY_LENGTH,
  MAX_TITLE_LENGTH,
} from './limits.ts';
import { defineLine, defineText, Id, Timestamp } from './primitives.ts';
import { User } from './users.ts';

export const CAPSULE_COLORS = ['coral', 'honey', 'sage', 'sky', 'lilac', 'rose'] as const;
export const CapsuleColor = type.enumerated(...CAPSULE_COLORS);
export type CapsuleColor = typeof CapsuleColor.infer;

export const CapsuleStatus = type("'draft' | 'sealed' | 'unlocked' | 'cancelled'");
export type CapsuleStatus = typeof CapsuleStatus.infer;

export const CapsuleTab = type("'drafts' | 'waiting' | 'opened' | 'saved'");
export type CapsuleTab = typeof CapsuleTab.infer;

export const CapsuleOpen = type({ userId: 'string', openedAt: 'string' });
export type CapsuleOpen = typeof CapsuleOpen.infer;

/** A capsule as one member sees it. */
export const Capsule = type({
  id: 'string',
  title: 'string',
  color: CapsuleColor,
  status: CapsuleStatus,
  /** Null only in a draft. */
  unlockAt: 'string | null',
  sealedAt: 'string | null',
  cancelledAt: 'string | null',
  updatedAt: 'string',
  isPrivate: 'boolean',
  /** Null when the creator deleted their account and left the capsule with its recipients. */
  creator: User.or('null'),
  recipients: User.array(),
  attachmentCount: 'number',
  /** When this member opened it. */
  openedAt: 'string | null',
  saved: 'boolean',
  /** The members who have opened it, this one included, earliest first. */
  opens: CapsuleOpen.array(),
  /** The start of the note. Null until this member has opened the capsule. */
  excerpt: 'string | null',
  /** The first photo or video poster. Null until this member has opened the capsule. */
  cover: type({ attachmentId: 'string', thumbnailUrl: 'string' }).or('null'),
});
export type Capsule = typeof Capsule.infer;

export const CapsuleResponse = type({ capsule: Capsule });

export const CapsulePage = type({ capsules: Capsule.array(), nextCursor: 'string | null' });
export type CapsulePage = typeof CapsulePage.infer;

/** Without `tab`, the list covers every status but draft. */
export const CapsuleListQuery = type({
  'tab?': CapsuleTab,
  'cursor?': 'string <= 100',
  'query?': defineLine(0, MAX_SEARCH_QUERY_LENGTH),
});
export type CapsuleListQuery = typeof CapsuleListQuery.infer;

export const CapsuleContent = type({ note: 'string', attachments: Attachment.array() });
export type CapsuleContent = typeof CapsuleContent.infer;

export const Title = defineLine(1, MAX_TITLE_LENGTH);
export const Note = defineText(0, MAX_NOTE_LENGTH);

const draftFields = {
  note: Note.default(''),
  recipientIds: Id.array().atMostLength(MAX_RECIPIENT_COUNT),
  'color?': CapsuleColor,
  /** Precondition: the draft's current `updatedAt`, or null for a draft that does not exist yet. */
  'baseUpdatedAt?': Timestamp.or('null'),
} as const;

/** Body of `POST /capsules`. */
export const DraftRequest = type({
  ...draftFields,
  id: Id,
  title: defineLine(0, MAX_TITLE_LENGTH).default(''),
  unlockAt: Timestamp.or('null').default(null),
});
export type DraftRequest = typeof DraftRequest.infer;

/** Body of `POST /capsules/:id/seal`. `attachmentIds` sets the order of the attachments. */
export const SealRequest = type({
  ...draftFields,
  title: Title,
  unlockAt: Timestamp,
  attachmentIds: Id.array().atMostLength(MAX_ATTACHMENT_COUNT),
});
export type SealRequest = typeof SealRequest.infer;

export const SavedRequest = type({ saved: 'boolean' });
