import type { Context } from 'hono';

import type { Dependencies } from '../dependencies.ts';
import type { SessionEnvironment } from './environment.ts';

/** The caller, with what is needed to issue signed links to them. */
export interface Viewer {
  userId: string;
  sessionId: string;
  baseUrl: string;
}

export function getViewer(
  { getBaseUrl }: Pick<Dependencies, 'getBaseUrl'>,
  context: Context<SessionEnvironment>,
): Viewer {
  const session = context.get('session');
  return { userId: session.user.id, sessionId: session.id, baseUrl: getBaseUrl(context) };
}
