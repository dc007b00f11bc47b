import type { Capsule } from '@capsule/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../../api/ApiContext';
import { useServerTime } from '../../../api/useServerTime';
import { Envelope } from '../../../components/envelope/Envelope';
import { useEnvelopeWidth } from '../../../components/envelope/useEnvelopeWidth';
import { Screen } from '../../../components/Screen';
import { ScreenBody } from '../../../components/ScreenBody';
import { Text } from '../../../components/Text';
import { getElapsedFraction } from '../../../formatting/countdown';
import { getCreatorInitial } from '../../../formatting/names';
import { useFormatter } from '../../../formatting/useFormatter';
import { SPACING } from '../../../theme/metrics';
import { NotificationPrompt } from '../../notifications/NotificationPrompt';
import { PresenceRow } from '../../together/PresenceRow';
import { CapsuleHeader } from '../CapsuleHeader';
import { CancelButton } from './CancelButton';
import { Countdown } from './Countdown';
import { SealedDetails } from './SealedDetails';
import { UnlockStatus } from './UnlockStatus';

const ENVELOPE_WIDTH = 268;
const MINUTE_MS = 60_000;

function getPhase(remainingMs: number): 'waiting' | 'lastMinute' | 'due' {
  if (remainingMs <= 0) return 'due';
  // The countdown rounds up, so it reads 59 s only from one second into the last minute.
  return remainingMs <= MINUTE_MS - 1000 ? 'lastMinute' : 'waiting';
}

interface SealedCapsuleProps {
  capsule: Capsule;
  sealedAt: string;
  unlockAt: string;
  presentUserIds: string[];
  onOptionsPress?: () => void;
}

export function SealedCapsule({
  capsule,
  sealedAt,
  unlockAt,
  presentUserIds,
  onOptionsPress,
}: SealedCapsuleProps): ReactElement {
  const viewerId = useCurrentUser().id;
  const { formatFullDateTime } = useFormatter();
  const envelopeWidth = useEnvelopeWidth(ENVELOPE_WIDTH);
  const phase = useServerTime((nowMs) => getPhase(Date.parse(unlockAt) - nowMs));
  const elapsedFraction = useServerTime((nowMs) => getElapsedFraction(sealedAt, unlockAt, nowMs));

  const canCancel = capsule.creator?.id === viewerId && phase !== 'due';
  const isOtherMemberPresent = presentUserIds.some((id) => id !== viewerId);
  const showsPresence = phase === 'waiting' ? isOtherMemberPresent : presentUserIds.length > 0;

  return (
    <Screen capsuleColor={capsule.color}>
      <CapsuleHeader onOptionsPress={onOptionsPress} />
      <ScreenBody contentStyle={styles.content}>
        <View style={styles.envelope}>
          <Envelope
            color={capsule.color}
            status="sealed"
            width={envelopeWidth}
            initial={getCreatorInitial(capsule)}
            progress={elapsedFraction}
            tiltDegrees={-2}
          />
        </View>
        <View style={styles.heading}>
          <Text variant="title" align="center">
            {capsule.title}
          </Text>
          <Text color="textMuted" align="center">
            Opens {formatFullDateTime(unlockAt)}
          </Text>
        </View>
        {phase === 'due' ? (
          <UnlockStatus capsuleId={capsule.id} />
        ) : (
          <Countdown unlockAt={unlockAt} isLastMinute={phase === 'lastMinute'} />
        )}
        {showsPresence && <PresenceRow capsule={capsule} presentUserIds={presentUserIds} />}
        <View style={styles.cards}>
          <SealedDetails capsule={capsule} />
          {phase === 'waiting' && <NotificationPrompt message="We’ll tell you when it unlocks." />}
        </View>
        {canCancel && (
          <View style={styles.cancel}>
            <CancelButton capsule={capsule} />
          </View>
        )}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
  envelope: { alignItems: 'center', marginBottom: SPACING.sm },
  heading: { gap: SPACING.xs },
  cards: { gap: SPACING.md },
  cancel: { marginTop: 'auto' },
});
