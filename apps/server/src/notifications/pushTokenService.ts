import type { PushTokenRequest } from '@capsule/contract';

import { findSessionUser } from '../auth/sessionRepository.ts';
import type { Database } from '../database/schema.ts';
import { ApiError } from '../http/ApiError.ts';
import { replacePushToken } from './pushTokenRepository.ts';

export function registerPushToken(
  database: Database,
  sessionId: string,
  request: PushTokenRequest,
): Promise<void> {
  const { token, platform } = request;
  const apnsEnvironment = platform === 'ios' ? (request.apnsEnvironment ?? null) : null;
  return database.transaction().execute(async (transaction) => {
    // A sign-out can commit while the request body is still being read.
    if (!(await findSessionUser(transaction, sessionId))) {
      throw new ApiError('unauthorized', 'The session ended during the request');
    }
    await replacePushToken(transaction, { sessionId, token, platform, apnsEnvironment });
  });
}
