import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import { VERIFICATION_CODE_LENGTH, VERIFICATION_CODE_TTL_MINUTES } from '@capsule/contract';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../Clock.ts';
import type { CodePurpose, Database } from '../database/schema.ts';
import type { Dependencies } from '../dependencies.ts';
import { EmailRejectedError } from '../email/Mailer.ts';
import { ApiError } from '../http/ApiError.ts';
import { deleteCode, findCode, replaceCode } from './codeRepository.ts';
import {
  assertBelowRateLimit,
  deleteRateLimitEvent,
  recordRateLimitEvent,
} from './rateLimitRepository.ts';
import { renderCodeEmail } from './renderCodeEmail.ts';

const MAX_ATTEMPT_COUNT = 5;
const CODES_PER_EMAIL = { name: 'codesPerEmail', maxEventCount: 5, windowMs: HOUR_MS };
const CODES_PER_ADDRESS = { name: 'codesPerClientAddress', maxEventCount: 60, windowMs: HOUR_MS };
const WRONG_ATTEMPTS = { name: 'wrongAttemptsPerEmail', maxEventCount: 20, windowMs: DAY_MS };

export type CodeDependencies = Pick<
  Dependencies,
  'database' | 'clock' | 'settings' | 'mailer' | 'logger'
>;

/** A code is valid only for the email, purpose and user that it was issued for. */
export interface CodeScope {
  email: string;
  purpose: CodePurpose;
  userId?: string;
}

/** Keyed, because a million plain hashes could be tried from a copy of the database. */
function hashCode(tokenSecret: string, scope: CodeScope, code: string): string {
  const message = JSON.stringify([scope.purpose, scope.email, scope.userId, code]);
  return createHmac('sha256', tokenSecret).update(message).digest('hex');
}

export async function sendCode(
  { database, clock, settings, mailer, logger }: CodeDependencies,
  scope: CodeScope,
  clientAddress: string,
): Promise<void> {
  const { email, purpose } = scope;
  const nowMs = clock.getTimeMs();
  const emailEventId = await database.transaction().execute(async (transaction) => {
    await assertBelowRateLimit(transaction, WRONG_ATTEMPTS, email, nowMs);
    await assertBelowRateLimit(transaction, CODES_PER_EMAIL, email, nowMs);
    await assertBelowRateLimit(transaction, CODES_PER_ADDRESS, clientAddress, nowMs);
    await recordRateLimitEvent(transaction, CODES_PER_ADDRESS, clientAddress, nowMs);
    return recordRateLimitEvent(transaction, CODES_PER_EMAIL, email, nowMs);
  });

  const code = String(randomInt(10 ** VERIFICATION_CODE_LENGTH)).padStart(
    VERIFICATION_CODE_LENGTH,
    '0',
  );
  try {
    await mailer.sendEmail(email, renderCodeEmail(purpose, code));
  } catch (error) {
    if (error instanceof EmailRejectedError) throw new ApiError('email_rejected', error.message);
    logger.error({ err: error, purpose }, 'Sending a verification code failed');
    // Retrying during an SMTP outage must not use up the user's codes for the hour.
    await deleteRateLimitEvent(database, emailEventId);
    throw new ApiError('email_unavailable', 'The SMTP server did not accept the message');
  }

  // Stored after sending, so that a failed request leaves the previous code valid.
  await replaceCode(database, {
    email,
    purpose,
    codeHash: hashCode(settings.tokenSecret, scope, code),
    expiresAt: nowMs + VERIFICATION_CODE_TTL_MINUTES * MINUTE_MS,
    wrongAttemptCount: 0,
  });
}

/** Runs `action` in the transaction that consumes the code. If it throws, the code stays valid. */
export async function redeemCode<Result>(
  { database, clock, settings }: Pick<Dependencies, 'database' | 'clock' | 'settings'>,
  scope: CodeScope,
  code: string,
  action: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const nowMs = clock.getTimeMs();
  const outcome = await database.transaction().execute(async (transaction) => {
    await assertBelowRateLimit(transaction, WRONG_ATTEMPTS, scope.email, nowMs);
    const row = await findCode(transaction, scope);
    if (!row || row.expiresAt <= nowMs) {
      throw new ApiError('code_expired', 'No unexpired code exists for this email');
    }
    if (row.wrongAttemptCount >= MAX_ATTEMPT_COUNT) {
      const message = `code was wrong ${MAX_ATTEMPT_COUNT} times; request a new one`;
      throw new ApiError('too_many_attempts', message);
    }

    const submittedHash = hashCode(settings.tokenSecret, scope, code);
    if (!timingSafeEqual(Buffer.from(submittedHash), Buffer.from(row.codeHash))) {
      await replaceCode(transaction, { ...row, wrongAttemptCount: row.wrongAttemptCount + 1 });
      await recordRateLimitEvent(transaction, WRONG_ATTEMPTS, scope.email, nowMs);
      // Returned, not thrown: the attempt must be committed.
      return null;
    }
    await deleteCode(transaction, scope);
    return { result: await action(transaction) };
  });
  if (!outcome) throw new ApiError('code_incorrect', 'code does not match');
  return outcome.result;
}
