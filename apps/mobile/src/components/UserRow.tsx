import type { User } from '@capsule/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { Avatar } from './Avatar';
import { PressableScale } from './PressableScale';
import { SelectionMark } from './SelectionMark';
import { Text } from './Text';

interface UserRowProps {
  user: Pick<User, 'id' | 'handle' | 'displayName'>;
  subtitle?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  /** When set together with `onPress`, the row is a checkbox. */
  isChecked?: boolean;
  disabled?: boolean;
}

export function UserRow({
  user,
  subtitle = `@${user.handle}`,
  trailing,
  onPress,
  isChecked,
  disabled,
}: UserRowProps): ReactElement {
  const content = (
    <>
      <View style={styles.identity}>
        <Avatar user={user} />
        <View style={styles.names}>
          <Text variant="bodyStrong" align="left" numberOfLines={2}>
            {user.displayName}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        </View>
      </View>
      {trailing}
      {isChecked !== undefined && <SelectionMark isSelected={isChecked} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableScale
      role={isChecked === undefined ? 'button' : 'checkbox'}
      accessibilityLabel={`${user.displayName}, ${subtitle}`}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={onPress}
      pressedScale={0.99}
      style={styles.row}
    >
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  // `trailing` wraps to a second line when it would leave the name narrower than the flex basis.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  identity: {
    flexGrow: 1,
    flexBasis: 116,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  names: { flex: 1 },
});
