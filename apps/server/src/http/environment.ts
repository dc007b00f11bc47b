import type { Account } from '@capsule/contract';

export interface Session {
  id: string;
  user: Account;
}

/** Hono environment of the routes behind `requireSession`. */
export interface SessionEnvironment {
  Variables: { session: Session };
}
