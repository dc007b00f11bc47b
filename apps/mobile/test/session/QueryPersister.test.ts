import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';

import { capsuleKeys } from '../../src/api/capsuleCache';
import { STAR_MUTATION_KEY } from '../../src/features/capsule/starMutation';
import { CONTACTS_QUERY_KEY } from '../../src/features/contacts/contactQueries';
import {
  MAX_PERSISTED_JSON_LENGTH,
  MAX_PERSISTED_PAGE_COUNT,
} from '../../src/features/session/persistedQueries';
import {
  QUERY_CACHE_STORAGE_KEY,
  QueryPersister,
  WRITE_INTERVAL_MS,
} from '../../src/features/session/QueryPersister';
import { createFakeServices } from '../fakes/createFakeServices';

const CONTACTS = [{ id: 'sam-id', handle: 'sam', displayName: 'Sam' }];

let services;
let persisters: QueryPersister[];

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
  persisters = [];
});

afterEach(() => {
  persisters.forEach((persister) => persister.stop());
  focusManager.setFocused(undefined);
  onlineManager.setOnline(true);
  jest.useRealTimers();
});

function startClient({ userId = 'mia-id', mutationFn = jest.fn() } = {}) {
  const queryClient = new QueryClient();
  queryClient.setMutationDefaults(STAR_MUTATION_KEY, { mutationFn });
  const persister = new QueryPersister(queryClient, services, userId);
  persister.start();
  persisters.push(persister);
  return queryClient;
}

function restartClient(options = {}) {
  jest.advanceTimersByTime(WRITE_INTERVAL_MS);
  return startClient(options);
}

function createList(pageCount: number) {
  const cursors = Array.from({ length: pageCount }, (_, index) => `cursor-${index + 1}`);
  return {
    pages: cursors.map((nextCursor) => ({ capsules: [], nextCursor })),
    pageParams: [undefined, ...cursors.slice(0, -1)],
  };
}

describe('restored data', () => {
  it('equals the written list, including its undefined first cursor', () => {
    startClient().setQueryData(capsuleKeys.tab('waiting'), createList(2));

    expect(restartClient().getQueryData(capsuleKeys.tab('waiting'))).toStrictEqual(createList(2));
  });

  it('includes a query whose last refetch failed', async () => {
    const queryClient = startClient();
    queryClient.setQueryData(CONTACTS_QUERY_KEY, CONTACTS);
    await queryClient.prefetchQuery({
      queryKey: CONTACTS_QUERY_KEY,
      queryFn: () => Promise.reject(new Error('Server unreachable')),
    });

    expect(restartClient().getQueryData(CONTACTS_QUERY_KEY)).toEqual(CONTACTS);
  });

  it('includes a query that has been unobserved for a day', () => {
    startClient().setQueryData(CONTACTS_QUERY_KEY, CONTACTS);

    jest.advanceTimersByTime(24 * 60 * 60 * 1000);

    expect(restartClient().getQueryData(CONTACTS_QUERY_KEY)).toEqual(CONTACTS);
  });

  it('omits a removed query', () => {
    startClient().setQueryData(CONTACTS_QUERY_KEY, CONTACTS);

    restartClient().removeQueries({ queryKey: CONTACTS_QUERY_KEY });

    expect(restartClient().getQueryData(CONTACTS_QUERY_KEY)).toBeUndefined();
  });

  it('omits the cache of another user', () => {
    startClient().setQueryData(CONTACTS_QUERY_KEY, CONTACTS);

    expect(restartClient({ userId: 'noor-id' }).getQueryData(CONTACTS_QUERY_KEY)).toBeUndefined();
  });

  it('omits only the query that fails validation', () => {
    const queryClient = startClient();
    queryClient.setQueryData(capsuleKeys.detail('capsule-id'), { title: 42 });
    queryClient.setQueryData(CONTACTS_QUERY_KEY, CONTACTS);

    const restoredQueries = restartClient().getQueriesData({});

    expect(restoredQueries).toEqual([[CONTACTS_QUERY_KEY, CONTACTS]]);
  });

  it.each([
    ['truncated', (json) => json.slice(0, -5)],
    ['of another version', (json) => json.replace('"version":1', '"version":2')],
  ])('is empty when the stored value is %s', (_description, corruptJson) => {
    startClient().setQueryData(CONTACTS_QUERY_KEY, CONTACTS);
    jest.advanceTimersByTime(WRITE_INTERVAL_MS);
    const json = services.storage.getString(QUERY_CACHE_STORAGE_KEY);
    services.storage.setString(QUERY_CACHE_STORAGE_KEY, corruptJson(json));

    expect(startClient().getQueriesData({})).toEqual([]);
  });
});

describe('size limit', () => {
  it('keeps the first pages of a long list', () => {
    startClient().setQueryData(capsuleKeys.tab('opened'), createList(100));

    const list = restartClient().getQueryData(capsuleKeys.tab('opened'));

    expect(list).toEqual(createList(MAX_PERSISTED_PAGE_COUNT));
  });

  it('evicts the oldest content and keeps older contacts', () => {
    const queryClient = startClient();
    const content = { note: 'a'.repeat(MAX_PERSISTED_JSON_LENGTH * 0.6), attachments: [] };
    queryClient.setQueryData(CONTACTS_QUERY_KEY, CONTACTS, { updatedAt: 1 });
    queryClient.setQueryData(capsuleKeys.content('older'), content, { updatedAt: 2 });
    queryClient.setQueryData(capsuleKeys.content('newer'), content, { updatedAt: 3 });

    const restoredQueries = restartClient().getQueriesData({});

    const restoredKeys = restoredQueries.map(([queryKey]) => queryKey);
    expect(restoredKeys).toEqual([CONTACTS_QUERY_KEY, capsuleKeys.content('newer')]);
  });
});

describe('writes', () => {
  it.each([[capsuleKeys.search('secret')], [['handleLookup', 'secret']]])(
    'exclude the query %j',
    (queryKey) => {
      const queryClient = startClient();
      queryClient.setQueryData(queryKey, createList(1));
      queryClient.setQueryData(CONTACTS_QUERY_KEY, CONTACTS);

      jest.advanceTimersByTime(WRITE_INTERVAL_MS);

      expect(services.storage.getString(QUERY_CACHE_STORAGE_KEY)).not.toContain('secret');
    },
  );

  it('combine the changes of one interval', () => {
    const setString = jest.spyOn(services.storage, 'setString');
    const queryClient = startClient();

    queryClient.setQueryData(CONTACTS_QUERY_KEY, []);
    queryClient.setQueryData(CONTACTS_QUERY_KEY, CONTACTS);
    jest.advanceTimersByTime(WRITE_INTERVAL_MS);

    expect(setString).toHaveBeenCalledTimes(1);
  });

  it('happen at once when the app enters the background', () => {
    startClient().setQueryData(CONTACTS_QUERY_KEY, CONTACTS);

    focusManager.setFocused(false);

    expect(startClient().getQueryData(CONTACTS_QUERY_KEY)).toEqual(CONTACTS);
  });

  it('report a storage failure', () => {
    services.storage.writeError = new Error('Disk full');
    startClient().setQueryData(CONTACTS_QUERY_KEY, CONTACTS);

    jest.advanceTimersByTime(WRITE_INTERVAL_MS);

    expect(services.errorReporter.errors).toEqual([services.storage.writeError]);
  });
});

describe('star mutations', () => {
  const starChange = { capsuleId: 'capsule-id', saved: true };

  function startStarMutation(queryClient: QueryClient) {
    const mutationCache = queryClient.getMutationCache();
    void mutationCache.build(queryClient, { mutationKey: STAR_MUTATION_KEY }).execute(starChange);
    return jest.advanceTimersByTimeAsync(0);
  }

  it('are sent after a restart when they were paused', async () => {
    const mutationFn = jest.fn();
    onlineManager.setOnline(false);
    await startStarMutation(startClient());
    onlineManager.setOnline(true);

    restartClient({ mutationFn });

    await jest.advanceTimersByTimeAsync(0);
    expect(mutationFn).toHaveBeenCalledWith(starChange, expect.anything());
  });

  it('are not repeated after they succeeded', async () => {
    await startStarMutation(startClient());

    expect(restartClient().isMutating()).toBe(0);
  });
});
