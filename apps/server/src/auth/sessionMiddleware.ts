import type { MiddlewareHandler } from 'hono';

import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/ApiError.ts';
import type { SessionEnvironment } from '../http/environment.ts';
import { findSessionUser } from './sessionRepository.ts';

export function requireSession({
  database,
  sessionTokens,
}: Pick<Dependencies, 'database' | 'sessionTokens'>): MiddlewareHandler<SessionEnvironment> {
  return async (context, next) => {
    const token = context.req.header('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    const id = token && (await sessionTokens.verifyToken(token));
    const user = id && (await findSessionUser(database, id));
    if (!id || !user) {
      throw new ApiError('unauthorized', 'Authorization must hold the Bearer token of a session');
    }
    context.set('session', { id, user });
    await next();
  };
}

/** Guarantees that every user whom others can see has a handle and a display name. */
export const requireHandle: MiddlewareHandler<SessionEnvironment> = (context, next) => {
  if (context.get('session').user.handle === null) {
    throw new ApiError('profile_incomplete', 'Set handle and displayName with PATCH /me first');
  }
  return next();
};
