import type { CapsuleStatus, ErrorCode } from '@capsule/contract';
import { sql, type Expression, type SqlBool } from 'kysely';

import { precompileQuery, type BindParameter } from '../database/precompileQuery.ts';
import type { Database, MemberRole, SqlBoolean } from '../database/schema.ts';
import { ApiError } from '../http/ApiError.ts';

interface AccessRule {
  roles: MemberRole[];
  statuses: CapsuleStatus[];
  /** Returned to a permitted role in any other status. Defaults to `wrong_status`. */
  statusErrorCode?: ErrorCode;
}

const ANY_ROLE: MemberRole[] = ['creator', 'recipient'];
const AFTER_SEAL: CapsuleStatus[] = ['sealed', 'unlocked', 'cancelled'];

/** Who may do what with a capsule that is visible to them (see `isVisibleToMember`). */
const ACCESS_RULES = {
  view: { roles: ANY_ROLE, statuses: ['draft', ...AFTER_SEAL] },
  readContent: { roles: ANY_ROLE, statuses: ['draft', 'unlocked'], statusErrorCode: 'forbidden' },
  editDraft: { roles: ['creator'], statuses: ['draft'] },
  /** After the seal, the service accepts only a repeat of the same request. */
  seal: { roles: ['creator'], statuses: ['draft', ...AFTER_SEAL] },
  cancel: { roles: ['creator'], statuses: ['sealed', 'cancelled'] },
  open: { roles: ANY_ROLE, statuses: ['unlocked'] },
  save: { roles: ANY_ROLE, statuses: ['unlocked'] },
  reply: { roles: ANY_ROLE, statuses: ['unlocked'], statusErrorCode: 'forbidden' },
  export: { roles: ANY_ROLE, statuses: ['unlocked'], statusErrorCode: 'forbidden' },
  watchEvents: { roles: ANY_ROLE, statuses: ['sealed', 'unlocked'] },
  leave: { roles: ['recipient'], statuses: AFTER_SEAL },
} satisfies Record<string, AccessRule>;

export type CapsuleAction = keyof typeof ACCESS_RULES;

/**
 * SQL condition on a query that joins `capsuleMembers` and `capsules`. A draft is visible only to
 * its creator, and no capsule is visible to a member who has blocked its creator.
 */
export const isVisibleToMember = sql<SqlBool>`(
  capsuleMembers.role = 'creator' OR (
    capsules.status <> 'draft' AND NOT EXISTS (
      SELECT 1 FROM blocks
      WHERE blocks.blockerId = capsuleMembers.userId AND blocks.blockedId = capsules.creatorId
    )
  )
)`;

/**
 * SQL condition. A block in either direction hides presence, opens and replies. When `viewerId` is
 * a parameter, SQLite reads the viewer's blocks once for the whole query.
 */
export function hasBlockBetween(
  userId: Expression<string>,
  viewerId: Expression<string>,
): Expression<SqlBool> {
  return sql`(${userId} IN (
    SELECT blockedId FROM blocks WHERE blockerId = ${viewerId}
    UNION ALL SELECT blockerId FROM blocks WHERE blockedId = ${viewerId}
  ))`;
}

export interface Membership {
  capsuleId: string;
  userId: string;
  role: MemberRole;
  status: CapsuleStatus;
  isPrivate: SqlBoolean;
  unlockAt: number | null;
  openedAt: number | null;
}

export interface MemberKey {
  capsuleId: string;
  userId: string;
}

const selectMembership = precompileQuery((database, bind: BindParameter<MemberKey>) =>
  database
    .selectFrom('capsuleMembers')
    .innerJoin('capsules', 'capsules.id', 'capsuleMembers.capsuleId')
    .select(['capsuleId', 'userId', 'role', 'status', 'isPrivate', 'unlockAt', 'openedAt'])
    .where('capsuleId', '=', bind('capsuleId'))
    .where('userId', '=', bind('userId'))
    .where(isVisibleToMember),
);

/** Returns undefined when the capsule does not exist or is not visible to the user. */
export async function findMembership(
  database: Database,
  key: MemberKey,
): Promise<Membership | undefined> {
  const [membership] = await selectMembership(database, key);
  return membership;
}

export function isActionAllowed({ role, status }: Membership, action: CapsuleAction): boolean {
  const rule: AccessRule = ACCESS_RULES[action];
  return rule.roles.includes(role) && rule.statuses.includes(status);
}

export function assertActionAllowed(membership: Membership, action: CapsuleAction): void {
  if (isActionAllowed(membership, action)) return;
  const rule: AccessRule = ACCESS_RULES[action];
  if (!rule.roles.includes(membership.role)) {
    throw new ApiError('forbidden', `${action} is not allowed for role ${membership.role}`);
  }
  const message = `${action} is not allowed while status is ${membership.status}`;
  throw new ApiError(rule.statusErrorCode ?? 'wrong_status', message);
}

export function createCapsuleNotFoundError(capsuleId: string): ApiError {
  return new ApiError('not_found', `Capsule ${capsuleId} does not exist or is not yours to see`);
}

/** Pass the transaction that performs the action, so that the status cannot change in between. */
export async function authorizeAction(
  database: Database,
  key: MemberKey,
  action: CapsuleAction,
): Promise<Membership> {
  const membership = await findMembership(database, key);
  if (!membership) throw createCapsuleNotFoundError(key.capsuleId);
  assertActionAllowed(membership, action);
  return membership;
}
