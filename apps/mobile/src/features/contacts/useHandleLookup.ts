import type { User } from '@capsule/contract';

import { useCurrentUser } from '../../api/ApiContext';
import { useHandleQuery, type UnresolvedHandleQuery } from './useHandleQuery';

export type HandleLookup =
  | UnresolvedHandleQuery
  | { status: 'self' }
  | { status: 'notFound'; handle: string }
  | { status: 'found'; user: User };

/** Finds another user by the exact handle in `text`. */
export function useHandleLookup(text: string): HandleLookup {
  const currentUser = useCurrentUser();
  const query = useHandleQuery(text);

  if (query.status !== 'resolved') return query;
  if (query.user === null) return { status: 'notFound', handle: query.handle };
  if (query.user.id === currentUser.id) return { status: 'self' };
  return { status: 'found', user: query.user };
}
