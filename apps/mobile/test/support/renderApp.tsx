import path from 'node:path';

import { act, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import type { TestServer } from '../../../server/test/support/createTestServer';
import type { TestUser } from '../../../server/test/support/factories';
import { ACCOUNT_STORAGE_KEY } from '../../src/features/session/SessionStore';
import { AppProviders } from '../../src/features/shell/AppProviders';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { setAppState } from './appState';
import { advanceTimers, installFakeTimers } from './fakeTimers';

const ROUTE_DIRECTORY = path.join(__dirname, '../../src/app');

interface RenderAppOptions {
  /** The signed-in user. Without one, the app starts with whatever `services` has stored. */
  user?: TestUser;
  url?: string;
  /** A device from `createDevice`, for a test that configures it before the app starts. */
  services?: FakeServices;
}

export type TestApp = Awaited<ReturnType<typeof renderApp>>;

export function createDevice(server: TestServer, overrides: Partial<FakeServices> = {}) {
  return createFakeServices({ serverUrl: server.baseUrl, fetch: server.fetch, ...overrides });
}

async function storeSession(services: FakeServices, user: TestUser) {
  const { id, email, handle, displayName } = user;
  await services.tokenStore.setToken(user.token);
  services.storage.setString(
    ACCOUNT_STORAGE_KEY,
    JSON.stringify({ id, email, handle, displayName }),
  );
}

async function launchApp(services: FakeServices, url: string) {
  services.appearance.isSplashScreenHidden = false;
  const renderResult = renderRouter(ROUTE_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  // renderRouter has replaced the fake timers with a set that would stall the server.
  installFakeTimers(Date.now());
  await waitFor(() => expect(services.appearance.isSplashScreenHidden).toBe(true));
  return renderResult;
}

/** Renders the real routes and providers on a simulated device that is connected to `server`. */
export async function renderApp(
  server: TestServer,
  { user, url = '/', services = createDevice(server) }: RenderAppOptions = {},
) {
  if (user) await storeSession(services, user);
  let renderResult = await launchApp(services, url);

  /** Awaits work outside the UI, such as another user's request, inside `act`. */
  async function runInAct<Result>(action: () => Result | Promise<Result>) {
    let result;
    await act(async () => {
      result = await action();
    });
    return result as Result;
  }

  return {
    services,
    runInAct,
    setAppState,
    advanceTimers,
    getPathname: () => renderResult.getPathname(),
    setOnline: (isOnline: boolean) => runInAct(() => services.network.setOnline(isOnline)),

    /** Moves both clocks without running the timers in between, then runs the server's jobs. */
    async skipTime(durationMs: number) {
      jest.setSystemTime(Date.now() + durationMs);
      await runInAct(() => server.runJobs());
      await advanceTimers(1000);
    },

    /** Sends the app to the background, ends it, and starts it again on the same device. */
    async restart(nextUrl = '/') {
      await setAppState('background');
      screen.unmount();
      await setAppState('active');
      renderResult = await launchApp(services, nextUrl);
    },
  };
}
