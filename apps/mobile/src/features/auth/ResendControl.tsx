import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServerClock } from '../../api/ApiContext';
import { useServerTime } from '../../api/useServerTime';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { formatDuration } from '../../formatting/units';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';

export const RESEND_DELAY_MS = 30_000;

interface ResendControlProps {
  /** Skips the countdown, because the current code can no longer succeed. */
  isCodeUnusable: boolean;
  isSending: boolean;
  /** Call `onSent` once the new code is sent, which restarts the countdown. */
  onResend: (onSent: () => void) => void;
}

export function ResendControl({
  isCodeUnusable,
  isSending,
  onResend,
}: ResendControlProps): ReactElement {
  const clock = useServerClock();
  const [sentAtMs, setSentAtMs] = useState(() => clock.getTimeMs());
  const remainingSeconds = useServerTime((nowMs) =>
    Math.max(0, Math.floor((sentAtMs + RESEND_DELAY_MS - nowMs) / 1000)),
  );

  return (
    <View style={styles.container}>
      {remainingSeconds > 0 && !isCodeUnusable ? (
        <Text variant="footnote" color="textMuted" align="center">
          Send a new code in {formatDuration(remainingSeconds)}
        </Text>
      ) : (
        <Button
          label="Send a new code"
          variant="tinted"
          size="small"
          isLoading={isSending}
          onPress={() => onResend(() => setSentAtMs(clock.getTimeMs()))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
