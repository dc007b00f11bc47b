import type { CapsuleColor, UnlockTimeError } from '@capsule/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MESSAGE_BY_ERROR_CODE } from '../../../api/errorMessages';
import { useServerTime } from '../../../api/useServerTime';
import { Card } from '../../../components/Card';
import { ErrorText } from '../../../components/ErrorText';
import { Text } from '../../../components/Text';
import { useLayoutWidth } from '../../../components/useLayoutWidth';
import { formatSpan } from '../../../formatting/countdown';
import { useFormatter } from '../../../formatting/useFormatter';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { SPACING } from '../../../theme/metrics';

/** Below this layout width, a long date at full size would wrap. */
const MIN_LARGE_DATE_LAYOUT_WIDTH = 370;

interface UnlockDateCardProps {
  date: Date;
  color: CapsuleColor;
  timeError: UnlockTimeError | null;
}

export function UnlockDateCard({ date, color, timeError }: UnlockDateCardProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const isNarrow = useLayoutWidth() < MIN_LARGE_DATE_LAYOUT_WIDTH;
  const span = useServerTime((nowMs) => formatSpan(nowMs, date));
  return (
    <Card
      capsuleColor={color}
      style={[styles.card, isNarrow && styles.narrowCard, timeError && styles.invalidCard]}
    >
      <View accessible style={styles.texts}>
        <Text variant="captionStrong" color="textMuted" align="center">
          {formatter.formatWeekday(date)}
        </Text>
        <Text
          variant="numeralLarge"
          align="center"
          style={isNarrow ? styles.narrowDate : styles.date}
        >
          {formatter.formatDate(date)}
        </Text>
        <Text color="textMuted" align="center">
          at {formatter.formatTime(date)}
          {timeError === null && ` · ${span} from now`}
        </Text>
      </View>
      {timeError && <ErrorText message={MESSAGE_BY_ERROR_CODE[timeError]} align="center" />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.sm, paddingVertical: SPACING.xxl },
  narrowCard: { paddingVertical: SPACING.lg },
  invalidCard: { borderColor: colors.danger, paddingBottom: SPACING.lg },
  texts: { gap: SPACING.xs },
  date: { fontSize: 32, lineHeight: 40 },
  narrowDate: { fontSize: 26, lineHeight: 32 },
}));
