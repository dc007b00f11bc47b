import { Capsule, CapsuleContent, CapsulePage, Reply, User } from '@capsule/contract';
import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import { type } from 'arktype';

import { capsuleKeys, type CapsuleList } from '../../api/capsuleCache';
import { CONTACTS_QUERY_KEY } from '../contacts/contactQueries';
import { BLOCKS_QUERY_KEY } from '../moderation/moderationQueries';
import { getReplyDraftKey, ReplyDraft } from '../together/replyQueries';

export const MAX_PERSISTED_PAGE_COUNT = 5;
/** Limit on the summed JSON length of the persisted queries, in UTF-16 code units. */
export const MAX_PERSISTED_JSON_LENGTH = 2_000_000;

export const PersistedQuery = type({
  queryKey: 'string[]',
  data: 'unknown',
  dataUpdatedAt: 'number',
});
export type PersistedQuery = typeof PersistedQuery.infer;

// JSON stores the first page's undefined cursor as null.
const PersistedCapsuleList = type({
  pages: CapsulePage.array(),
  pageParams: type('string | null')
    .pipe((cursor) => cursor ?? undefined)
    .array(),
});

const ANY_KEY_PART = '*';
const TAB_KEY_PATTERN = [...capsuleKeys.lists, 'tab', ANY_KEY_PART];

interface PersistenceRule {
  keyPattern: readonly string[];
  schema: (data: unknown) => unknown;
  /** Evictable queries are dropped, oldest first, when the size limit is reached. */
  isEvictable: boolean;
}

/** A query without a rule, such as a search or a handle lookup, is never written to storage. */
const PERSISTENCE_RULES: PersistenceRule[] = [
  { keyPattern: getReplyDraftKey(ANY_KEY_PART), schema: ReplyDraft.or('null'), isEvictable: false },
  { keyPattern: TAB_KEY_PATTERN, schema: PersistedCapsuleList, isEvictable: false },
  { keyPattern: CONTACTS_QUERY_KEY, schema: User.array(), isEvictable: false },
  { keyPattern: BLOCKS_QUERY_KEY, schema: User.array(), isEvictable: false },
  { keyPattern: capsuleKeys.detail(ANY_KEY_PART), schema: Capsule, isEvictable: true },
  { keyPattern: capsuleKeys.content(ANY_KEY_PART), schema: CapsuleContent, isEvictable: true },
  { keyPattern: capsuleKeys.replies(ANY_KEY_PART), schema: Reply.array(), isEvictable: true },
];

function matchesPattern(queryKey: QueryKey, keyPattern: readonly string[]): boolean {
  return (
    queryKey.length === keyPattern.length &&
    keyPattern.every((part, index) => part === ANY_KEY_PART || part === queryKey[index])
  );
}

function findRule(queryKey: QueryKey): PersistenceRule | undefined {
  return PERSISTENCE_RULES.find(({ keyPattern }) => matchesPattern(queryKey, keyPattern));
}

export function isPersistedQuery({ queryKey }: { queryKey: QueryKey }): boolean {
  return findRule(queryKey) !== undefined;
}

/** Garbage collection would otherwise remove an unobserved query from storage as well. */
export function disableGarbageCollection(queryClient: QueryClient): void {
  for (const { keyPattern } of PERSISTENCE_RULES) {
    const wildcardIndex = keyPattern.indexOf(ANY_KEY_PART);
    const keyPrefix = wildcardIndex === -1 ? keyPattern : keyPattern.slice(0, wildcardIndex);
    queryClient.setQueryDefaults(keyPrefix, { gcTime: Infinity });
  }
}

function truncatePages({ pages, pageParams }: CapsuleList): CapsuleList {
  return {
    pages: pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

function serializeQuery({ queryKey, state }: Query): PersistedQuery {
  const isList = matchesPattern(queryKey, TAB_KEY_PATTERN);
  return {
    queryKey: queryKey.map(String),
    data: isList ? truncatePages(state.data as CapsuleList) : state.data,
    dataUpdatedAt: state.dataUpdatedAt,
  };
}

function comparePriority(first: PersistedQuery, second: PersistedQuery): number {
  const getRank = ({ queryKey }: PersistedQuery): number =>
    findRule(queryKey)?.isEvictable ? 1 : 0;
  return getRank(first) - getRank(second) || second.dataUpdatedAt - first.dataUpdatedAt;
}

/** Includes a query whose last refetch failed, because its earlier data is still displayed. */
export function selectQueriesToPersist(queryClient: QueryClient): PersistedQuery[] {
  const candidates = queryClient
    .getQueryCache()
    .findAll({
      predicate: (query) => query.state.data !== undefined && isPersistedQuery(query),
    })
    .map(serializeQuery)
    .sort(comparePriority);

  let totalLength = 0;
  for (const [index, query] of candidates.entries()) {
    totalLength += JSON.stringify(query).length;
    if (totalLength > MAX_PERSISTED_JSON_LENGTH) return candidates.slice(0, index);
  }
  return candidates;
}

/** Skips a query whose data does not match its schema. Restored data is marked stale. */
export function restoreQueries(queryClient: QueryClient, queries: PersistedQuery[]): void {
  for (const { queryKey, data, dataUpdatedAt } of queries) {
    const validatedData = findRule(queryKey)?.schema(data);
    if (validatedData === undefined || validatedData instanceof type.errors) continue;
    queryClient.setQueryData(queryKey, validatedData, { updatedAt: dataUpdatedAt });
  }
  void queryClient.invalidateQueries({ refetchType: 'none' });
}
