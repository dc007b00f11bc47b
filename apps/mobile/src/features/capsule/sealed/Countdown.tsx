import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useServerTime } from '../../../api/useServerTime';
import { Text } from '../../../components/Text';
import { formatCountdownLabel, getCountdownCells } from '../../../formatting/countdown';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { SCREEN_MARGIN, SPACING } from '../../../theme/metrics';
import { MAX_FONT_SCALE } from '../../../theme/typography';

const DIGIT_WIDTH = 23;
const CELL_COUNT = 4;
const MAX_DIGIT_COUNT = 3;

interface CountdownProps {
  unlockAt: string;
  /** Shows the seconds alone. */
  isLastMinute: boolean;
}

/** Each digit has a fixed width, so nothing shifts from one second to the next. */
export function Countdown({ unlockAt, isLastMinute }: CountdownProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const nowMs = useServerTime((serverTimeMs) => serverTimeMs);
  const allCells = getCountdownCells(nowMs, unlockAt);
  const cells = isLastMinute ? allCells.slice(-1) : allCells;

  const digitWidth = DIGIT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const fitsOneRow = CELL_COUNT * MAX_DIGIT_COUNT * digitWidth <= width - 2 * SCREEN_MARGIN;
  const columnCount = fitsOneRow ? CELL_COUNT : CELL_COUNT / 2;

  return (
    <View accessible role="timer" accessibilityLabel={formatCountdownLabel(nowMs, unlockAt)}>
      <View aria-hidden style={styles.row}>
        {cells.map(({ unit, label, text }, cellIndex) => (
          <View
            key={unit}
            style={[
              styles.cell,
              !fitsOneRow && styles.halfWidthCell,
              cellIndex % columnCount > 0 && styles.dividedCell,
            ]}
          >
            <View style={styles.digits}>
              {[...text].map((digit, digitIndex) => (
                <View key={digitIndex} style={[styles.digit, { width: digitWidth }]}>
                  <Text
                    variant="numeralLarge"
                    color={isLastMinute ? 'accent' : 'text'}
                    align="center"
                    // Wider than its cell, so that a wide glyph is not clipped.
                    style={{ width: 2 * digitWidth }}
                  >
                    {digit}
                  </Text>
                </View>
              ))}
            </View>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: SPACING.md },
  cell: { flexGrow: 1, alignItems: 'center' },
  halfWidthCell: { width: '50%' },
  dividedCell: { borderStartWidth: 1, borderColor: colors.control },
  digits: { flexDirection: 'row' },
  digit: { alignItems: 'center' },
}));
