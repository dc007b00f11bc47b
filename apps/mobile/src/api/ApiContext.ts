import type { User } from '@capsule/contract';

import { createRequiredContext } from '../services/createRequiredContext';
import type { ApiClient } from './ApiClient';
import type { ServerClock } from './ServerClock';

export const [ServerClockContext, useServerClock] =
  createRequiredContext<ServerClock>('ServerClockContext');

/** The client of the current session. Before sign-in it has no token. */
export const [ApiContext, useApi] = createRequiredContext<ApiClient>('ApiContext');

/** Provided to the screens that follow sign-in and sign-up. */
export const [CurrentUserContext, useCurrentUser] =
  createRequiredContext<User>('CurrentUserContext');
