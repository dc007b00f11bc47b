import type { User } from '@capsule/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { Avatar } from './Avatar';
import { PressableScale } from './PressableScale';
import { SelectionMark } from './SelectionMark';
import { Text } from './Text';

const AVATAR_COLUMN_WIDTH = 56;
/** At the default text size. With less room than this, `trailing` wraps to a second line. */
const MIN_NAME_WIDTH = 60;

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
  subtitle,
  trailing,
  onPress,
  isChecked,
  disabled,
}: UserRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const caption = subtitle ?? `@${user.handle}`;
  const content = (
    <>
      <View
        style={[styles.identity, { flexBasis: AVATAR_COLUMN_WIDTH + MIN_NAME_WIDTH * fontScale }]}
      >
        <Avatar user={user} />
        <View style={styles.names}>
          <Text variant="bodyStrong" align="left" numberOfLines={2}>
            {user.displayName}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={subtitle ? 2 : 1}>
            {' '}
            {caption}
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
      accessibilityLabel={`${user.displayName}, ${caption}`}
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

    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  names: { flex: 1 },
});
