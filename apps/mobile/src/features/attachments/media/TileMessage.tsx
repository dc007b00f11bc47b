import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { ColorName } from '../../../theme/colors';
import { SPACING } from '../../../theme/metrics';

interface TileMessageProps {
  icon: LucideIcon;
  message: string;
  color: ColorName;
}

export function TileMessage({ icon, message, color }: TileMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <Icon icon={icon} size={22} color={color} />
      <Text variant="micro" color={color} align="center" maxFontSizeMultiplier={1.4}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 6, paddingHorizontal: SPACING.xs },
});
