import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { SelectionMark } from '../../../components/SelectionMark';
import { Text } from '../../../components/Text';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';

interface JustMeOptionProps {
  isSelected: boolean;
  onSelect: () => void;
}

export function JustMeOption({ isSelected, onSelect }: JustMeOptionProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      role="radio"
      accessibilityLabel="Just me"
      accessibilityHint="A private capsule"
      aria-checked={isSelected}
      pressedScale={0.99}
      onPress={onSelect}
    >
      <Card style={[styles.card, isSelected && styles.selectedCard]}>
        <View style={styles.iconCircle}>
          <Icon icon={Lock} />
        </View>
        <View style={styles.texts}>
          <Text variant="bodyStrong">Just me</Text>
          <Text variant="caption" color="textMuted">
            A private capsule
          </Text>
        </View>
        <SelectionMark isSelected={isSelected} />
      </Card>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  selectedCard: { borderColor: colors.accent },
  iconCircle: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceMuted,
  },
  texts: { flex: 1 },
}));
