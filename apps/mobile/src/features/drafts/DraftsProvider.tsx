import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';

import { useApi, useCurrentUser, useServerClock } from '../../api/ApiContext';
import { storeChangedCapsule } from '../../api/capsuleCache';
import { useServices } from '../../services/ServicesContext';
import { createDraftServices, startDraftServices } from './createDraftServices';
import { DraftServicesContext } from './DraftServicesContext';

/** Provides the signed-in user's drafts, and synchronizes and uploads them while mounted. */
export function DraftsProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const client = useApi();
  const clock = useServerClock();
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;

  const draftServices = useMemo(
    () =>
      createDraftServices({
        userId,
        services,
        client,
        clock,
        onSealed: (capsule) => storeChangedCapsule(queryClient, capsule),
      }),
    [userId, services, client, clock, queryClient],
  );
  useEffect(() => startDraftServices(draftServices), [draftServices]);

  return <DraftServicesContext value={draftServices}>{children}</DraftServicesContext>;
}
