import { focusManager, noop, type QueryClient } from '@tanstack/react-query';
import { type } from 'arktype';

import type { Unsubscribe } from '../../services/results';
import type { Services } from '../../services/Services';
import { PersistedValue } from '../../storage/PersistedValue';
import { STAR_MUTATION_KEY, StarVariables } from '../capsule/starMutation';
import {
  disableGarbageCollection,
  isPersistedQuery,
  PersistedQuery,
  restoreQueries,
  selectQueriesToPersist,
} from './persistedQueries';

export const QUERY_CACHE_STORAGE_KEY = 'queryCache';
export const WRITE_INTERVAL_MS = 1000;
const FORMAT_VERSION = 1;

const PersistedCache = type({
  version: type.unit(FORMAT_VERSION),
  userId: 'string',
  queries: PersistedQuery.array(),
  starChanges: StarVariables.array(),
});

/**
 * Mirrors one user's queries and unsent star mutations to storage. Nothing expires by age, because
 * a user may be offline or away for years. TanStack's own persister is not used: it neither
 * validates nor bounds the data, and drops a query whose last refetch failed.
 */
export class QueryPersister {
  private readonly persistedCache: PersistedValue<typeof PersistedCache.infer>;
  private subscriptions: Unsubscribe[] = [];
  private writeTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly services: Pick<Services, 'storage' | 'errorReporter'>,
    private readonly userId: string,
  ) {
    this.persistedCache = new PersistedValue(
      services.storage,
      QUERY_CACHE_STORAGE_KEY,
      PersistedCache,
    );
  }

  /** Restores the cache synchronously, so that cached rows render before any request. */
  start(): void {
    disableGarbageCollection(this.queryClient);
    this.restoreCache();
    this.subscriptions = [
      this.queryClient.getQueryCache().subscribe((event) => {
        const hasDataChanged =
          event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
        if (hasDataChanged && isPersistedQuery(event.query)) this.scheduleWrite();
      }),
      this.queryClient.getMutationCache().subscribe((event) => {
        if (event.type === 'updated' && event.mutation.options.mutationKey) this.scheduleWrite();
      }),
      // The system may terminate a backgrounded app before the timer fires.
      focusManager.subscribe((isFocused) => {
        if (!isFocused) this.flushWrite();
      }),
    ];
  }

  /** Discards a scheduled write. */
  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(this.writeTimer);
  }

  private restoreCache(): void {
    const cache = this.persistedCache.read();
    if (cache?.userId !== this.userId) return;
    restoreQueries(this.queryClient, cache.queries);
    const mutationCache = this.queryClient.getMutationCache();
    for (const starChange of cache.starChanges) {
      const mutation = mutationCache.build(this.queryClient, { mutationKey: STAR_MUTATION_KEY });
      // A refusal needs no handling here: the mutation refetches the capsule when it settles.
      mutation.execute(starChange).catch(noop);
    }
  }

  private scheduleWrite(): void {
    this.writeTimer ??= setTimeout(() => this.flushWrite(), WRITE_INTERVAL_MS);
  }

  private flushWrite(): void {
    if (this.writeTimer === undefined) return;
    clearTimeout(this.writeTimer);
    this.writeTimer = undefined;
    const starMutations = this.queryClient
      .getMutationCache()
      .findAll({ mutationKey: STAR_MUTATION_KEY, status: 'pending' });
    try {
      this.persistedCache.write({
        version: FORMAT_VERSION,
        userId: this.userId,
        queries: selectQueriesToPersist(this.queryClient),
        starChanges: starMutations.map(({ state }) => StarVariables.assert(state.variables)),
      });
    } catch (error) {
      this.services.errorReporter.reportError(error);
    }
  }
}
