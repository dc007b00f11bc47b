import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ApiContext, ServerClockContext } from '../../api/ApiContext';
import { ServerClock } from '../../api/ServerClock';
import { useServices } from '../../services/ServicesContext';
import { AccountContext, SessionStoreContext } from './SessionContext';
import { SessionStore } from './SessionStore';
import { useQueryManagers } from './useQueryManagers';

/** Renders `children` once the stored session has been read. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices();
  const [clock] = useState(() => new ServerClock(services.storage));
  const [sessionStore] = useState(() => new SessionStore(services, clock));
  const { isRestoring, session } = useStore(sessionStore.state);

  useQueryManagers();
  useEffect(() => {
    void sessionStore.restoreSession();
    // Android can unmount the app and keep its JavaScript running.
    return () => sessionStore.state.getState().session?.persister.stop();
  }, [sessionStore]);

  if (isRestoring) return null;
  const { api, queryClient } = session ?? sessionStore.anonymousClients;
  return (
    <ServerClockContext value={clock}>
      <SessionStoreContext value={sessionStore}>
        <AccountContext value={session?.account ?? null}>
          <ApiContext value={api}>
            <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
          </ApiContext>
        </AccountContext>
      </SessionStoreContext>
    </ServerClockContext>
  );
}
