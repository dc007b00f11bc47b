import { Handle, MIN_HANDLE_LENGTH, normalizeHandle, UserLookupResponse } from '@capsule/contract';
import { useQuery } from '@tanstack/react-query';
import { type } from 'arktype';
import { useDebounce } from 'use-debounce';

import { useApi } from '../../api/ApiContext';
import { useIsOnline } from '../../api/useIsOnline';

const DEBOUNCE_DELAY_MS = 350;

export type UnresolvedHandleQuery =
  /** `idle`: the text is shorter than any handle. */
  | { status: 'idle' | 'invalid' | 'searching' | 'offline' }
  | { status: 'failed'; error: Error; retry: () => void };

export type HandleQuery =
  UnresolvedHandleQuery | ({ status: 'resolved'; handle: string } & UserLookupResponse);

/** Looks up the handle in `text` once typing pauses. A result always belongs to the current text. */
export function useHandleQuery(text: string): HandleQuery {
  const api = useApi();
  const isOnline = useIsOnline();
  const handle = normalizeHandle(text);
  const isValid = !(Handle(text) instanceof type.errors);
  const [debouncedHandle] = useDebounce(handle, DEBOUNCE_DELAY_MS);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['handleLookup', handle],
    queryFn: ({ signal }) =>
      api.requestJson('GET', '/users', UserLookupResponse, { query: { handle }, signal }),
    enabled: isValid && handle === debouncedHandle,
    gcTime: 0,
  });

  if (handle.length < MIN_HANDLE_LENGTH) return { status: 'idle' };
  if (!isValid) return { status: 'invalid' };
  if (data) return { status: 'resolved', handle, ...data };
  if (!isOnline) return { status: 'offline' };
  if (error && !isFetching) return { status: 'failed', error, retry: () => void refetch() };
  return { status: 'searching' };
}
