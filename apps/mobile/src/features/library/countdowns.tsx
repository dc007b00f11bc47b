import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServerTime } from '../../api/useServerTime';
import { Text } from '../../components/Text';
import {
  formatCompactCountdown,
  getEpochMs,
  getLargestCountdownUnit,
} from '../../formatting/countdown';

// These components hold the lists' subscriptions to the clock, so a tick re-renders only their text.

const MAX_COUNTDOWN_FONT_SCALE = 1.5;

interface CountdownProps {
  unlockAt: string;
}

interface CountdownTextProps extends CountdownProps {
  value: string;
  caption: string;
  color: 'text' | 'accent';
}

function CountdownText({ unlockAt, value, caption, color }: CountdownTextProps): ReactElement {
  const isDue = useServerTime((nowMs) => nowMs >= getEpochMs(unlockAt));
  if (isDue) {
    return (
      <Text variant="label" color="accent">
        Ready
      </Text>
    );
  }
  return (
    <View style={styles.countdown}>
      <Text variant="numeral" color={color} maxFontSizeMultiplier={MAX_COUNTDOWN_FONT_SCALE}>
        {value}
      </Text>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_COUNTDOWN_FONT_SCALE}>
        {caption}
      </Text>
    </View>
  );
}

export function RowCountdown({ unlockAt }: CountdownProps): ReactElement {
  const count = useServerTime((nowMs) => getLargestCountdownUnit(nowMs, unlockAt).count);
  const unit = useServerTime((nowMs) => getLargestCountdownUnit(nowMs, unlockAt).unit);
  const caption = count === 1 ? unit : `${unit}s`;
  return <CountdownText unlockAt={unlockAt} value={String(count)} caption={caption} color="text" />;
}

export function HeroCountdown({ unlockAt }: CountdownProps): ReactElement {
  const value = useServerTime((nowMs) => formatCompactCountdown(nowMs, unlockAt));
  return <CountdownText unlockAt={unlockAt} value={value} caption="to go" color="accent" />;
}

const styles = StyleSheet.create({ countdown: { alignItems: 'flex-end' } });
