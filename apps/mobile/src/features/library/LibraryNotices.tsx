import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api/useIsOnline';
import { Banner } from '../../components/Banner';
import { OfflineBanner } from '../../components/OfflineBanner';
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
          <Banner
            icon={CircleAlert}
            message="Couldn’t refresh just now."
            action={{ label: 'Retry', onPress: onRetry, isLoading: isRetrying }}
          />
        </View>
      )}
      {hasNotificationHint && <NotificationHint style={styles.notice} />}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: SPACING.xs, marginBottom: SPACING.sm } });
