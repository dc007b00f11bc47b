import type { LocationMeta } from '@capsule/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services/ServicesContext';
import { CAPSULE_PALETTES } from '../../../theme/colors';
import { SPACING } from '../../../theme/metrics';
import { ContourLines } from './ContourLines';
import { getCoordinates } from './locationCoordinates';
import { paperCardStyles } from './paperCardStyles';
import { useOpenLink } from './useOpenLink';

const PALETTE = CAPSULE_PALETTES.sage;

export function LocationCard({ location }: { location: LocationMeta }): ReactElement {
  const { linking } = useServices();
  const openLink = useOpenLink();
  return (
    <PressableScale
      role="link"
      accessibilityLabel={`Open ${location.label} in Maps`}
      onPress={() => openLink(linking.openMap(location.label, getCoordinates(location)))}
      style={[paperCardStyles.card, styles.card]}
    >
      <View style={styles.pin}>
        <ContourLines color={PALETTE.seal} />
        <Icon icon={MapPin} size={28} tint={PALETTE.seal} />
      </View>
      <View style={styles.details}>
        <Text variant="subheading" style={paperCardStyles.text}>
          {location.label}
        </Text>
        <Text variant="caption" style={paperCardStyles.text}>
          Open in Maps
        </Text>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: PALETTE.flap },
  pin: { alignSelf: 'flex-end', marginVertical: SPACING.sm, marginEnd: SPACING.lg },
  details: { gap: 2 },
});
