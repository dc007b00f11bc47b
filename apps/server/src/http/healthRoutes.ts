import { Hono } from 'hono';
import { sql } from 'kysely';

import type { Dependencies } from '../dependencies.ts';
import type { SessionEnvironment } from './environment.ts';

export function createHealthRoutes({ database }: Dependencies): Hono<SessionEnvironment> {
  return new Hono<SessionEnvironment>().get('/health', async (context) => {
    await sql`SELECT 1 FROM sessions LIMIT 1`.execute(database);
    return context.json({ status: 'ok' });
  });
}
