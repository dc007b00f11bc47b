import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../../api/useIsOnline';
import { Banner } from '../../../components/Banner';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';
import { useUnlockPolling } from '../capsuleQueries';

/** Replaces the countdown from its end until the server reports the capsule as unlocked. */
export function UnlockStatus({ capsuleId }: { capsuleId: string }): ReactElement {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { isError } = useUnlockPolling(capsuleId);

  if (!isOnline) return <OfflineBanner message="It’s time! Connect to open this capsule." />;
  if (isError) {
    return (
      <Banner
        icon={CircleAlert}
        message="It’s time, but the server isn’t answering. We’ll keep trying."
      />
    );
  }
  return (
    <View style={styles.status}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="label" color="accent">
        Unlocking…
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: 66, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
