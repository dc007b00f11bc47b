import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../api/ApiContext';
import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';

/** A longer name is set in the smaller heading variant. */
const MAX_LARGE_NAME_LENGTH = 24;

export function ProfileHeader(): ReactElement {
  const user = useCurrentUser();
  const nameVariant = user.displayName.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title';

  return (
    <View style={styles.header}>
      <View style={styles.avatar}>
        <Avatar user={user} size={80} />
      </View>
      <Text variant={nameVariant} align="center">
        {user.displayName}
      </Text>
      <Text color="textMuted" align="center">
        @{user.handle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.xs },
  avatar: { alignSelf: 'center', marginBottom: SPACING.sm },
});
