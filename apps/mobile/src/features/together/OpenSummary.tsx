import type { Capsule } from '@capsule/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../api/ApiContext';
import { AvatarStack } from '../../components/AvatarStack';
import { PressableScale } from '../../components/PressableScale';
import { Text } from '../../components/Text';
import { formatUserNames } from '../../formatting/names';
import { useFormatter } from '../../formatting/useFormatter';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { findOpenTime, formatSubject, listMembers } from '../capsule/members';
import { MembersSheet } from '../capsule/MembersSheet';
import { useStartOfDay } from '../capsule/useStartOfDay';
import { groupOpens, type OpenGroup } from './openGroups';

function getHeading(capsule: Capsule, groups: OpenGroup[], viewerId: string): string {
  if (capsule.isPrivate) return 'Looking back';
  const ownGroup = groups.find(({ users }) => users.some(({ id }) => id === viewerId));
  return ownGroup && ownGroup.users.length > 1 ? 'Opened together' : 'Replies';
}

/** Says who opened the capsule and when. */
export function OpenSummary({ capsule }: { capsule: Capsule }): ReactElement {
  const viewerId = useCurrentUser().id;
  const { formatTimestamp } = useFormatter();
  const todayMs = useStartOfDay();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const groups = groupOpens(capsule);
  const waitingMembers = listMembers(capsule).filter(({ id }) => !findOpenTime(capsule, id));

  return (
    <View>
      <View style={styles.header}>
        <Text variant="heading" style={styles.heading}>
          {getHeading(capsule, groups, viewerId)}
        </Text>
        {!capsule.isPrivate && (
          <PressableScale
            accessibilityLabel="See who opened it"
            onPress={() => setIsSheetVisible(true)}
            style={styles.avatars}
          >
            <AvatarStack users={groups.flatMap(({ users }) => users)} ringColor="background" />
          </PressableScale>
        )}
      </View>
      {groups.map(({ users, openedAt }) => (
        <Text key={openedAt} variant="caption" color="textMuted" align="left">
          {formatSubject(users, viewerId)} opened it&nbsp;· {formatTimestamp(openedAt, todayMs)}
        </Text>
      ))}
      {waitingMembers.length > 0 && (
        <Text variant="caption" color="textMuted">
          Not opened yet by {formatUserNames(waitingMembers, viewerId)}
        </Text>
      )}
      <MembersSheet
        capsule={capsule}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  heading: { flex: 1 },
  avatars: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
