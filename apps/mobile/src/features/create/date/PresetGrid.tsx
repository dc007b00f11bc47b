import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useServerTime } from '../../../api/useServerTime';
import { PressableScale } from '../../../components/PressableScale';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/useFormatter';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { getPresetDate, UNLOCK_PRESETS } from './unlockPresets';

/** From this font scale on, "Tomorrow" no longer fits a third of the screen. */
const TWO_COLUMN_FONT_SCALE = 1.2;

interface PresetGridProps {
  date: Date;
  onChange: (date: Date) => void;
}

export function PresetGrid({ date, onChange }: PresetGridProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const todayMs = useServerTime((nowMs) => startOfDay(nowMs).getTime());
  const flexBasis = useWindowDimensions().fontScale < TWO_COLUMN_FONT_SCALE ? '30%' : '45%';
  return (
    <View role="radiogroup" accessibilityLabel="Suggested dates" style={styles.grid}>
      {UNLOCK_PRESETS.map((preset) => {
        const presetDate = getPresetDate(preset, todayMs, date);
        const isSelected = isSameDay(presetDate, date);
        return (
          <PressableScale
            key={preset.label}
            role="radio"
            accessibilityLabel={preset.label}
            accessibilityHint={formatter.formatDate(presetDate)}
            aria-checked={isSelected}
            onPress={() => onChange(presetDate)}
            style={[styles.preset, { flexBasis }, isSelected && styles.selectedPreset]}
          >
            <Text variant="bodyStrong" align="center" style={styles.label}>
              {preset.label}
            </Text>
            <Text variant="caption" color="textMuted" align="center">
              {preset.duration.years
                ? formatter.formatYear(presetDate)
                : formatter.formatShortDayAndMonth(presetDate)}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  preset: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { fontSize: 15 },
  selectedPreset: {
    borderColor: colors.accent,
    backgroundColor: colors.accentMuted,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
}));
