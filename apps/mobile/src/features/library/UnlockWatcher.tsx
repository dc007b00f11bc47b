import type { Capsule } from '@capsule/contract';
import type { ReactElement } from 'react';

import { useServerTime } from '../../api/useServerTime';
import { getEpochMs } from '../../formatting/countdown';
import { useCapsule, useUnlockPolling } from '../capsule/capsuleQueries';

function UnlockPoller({ capsuleId }: { capsuleId: string }): null {
  // Removes the row if the capsule no longer exists, which ends the polling.
  useCapsule(capsuleId);
  useUnlockPolling(capsuleId);
  return null;
}

/**
 * Polls the first sealed capsule from its unlock time on. Only the server's status moves a row to
 * Opened, never the phone's clock.
 */
export function UnlockWatcher({ capsules }: { capsules: readonly Capsule[] }): ReactElement | null {
  const nextCapsule = capsules.find(({ status }) => status === 'sealed');
  const dueCapsuleId = useServerTime((nowMs) =>
    nextCapsule?.unlockAt && nowMs >= getEpochMs(nextCapsule.unlockAt) ? nextCapsule.id : null,
  );
  return dueCapsuleId === null ? null : (
    <UnlockPoller key={dueCapsuleId} capsuleId={dueCapsuleId} />
  );
}
