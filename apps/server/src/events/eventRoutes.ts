import { Hono } from 'hono';

import { authorizeAction } from '../capsules/capsuleAccess.ts';
import { readMemberKey } from '../capsules/readMemberKey.ts';
import type { Dependencies } from '../dependencies.ts';
import type { SessionEnvironment } from '../http/environment.ts';
import type { CapsuleEventBroker } from './CapsuleEventBroker.ts';
import { CountdownService } from './CountdownService.ts';

const STREAM_HEADERS = {
  'Content-Type': 'text/event-stream',
  // Makes nginx forward each event at once.
  'X-Accel-Buffering': 'no',
};

export function createEventRoutes(
  dependencies: Pick<Dependencies, 'database' | 'clock'>,
  broker: CapsuleEventBroker,
): Hono<SessionEnvironment> {
  const countdowns = new CountdownService(dependencies, broker);
  const routes = new Hono<SessionEnvironment>();

  routes.get('/capsules/:capsuleId/events', async (context) => {
    const key = readMemberKey(context);
    await authorizeAction(dependencies.database, key, 'watchEvents');
    // Hono answers HEAD with this handler and drops the body without cancelling it.
    if (context.req.method === 'HEAD') return context.body(null, 200, STREAM_HEADERS);

    const sessionId = context.get('session').id;
    const countdown = countdowns.findRunningCountdown(key.capsuleId);
    const body = broker.subscribe({ ...key, sessionId }, context.req.raw, countdown);
    return context.body(body, 200, STREAM_HEADERS);
  });

  routes.post('/capsules/:capsuleId/open-together', async (context) =>
    context.json({ endsAt: await countdowns.startCountdown(readMemberKey(context)) }),
  );

  return routes;
}
