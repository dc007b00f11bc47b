import type { CapsuleColor, CapsuleStatus, User } from '@capsule/contract';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';

import type { Database, MemberRole, Schema, SqlBoolean } from '../database/schema.ts';
import { hasBlockBetween, isVisibleToMember } from './capsuleAccess.ts';

const EXCERPT_LENGTH = 160;

export interface MemberSummary extends User {
  role: MemberRole;
  position: number;
  /** Null also when a block hides it from the viewer. */
  openedAt: number | null;
}

export interface CapsuleSummaryRow {
  id: string;
  title: string;
  color: CapsuleColor;
  status: CapsuleStatus;
  isPrivate: SqlBoolean;
  unlockAt: number | null;
  sealedAt: number | null;
  cancelledAt: number | null;
  updatedAt: number;
  openedAt: number | null;
  saved: SqlBoolean;
  sortKey: number;
  /** JSON array of `MemberSummary`. */
  membersJson: string;
  attachmentCount: number;
  excerpt: string | null;
  coverAttachmentId: string | null;
}

export type CapsuleSummaryQuery = SelectQueryBuilder<
  Schema,
  'capsuleMembers' | 'capsules',
  CapsuleSummaryRow
>;

const membersJson = sql<string>`(
  SELECT json_group_array(json_object(
    'id', users.id, 'handle', users.handle, 'displayName', users.displayName,
    'role', member.role, 'position', member.position,
    'openedAt', CASE WHEN member.openedAt IS NOT NULL
      AND NOT ${hasBlockBetween(sql.ref('member.userId'), sql.ref('capsuleMembers.userId'))}
      THEN member.openedAt END
  ))
  FROM capsuleMembers AS member JOIN users ON users.id = member.userId
  WHERE member.capsuleId = capsules.id
)`;

const attachmentCount = sql<number>`(
  SELECT count(*) FROM attachments WHERE attachments.capsuleId = capsules.id
)`;

const firstThumbnailAttachmentId = sql<string>`(
  SELECT attachments.id FROM attachments
  WHERE attachments.capsuleId = capsules.id AND attachments.thumbnailKey IS NOT NULL
  ORDER BY attachments.position LIMIT 1
)`;

/** A value that is derived from the content stays null until the viewer has opened the capsule. */
function selectOnceOpened(value: Expression<string>): RawBuilder<string | null> {
  return sql`CASE WHEN capsules.status = 'unlocked' AND capsuleMembers.openedAt IS NOT NULL
    THEN ${value} END`;
}

/** Selects the capsules that are visible to one user, each with its members, in one query. */
export function selectCapsuleSummaries(
  database: Database,
  userId: Expression<string>,
): CapsuleSummaryQuery {
  return (
    database
      .selectFrom('capsuleMembers')
      // CROSS JOIN fixes the join order in SQLite: the user's rows first, never a scan by status.
      .crossJoin('capsules')
      .whereRef('capsules.id', '=', 'capsuleMembers.capsuleId')
      .where('capsuleMembers.userId', '=', userId)
      .where(isVisibleToMember)
      .select(['id', 'title', 'color', 'status', 'isPrivate', 'openedAt', 'saved', 'sortKey'])
      .select(['unlockAt', 'sealedAt', 'cancelledAt', 'updatedAt'])
      .select([
        membersJson.as('membersJson'),
        attachmentCount.as('attachmentCount'),
        selectOnceOpened(sql`substr(note, 1, ${sql.lit(EXCERPT_LENGTH)})`).as('excerpt'),
        selectOnceOpened(firstThumbnailAttachmentId).as('coverAttachmentId'),
      ])
  );
}
