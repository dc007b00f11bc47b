import type { Account } from '@capsule/contract';
import { type } from 'arktype';

import { findSessionUser } from '../auth/sessionRepository.ts';
import { authorizeAction } from '../capsules/capsuleAccess.ts';
import type { Database } from '../database/schema.ts';
import { ApiError } from '../http/ApiError.ts';

/** The payload of an export link. A null `capsuleId` covers every unlocked capsule. */
export const ExportGrant = type({
  sessionId: 'string',
  capsuleId: 'string | null',
  timeZone: 'string',
});
export type ExportGrant = typeof ExportGrant.infer;

/** Applies the current access rules, since access can end before the link or the download does. */
export async function authorizeExport(
  database: Database,
  { sessionId, capsuleId }: ExportGrant,
): Promise<Account> {
  const user = await findSessionUser(database, sessionId);
  if (!user) throw new ApiError('forbidden', 'The session that requested the export has ended');
  if (capsuleId) await authorizeAction(database, { capsuleId, userId: user.id }, 'export');
  return user;
}
