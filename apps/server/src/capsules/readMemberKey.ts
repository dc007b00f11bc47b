import type { Context } from 'hono';

import type { SessionEnvironment } from '../http/environment.ts';
import { readIdParameter } from '../http/requestInput.ts';
import type { MemberKey } from './capsuleAccess.ts';

/** Returns the route's `:capsuleId` with the caller's user id. */
export function readMemberKey(context: Context<SessionEnvironment>): MemberKey {
  return {
    capsuleId: readIdParameter(context, 'capsuleId'),
    userId: context.get('session').user.id,
  };
}
