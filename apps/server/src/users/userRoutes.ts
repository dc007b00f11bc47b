import { UserLookupQuery } from '@capsule/contract';
import { Hono } from 'hono';

import type { Dependencies } from '../dependencies.ts';
import type { SessionEnvironment } from '../http/environment.ts';
import { readQuery } from '../http/requestInput.ts';
import { lookUpHandle } from './userService.ts';

export function createUserRoutes({ database }: Dependencies): Hono<SessionEnvironment> {
  return new Hono<SessionEnvironment>().get('/users', async (context) => {
    const { handle } = readQuery(context, UserLookupQuery);
    return context.json(await lookUpHandle(database, handle));
  });
}
