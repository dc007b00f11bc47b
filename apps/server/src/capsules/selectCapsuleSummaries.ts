import type { CapsuleColor, CapsuleStatus, User } from '@capsule/contract';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';

import type { Database, MemberRole, Schema, SqlBoolean } from '../database/schema.ts';
import { hasBlockBetween, isVisibleToMember } from './capsuleAccess.ts';

const EXCERPT_LENGTH = 160;

export interface MemberSummary {
  user: User;
  role: MemberRole;
  position: number;
  /** Null also when a block hides it from the viewer. */
  openedAt: number | null;
}

/** A `MemberSummary` as SQLite returns it. Without keys, there is less text to parse. */
type MemberTuple = [
  id: string,
  handle: string,
  displayName: string,
  role: MemberRole,
  position: number,
  openedAt: number | null,
];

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
  /** See `parseMembersJson`. */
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

function selectMembersJson(viewerId: Expression<string>): RawBuilder<string> {
  const isHidden = hasBlockBetween(sql.ref('member.userId'), viewerId);
  return sql`(
    SELECT json_group_array(json_array(
      users.id, users.handle, users.displayName, member.role, member.position,
      CASE WHEN NOT ${isHidden} THEN member.openedAt END
    ))
    FROM capsuleMembers AS member JOIN users ON users.id = member.userId
    WHERE member.capsuleId = capsules.id
  )`;
}

export function parseMembersJson(membersJson: string): MemberSummary[] {
  return (JSON.parse(membersJson) as MemberTuple[]).map(
    ([id, handle, displayName, role, position, openedAt]) => ({
      user: { id, handle, displayName },
      role,
      position,
      openedAt,
    }),
  );
}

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
        selectMembersJson(userId).as('membersJson'),
        attachmentCount.as('attachmentCount'),
        selectOnceOpened(sql`substr(note, 1, ${sql.lit(EXCERPT_LENGTH)})`).as('excerpt'),
        selectOnceOpened(firstThumbnailAttachmentId).as('coverAttachmentId'),
      ])
  );
}
