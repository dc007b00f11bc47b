import type { MusicMeta } from '@capsule/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services/ServicesContext';
import { SPACING } from '../../../theme/metrics';
import { RecordDisc } from './RecordDisc';
import { useOpenLink } from './useOpenLink';

export function MusicCard({ music }: { music: MusicMeta }): ReactElement {
  const { linking } = useServices();
  const openLink = useOpenLink();
  const { title, artist, link } = music;
  return (
    <Card style={styles.card}>
      <RecordDisc size={54} />
      <View style={styles.content}>
        <View style={styles.details}>
          <Text variant="bodyStrong">{title}</Text>
          {artist !== '' && (
            <Text variant="caption" color="textMuted">
              {artist}
            </Text>
          )}
        </View>
        {link !== null && (
          <Button
            label="Listen"
            accessibilityLabel={`Listen to ${title}`}
            variant="tinted"
            size="small"
            onPress={() => openLink(linking.openUrl(link))}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: 14,
  },
  // The button wraps below a long title instead of narrowing it.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  details: { flexGrow: 1, flexShrink: 1 },
});
