import type { Capsule } from '@capsule/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentUser } from '../../api/ApiContext';
import { describeError } from '../../api/errorMessages';
import { useIsOnline } from '../../api/useIsOnline';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Text } from '../../components/Text';
import { formatUserNames } from '../../formatting/names';
import { SPACING } from '../../theme/metrics';
import { useOpenCapsule, useStartCountdown } from '../capsule/capsuleQueries';
import {
  findOpenTime,
  formatGroupSize,
  formatSubject,
  listMembers,
  listOtherMembers,
} from '../capsule/members';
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
  const isOnline = useIsOnline();
  const opening = useOpenCapsule(capsule.id);
  const countdownStart = useStartCountdown(capsule.id);
  const error = opening.error ?? countdownStart.error;

  const waitingMembers = listOtherMembers(capsule, viewerId).filter(
    ({ id }) => !findOpenTime(capsule, id),
  );
  const presentMembers = waitingMembers.filter(({ id }) => presentUserIds.includes(id));
  const canOpenTogether = presentMembers.length > 0;

  function getHint(): string | null {
    if (!isOnline) return 'You’re offline. Connect to open it.';
    if (canOpenTogether || waitingMembers.length === 0) return null;
    return `Wait here for ${formatUserNames(waitingMembers, viewerId)} to open it together.`;
  }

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

  const presentNames = formatGroupSize(presentMembers) ?? formatUserNames(presentMembers, viewerId);
  const hint = getHint();
  return (
    <>
      {error && <ErrorText message={describeError(error)} align="center" />}
      {!error && hint && (
        <Text variant="footnote" color="textMuted" align="center" style={styles.hint}>
          {hint}
        </Text>
      )}
      {canOpenTogether && (
        <Button
          label={`Open together with ${presentNames}`}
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

const styles = StyleSheet.create({ hint: { marginBottom: SPACING.xs } });
