import type { UploadState } from '@capsule/contract';
import { sql } from 'kysely';

import { normalizeSearchText } from '../database/normalizeSearchText.ts';
import type { Database } from '../database/schema.ts';
import { getCancelledSortKey } from './sortKey.ts';

export async function findSealDigest(
  database: Database,
  capsuleId: string,
): Promise<string | null> {
  const row = await database
    .selectFrom('capsules')
    .select('sealDigest')
    .where('id', '=', capsuleId)
    .executeTakeFirst();
  return row?.sealDigest ?? null;
}

/** Returns the time of the creator's nth most recent shared seal after `sinceMs`, if any. */
export async function findNthSharedSealTime(
  database: Database,
  creatorId: string,
  sinceMs: number,
  sealCount: number,
): Promise<number | null> {
  const row = await database
    .selectFrom('capsules')
    .select('sealedAt')
    .where('creatorId', '=', creatorId)
    .where('sealedAt', '>', sinceMs)
    .where('isPrivate', '=', 0)
    .orderBy('sealedAt', 'desc')
    .limit(1)
    .offset(sealCount - 1)
    .executeTakeFirst();
  return row?.sealedAt ?? null;
}

export function listUploadStates(
  database: Database,
  capsuleId: string,
): Promise<{ id: string; uploadState: UploadState }[]> {
  return database
    .selectFrom('attachments')
    .select(['id', 'uploadState'])
    .where('capsuleId', '=', capsuleId)
    .execute();
}

async function updateSortKey(
  database: Database,
  capsuleId: string,
  sortKey: number,
): Promise<void> {
  await database
    .updateTable('capsuleMembers')
    .set({ sortKey })
    .where('capsuleId', '=', capsuleId)
    .execute();
}

export async function markSealed(
  transaction: Database,
  capsuleId: string,
  seal: { sealedAt: number; sealDigest: string; note: string; attachmentIds: string[] },
): Promise<void> {
  const { sealedAt, sealDigest, note, attachmentIds } = seal;
  const { unlockAt } = await transaction
    .updateTable('capsules')
    .set({ status: 'sealed', sealedAt, sealDigest, noteSearchText: normalizeSearchText(note) })
    .where('id', '=', capsuleId)
    .where('status', '=', 'draft')
    .returning('unlockAt')
    .$castTo<{ unlockAt: number }>()
    .executeTakeFirstOrThrow();
  await updateSortKey(transaction, capsuleId, unlockAt);
  for (const [position, id] of attachmentIds.entries()) {
    await transaction.updateTable('attachments').set({ position }).where('id', '=', id).execute();
  }
}

/** Erases the content too. Returns false, having changed nothing, from `unlockAt` on. */
export async function markCancelled(
  transaction: Database,
  capsuleId: string,
  nowMs: number,
): Promise<boolean> {
  const row = await transaction
    .updateTable('capsules')
    .set({ status: 'cancelled', cancelledAt: nowMs, updatedAt: nowMs })
    .set({ note: '', noteSearchText: '', sealDigest: null })
    .where('id', '=', capsuleId)
    .where('status', '=', 'sealed')
    .where('unlockAt', '>', nowMs)
    .returning('unlockAt')
    .$castTo<{ unlockAt: number }>()
    .executeTakeFirst();
  if (!row) return false;
  await updateSortKey(transaction, capsuleId, getCancelledSortKey(row.unlockAt));
  await transaction.deleteFrom('attachments').where('capsuleId', '=', capsuleId).execute();
  return true;
}

export async function listDueCapsuleIds(
  database: Database,
  nowMs: number,
  maxCount: number,
): Promise<string[]> {
  const rows = await database
    .selectFrom('capsules')
    .select('id')
    .where('status', '=', 'sealed')
    .where('unlockAt', '<=', nowMs)
    .orderBy('unlockAt')
    .limit(maxCount)
    .execute();
  return rows.map(({ id }) => id);
}

/** Returns the ids of the capsules that were still sealed and due. */
export async function markUnlocked(
  transaction: Database,
  capsuleIds: string[],
  nowMs: number,
): Promise<string[]> {
  const rows = await transaction
    .updateTable('capsules')
    .set({ status: 'unlocked', updatedAt: nowMs })
    .where('id', 'in', capsuleIds)
    // The unary plus keeps SQLite on the primary key, off the index of all due capsules.
    .where(sql`+status`, '=', 'sealed')
    .where('unlockAt', '<=', nowMs)
    .returning('id')
    .execute();
  return rows.map(({ id }) => id);
}
