import type { ReportRequest } from '@capsule/contract';

import {
  assertBelowRateLimit,
  recordRateLimitEvent,
  type RateLimit,
} from '../auth/rateLimitRepository.ts';
import { createCapsuleNotFoundError } from '../capsules/capsuleAccess.ts';
import { DAY_MS } from '../Clock.ts';
import type { Dependencies } from '../dependencies.ts';
import { assertIsOtherUser } from '../users/userService.ts';
import { hasReport, insertReport, isCapsuleReportable } from './reportRepository.ts';

export const REPORT_RATE_LIMIT: RateLimit = {
  name: 'reportsPerUser',
  maxEventCount: 20,
  windowMs: DAY_MS,
};

/** Repeating a stored report's `id` succeeds and changes nothing, also after leaving the capsule. */
export function createReport(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  reporterId: string,
  { id, userId: reportedUserId, capsuleId, reason, details = '' }: ReportRequest,
): Promise<void> {
  const createdAt = clock.getTimeMs();
  return database.transaction().execute(async (transaction) => {
    if (await hasReport(transaction, reporterId, id)) return;
    await assertIsOtherUser(transaction, reporterId, reportedUserId);
    if (capsuleId && !(await isCapsuleReportable(transaction, { capsuleId, userId: reporterId }))) {
      throw createCapsuleNotFoundError(capsuleId);
    }
    await assertBelowRateLimit(transaction, REPORT_RATE_LIMIT, reporterId, createdAt);

    await recordRateLimitEvent(transaction, REPORT_RATE_LIMIT, reporterId, createdAt);
    await insertReport(transaction, {
      id,
      reporterId,
      reportedUserId,
      capsuleId: capsuleId ?? null,
      reason,
      createdAt,
      details,
    });
  });
}
