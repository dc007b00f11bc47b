import type { ReportReason } from '@capsule/contract';

import type { MemberKey } from '../capsules/capsuleAccess.ts';
import type { Database, Schema } from '../database/schema.ts';

export interface ReportSummary {
  id: string;
  createdAt: number;
  reason: ReportReason;
  /** Typed by the reporter, so it may hold line breaks and control characters. */
  details: string;
  capsuleId: string | null;
  /** Null once the reporter has deleted their account. */
  reporterHandle: string | null;
  reportedHandle: string;
  reportedSuspendedAt: number | null;
}

/** Newest first. */
export function listReports(database: Database): Promise<ReportSummary[]> {
  return database
    .selectFrom('reports')
    .innerJoin('users as reported', 'reported.id', 'reports.reportedUserId')
    .leftJoin('users as reporter', 'reporter.id', 'reports.reporterId')
    .select(['reports.id', 'reports.createdAt', 'reason', 'details', 'capsuleId'])
    .select(['reporter.handle as reporterHandle', 'reported.suspendedAt as reportedSuspendedAt'])
    .select((eb) => eb.ref('reported.handle').$notNull().as('reportedHandle'))
    .orderBy('reports.createdAt', 'desc')
    .execute();
}

export async function hasReport(
  database: Database,
  reporterId: string,
  id: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('reports')
    .select('id')
    .where((eb) => eb.and({ reporterId, id }))
    .executeTakeFirst();
  return row !== undefined;
}

export async function insertReport(database: Database, row: Schema['reports']): Promise<void> {
  await database.insertInto('reports').values(row).execute();
}

/** Unlike `findMembership`, this ignores blocks: a user may block first and report afterwards. */
export async function isCapsuleReportable(
  database: Database,
  { capsuleId, userId }: MemberKey,
): Promise<boolean> {
  const row = await database
    .selectFrom('capsuleMembers')
    .innerJoin('capsules', 'capsules.id', 'capsuleMembers.capsuleId')
    .select('capsuleId')
    .where((eb) => eb.and({ capsuleId, userId }))
    .where('status', '!=', 'draft')
    .executeTakeFirst();
  return row !== undefined;
}
