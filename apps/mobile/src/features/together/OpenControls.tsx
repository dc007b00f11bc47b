import type { Capsule } from '@capsule/contract';
import type { ReactElement } from 'react';

import { useCurrentUser } from '../../api/ApiContext';
import { describeError } from '../../api/errorMessages';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Text } from '../../components/Text';
import { formatUserNames } from '../../formatting/names';
import { useOpenCapsule, useStartCountdown } from '../capsule/capsuleQueries';
import { findOpenTime, formatSubject, listMembers, listOtherMembers } from '../capsule/members';
import { TogetherCountdown } from './TogetherCountdown';
import type { LiveState } from './useCapsuleEvents';

interface OpenControlsProps {
  capsule: Capsule;
  liveState: LiveState;
}

/** Opens the capsule, alone or at the end of the countdown that the present members share. */
export function OpenControls({ capsule, liveState }: OpenControlsProps): ReactElement {
  const { presentUserIds, countdown, setCountdown } = liveState;
  const viewerId = useCurrentUser().id;
  const opening = useOpenCapsule(capsule.id);
  const countdownStart = useStartCountdown(capsule.id);
  const error = opening.error ?? countdownStart.error;

  const waitingMembers = listOtherMembers(capsule, viewerId).filter(
    ({ id }) => !findOpenTime(capsule, id),
  );
  const presentMembers = waitingMembers.filter(({ id }) => presentUserIds.includes(id));

  function openCapsule(): void {
    countdownStart.reset();
    opening.mutate(undefined, { onError: () => setCountdown(null) });
  }

  function startCountdown(): void {
    opening.reset();
    countdownStart.mutate(undefined, {
      onSuccess: ({ endsAt }) => setCountdown({ startedByUserId: viewerId, endsAt }),
    });
  }

  if (countdown) {
    const starters = listMembers(capsule).filter(({ id }) => id === countdown.startedByUserId);
    return (
      <TogetherCountdown
        endsAt={countdown.endsAt}
        caption={`${formatSubject(starters, viewerId) || 'Someone'} started the countdown`}
        onEnd={openCapsule}
      />
    );
  }

  const canOpenTogether = presentMembers.length > 0;
  return (
    <>
      {error && <ErrorText message={describeError(error)} align="center" />}
      {!error && !canOpenTogether && waitingMembers.length > 0 && (
        <Text variant="footnote" color="textMuted" align="center">
          Wait here for {formatUserNames(waitingMembers, viewerId)} to open it together.
        </Text>
      )}
      {canOpenTogether && (
        <Button
          label={`Open together with ${formatUserNames(presentMembers, viewerId)}`}
          isLoading={countdownStart.isPending}
          disabled={opening.isPending}
          onPress={startCountdown}
        />
      )}
      <Button
        label={waitingMembers.length > 0 ? 'Open on my own' : 'Open capsule'}
        variant={canOpenTogether ? 'plain' : 'primary'}
        isLoading={opening.isPending}
        disabled={countdownStart.isPending}
        onPress={openCapsule}
      />
    </>
  );
}
