import { SIGNED_URL_TTL_SECONDS } from '@capsule/contract';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import { createDraftWithAttachments } from '../../../server/test/support/attachmentFactories';
import { createUnlockedCapsule, createUser } from '../../../server/test/support/factories';
import { ApiClient } from '../../src/api/ApiClient';
import { ApiContext } from '../../src/api/ApiContext';
import { capsuleKeys } from '../../src/api/capsuleCache';
import { ServerClock } from '../../src/api/ServerClock';
import { useRenewAttachments } from '../../src/features/capsule/contentQueries';
import { createQueryClient } from '../../src/features/session/createQueryClient';
import { createAppServer } from '../support/createAppServer';
import { createDevice } from '../support/renderApp';

afterEach(() => onlineManager.setOnline(true));

/** The cached content is fresh by the phone's clock, and its URLs have expired by the server's. */
async function setUpExpiredUrls() {
  const server = await createAppServer();
  const mia = await createUser(server, 'mia');
  const { id, attachmentIds } = await createDraftWithAttachments(server, mia, [{ kind: 'file' }]);
  await createUnlockedCapsule(server, mia, { id, attachmentIds });

  const services = createDevice(server);
  const clock = new ServerClock(services.storage);
  const api = new ApiClient({ ...services, clock, token: mia.token });
  const queryClient = createQueryClient(services.errorReporter);
  const queryKey = capsuleKeys.content(id);
  queryClient.setQueryData(queryKey, await mia.requestOrThrow('GET', `/capsules/${id}/content`));
  server.clock.advance((SIGNED_URL_TTL_SECONDS + 60) * 1000);

  const { result } = renderHook(() => useRenewAttachments(id), {
    wrapper: ({ children }) => (
      <ApiContext value={api}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ApiContext>
    ),
  });
  return { server, services, queryClient, queryKey, renewAttachments: result.current };
}

describe('renewing signed URLs', () => {
  it('resolves to URLs that the server accepts', async () => {
    const { server, renewAttachments } = await setUpExpiredUrls();

    const [{ url }] = await renewAttachments();

    expect((await server.fetch(url, { method: 'HEAD' })).status).toBe(200);
  });

  it('stores the new URLs in the content query', async () => {
    const { queryClient, queryKey, renewAttachments } = await setUpExpiredUrls();

    const attachments = await renewAttachments();

    expect(queryClient.getQueryData(queryKey).attachments).toEqual(attachments);
  });

  it('sends one request for concurrent calls', async () => {
    const { services, renewAttachments } = await setUpExpiredUrls();

    await Promise.all([renewAttachments(), renewAttachments(), renewAttachments()]);

    expect(services.network.requests).toHaveLength(1);
  });

  it('rejects offline instead of joining a paused refetch', async () => {
    const { services, queryClient, queryKey, renewAttachments } = await setUpExpiredUrls();
    services.network.setOnline(false);
    onlineManager.setOnline(false);
    void queryClient.prefetchQuery({ queryKey, queryFn: jest.fn() });

    await expect(renewAttachments()).rejects.toMatchObject({ code: 'network' });
  });
});
