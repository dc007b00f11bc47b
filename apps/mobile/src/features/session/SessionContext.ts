import type { Account } from '@capsule/contract';
import { createContext, use } from 'react';

import { createRequiredContext } from '../../services/createRequiredContext';
import type { SessionStore } from './SessionStore';

export const [SessionStoreContext, useSessionStore] =
  createRequiredContext<SessionStore>('SessionStoreContext');

/** Null while signed out. */
export const AccountContext = createContext<Account | null>(null);

/** For screens behind the sign-in guard. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (account === null) throw new Error('useAccount requires a signed-in session');
  return account;
}
