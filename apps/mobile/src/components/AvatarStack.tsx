import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Avatar, type AvatarUser } from './Avatar';
import { Text } from './Text';

interface AvatarStackProps {
  users: readonly AvatarUser[];
  size?: number;
  /** Maximum number of circles, including the overflow count. */
  maxCount?: number;
  /** The color behind the stack. */
  ringColor?: ColorName;
}

export function AvatarStack({
  users,
  size = 26,
  maxCount = 4,
  ringColor = 'surface',
}: AvatarStackProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const visibleUsers = users.length > maxCount ? users.slice(0, maxCount - 1) : users;
  const overflowCount = users.length - visibleUsers.length;
  const overlap = size * 0.3;
  const ringStyle = [styles.ring, { backgroundColor: colors[ringColor], marginStart: -overlap }];
  return (
    <View aria-hidden style={[styles.stack, { paddingStart: overlap }]}>
      {visibleUsers.map((user) => (
        <View key={user.id} style={ringStyle}>
          <Avatar user={user} size={size} />
        </View>
      ))}
      {overflowCount > 0 && (
        <View style={ringStyle}>
          <View style={[styles.overflow, { width: size, height: size }]}>
            <Text variant="micro" color="textMuted" allowFontScaling={false}>
              +{overflowCount}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stack: { flexDirection: 'row' },
  ring: { padding: 2, borderRadius: RADIUS.full },
  overflow: {
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceMuted,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
