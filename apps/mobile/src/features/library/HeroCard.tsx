import type { Capsule } from '@capsule/contract';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../api/ApiContext';
import { useServerTime } from '../../api/useServerTime';
import { Card } from '../../components/Card';
import { Envelope } from '../../components/envelope/Envelope';
import { Text } from '../../components/Text';
import { MIN_ROW_LAYOUT_WIDTH, useLayoutWidth } from '../../components/useLayoutWidth';
import { getElapsedFraction } from '../../formatting/countdown';
import { formatParticipants, getCreatorInitial } from '../../formatting/names';
import { SPACING } from '../../theme/metrics';
import { CapsulePressable } from './CapsulePressable';
import { HeroCountdown } from './countdowns';

const ENVELOPE_WIDTH = 200;

function HeroEnvelope({ capsule }: { capsule: Capsule }): ReactElement {
  const { sealedAt, unlockAt } = capsule;
  const progress = useServerTime((nowMs) =>
    sealedAt && unlockAt ? getElapsedFraction(sealedAt, unlockAt, nowMs) : 0,
  );
  return (
    <Envelope
      color={capsule.color}
      status="sealed"
      width={ENVELOPE_WIDTH}
      initial={getCreatorInitial(capsule)}
      progress={progress}
      tiltDegrees={-3}
    />
  );
}

/** The sealed capsule that unlocks next. */
export const HeroCard = memo(function HeroCard({ capsule }: { capsule: Capsule }): ReactElement {
  const viewerId = useCurrentUser().id;
  const isStacked = useLayoutWidth() < MIN_ROW_LAYOUT_WIDTH;
  return (
    <CapsulePressable capsule={capsule} style={styles.pressable}>
      <Card capsuleColor={capsule.color} style={styles.card}>
        <HeroEnvelope capsule={capsule} />
        <View style={[styles.summary, isStacked && styles.stackedSummary]}>
          <View style={isStacked ? undefined : styles.texts}>
            <Text variant="heading" role="none" align="left" numberOfLines={3}>
              {capsule.title}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {formatParticipants(capsule, viewerId)}
            </Text>
          </View>
          {capsule.unlockAt && <HeroCountdown unlockAt={capsule.unlockAt} />}
        </View>
      </Card>
    </CapsulePressable>
  );
});

const styles = StyleSheet.create({
  pressable: { marginVertical: SPACING.xs },
  card: { alignItems: 'center', gap: SPACING.xxl, paddingTop: 28, paddingHorizontal: 18 },
  summary: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  stackedSummary: { flexDirection: 'column', alignItems: 'stretch' },
  texts: { flex: 1, gap: 1 },
});
