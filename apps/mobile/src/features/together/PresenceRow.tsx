import type { Capsule, User } from '@capsule/contract';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCurrentUser } from '../../api/ApiContext';
import { Text } from '../../components/Text';
import { getFirstName } from '../../formatting/names';
import { SPACING } from '../../theme/metrics';
import { findOpenTime, listOtherMembers } from '../capsule/members';
import { PresenceAvatar } from './PresenceAvatar';
import { useArrivalFeedback } from './useArrivalFeedback';

const MAX_REGULAR_MEMBER_COUNT = 4;
const REGULAR_SIZES = { avatar: 52, cell: 78 };
const COMPACT_SIZES = { avatar: 36, cell: 56 };

interface PresenceRowProps {
  capsule: Capsule;
  presentUserIds: string[];
  isCompact?: boolean;
}

export function PresenceRow({
  capsule,
  presentUserIds,
  isCompact,
}: PresenceRowProps): ReactElement {
  const viewer = useCurrentUser();
  const { fontScale } = useWindowDimensions();
  const otherMembers = listOtherMembers(capsule, viewer.id);
  const members = [viewer, ...otherMembers];
  const sizes =
    isCompact || members.length > MAX_REGULAR_MEMBER_COUNT ? COMPACT_SIZES : REGULAR_SIZES;
  const isPresent = ({ id }: User): boolean => id === viewer.id || presentUserIds.includes(id);
  useArrivalFeedback(otherMembers.filter(isPresent));

  function getStatusLabel(member: User): string {
    if (member.id !== viewer.id && findOpenTime(capsule, member.id)) return 'opened';
    return isPresent(member) ? 'here' : 'not yet';
  }

  return (
    <View style={styles.row}>
      {members.map((member) => {
        const name = member.id === viewer.id ? 'You' : getFirstName(member.displayName);
        return (
          <View
            key={member.id}
            accessible
            accessibilityLabel={`${name}, ${getStatusLabel(member)}`}
            style={[styles.cell, { width: sizes.cell * Math.max(1, fontScale) }]}
          >
            <PresenceAvatar user={member} size={sizes.avatar} isPresent={isPresent(member)} />
            <Text variant="captionStrong" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <Text variant="caption" color="textMuted">
              {getStatusLabel(member)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: SPACING.md },
  cell: { alignItems: 'center' },
  name: { maxWidth: '100%', marginTop: SPACING.xs, paddingHorizontal: 2 },
});
