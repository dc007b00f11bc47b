import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../api/ApiContext';
import { Card } from '../../components/Card';
import { Envelope } from '../../components/envelope/Envelope';
import { PressableScale } from '../../components/PressableScale';
import { Text } from '../../components/Text';
import { getInitial } from '../../formatting/names';
import { SPACING } from '../../theme/metrics';
import { useShareHandle } from './useShareHandle';

export function ShareHandleCard(): ReactElement {
  const { handle, displayName } = useCurrentUser();
  const shareHandle = useShareHandle();

  return (
    <PressableScale
      accessibilityLabel={`Someone missing? Share your handle, @${handle}`}
      onPress={shareHandle}
      pressedScale={0.99}
      style={styles.target}
    >
      <Card style={styles.card}>
        <Envelope color="honey" status="sealed" width={60} initial={getInitial(displayName)} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">Someone missing?</Text>
          <Text variant="caption" color="textMuted">
            Share your handle, @{handle}, so they can find you.
          </Text>
        </View>
      </Card>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { marginTop: SPACING.lg },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
