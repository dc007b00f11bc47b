import type { Hono } from 'hono';

import type { SessionEnvironment } from './http/environment.ts';
import type { Job } from './jobs/Job.ts';

/** What one area of the server contributes to the application. */
export interface Feature {
  /** Routes that need no session, or that check their own credentials. */
  publicRoutes?: Hono<SessionEnvironment>;
  /** Routes that need a session, and that work before the user has chosen a handle. */
  signUpRoutes?: Hono<SessionEnvironment>;
  /** Routes that need the session of a user who has a handle. */
  routes?: Hono<SessionEnvironment>;
  jobs?: Job[];
  /** Called at shutdown. Ends open streams and waits for background work. */
  close?: () => Promise<void> | void;
}
