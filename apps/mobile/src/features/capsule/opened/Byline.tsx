import type { Capsule } from '@capsule/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../../api/ApiContext';
import { Avatar } from '../../../components/Avatar';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/useFormatter';
import { SPACING } from '../../../theme/metrics';
import { formatCreatorSubject } from '../members';

export function Byline({
  capsule,
  sealedAt,
}: {
  capsule: Capsule;
  sealedAt: string;
}): ReactElement {
  const creatorName = formatCreatorSubject(capsule, useCurrentUser().id);
  const { formatDate } = useFormatter();
  return (
    <View style={styles.byline}>
      <Avatar user={capsule.creator} size={24} />
      <Text variant="caption" color="textMuted" align="left" style={styles.text}>
        {creatorName} sealed this on {formatDate(sealedAt)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1, writingDirection: 'ltr' },
});
