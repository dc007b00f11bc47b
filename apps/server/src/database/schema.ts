import type { CapsuleColor, CapsuleStatus } from '@capsule/contract';
import type { Generated, Kysely } from 'kysely';

import type { AttachmentTables } from '../attachments/attachmentTables.ts';
import type { ReportTables } from '../moderation/reportTables.ts';
import type { NotificationTables } from '../notifications/notificationTables.ts';
import type { ReplyTables } from '../replies/replyTables.ts';

/** Timestamp columns hold milliseconds since the Unix epoch. */
export type SqlBoolean = 0 | 1;

export type CodePurpose = 'sign_in' | 'email_change' | 'account_deletion';
export type MemberRole = 'creator' | 'recipient';

interface CoreTables {
  users: {
    id: string;
    email: string;
    handle: string | null;
    displayName: string | null;
    /** The display name and handle after `normalizeSearchText`. */
    searchText: Generated<string>;
    createdAt: number;
    suspendedAt: number | null;
  };
  /** Handles of deleted accounts. */
  retiredHandles: { handle: string };
  sessions: { id: string; userId: string; createdAt: number };
  verificationCodes: {
    email: string;
    purpose: CodePurpose;
    codeHash: string;
    expiresAt: number;
    wrongAttemptCount: number;
  };
  rateLimitEvents: { id: Generated<number>; key: string; expiresAt: number };
  contacts: { ownerId: string; contactUserId: string; addedAt: number };
  blocks: { blockerId: string; blockedId: string; createdAt: number };
  capsules: {
    id: string;
    creatorId: string | null;
    status: CapsuleStatus;
    title: string;
    color: CapsuleColor;
    isPrivate: SqlBoolean;
    unlockAt: number | null;
    sealedAt: number | null;
    cancelledAt: number | null;
    createdAt: number;
    updatedAt: number;
    /** SHA-256 of the seal request, by which a repeated request is recognized. */
    sealDigest: string | null;
    titleSearchText: Generated<string>;
    note: string;
    noteSearchText: Generated<string>;
  };
  capsuleMembers: {
    capsuleId: string;
    userId: string;
    role: MemberRole;
    /** Index in the recipient list; 0 for the creator. */
    position: number;
    /** See `capsules/sortKey.ts`. */
    sortKey: Generated<number>;
    notifiedSent: Generated<SqlBoolean>;
    notifiedReady: Generated<SqlBoolean>;
    openedAt: number | null;
    saved: Generated<SqlBoolean>;
  };
}

export type Schema = CoreTables &
  AttachmentTables &
  NotificationTables &
  ReplyTables &
  ReportTables;

/** The database, or a transaction on it. */
export type Database = Kysely<Schema>;

export function toSqlBoolean(value: boolean): SqlBoolean {
  return value ? 1 : 0;
}
