import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api/useIsOnline';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RetryBanner } from '../../components/RetryBanner';
import { SPACING } from '../../theme/metrics';
import { NotificationHint } from '../notifications/NotificationHint';

interface LibraryNoticesProps {
  hasRefreshError: boolean;
  isRetrying: boolean;
  onRetry: () => void;
  hasNotificationHint: boolean;
}

export function LibraryNotices({
  hasRefreshError,
  isRetrying,
  onRetry,
  hasNotificationHint,
}: LibraryNoticesProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <View>
      {!isOnline && (
        <View style={styles.notice}>
          <OfflineBanner />
        </View>
      )}
      {isOnline && hasRefreshError && (
        <View style={styles.notice}>
          <RetryBanner onRetry={onRetry} isRetrying={isRetrying} />
        </View>
      )}
      {hasNotificationHint && <NotificationHint style={styles.notice} />}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: SPACING.xs, marginBottom: SPACING.sm } });
