import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/SkeletonRows';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';
import { StaleDataBanner } from '../shell/StaleDataBanner';
import { BlockedUserRow } from './BlockedUserRow';
import { useBlockedUsers } from './moderationQueries';

export function BlockedUsersScreen(): ReactElement {
  const blocksQuery = useBlockedUsers();
  const users = blocksQuery.data;

  return (
    <Screen>
      <ScreenHeader title="Blocked people" onBack={() => router.back()} />
      <ScreenBody contentStyle={styles.content}>
        <StaleDataBanner
          query={blocksQuery}
          offlineMessage="You’re offline. Connect to unblock someone."
        />
        {users === undefined && (
          <QueryPlaceholder
            query={blocksQuery}
            subject="This list"
            skeleton={<SkeletonRows count={2} />}
          />
        )}
        {users?.length === 0 && (
          <EmptyState
            icon={ShieldCheck}
            title="No one is blocked"
            message="You can block someone from a capsule they sent you, or from Contacts."
          />
        )}
        {users !== undefined && users.length > 0 && (
          <>
            <ListGroup>
              {users.map((user) => (
                <BlockedUserRow key={user.id} user={user} />
              ))}
            </ListGroup>
            <Text variant="caption" color="textMuted" style={styles.explanation}>
              They aren’t told. Unblocking someone brings their capsules back to your Library.
            </Text>
          </>
        )}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  explanation: { paddingHorizontal: SPACING.lg },
});
