import { CAPSULE_COLORS, type CapsuleColor } from '@capsule/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableScale } from '../../../components/PressableScale';
import { CAPSULE_PALETTES } from '../../../theme/colors';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../theme/metrics';
import { useContentField } from '../useContentField';

const NAME_BY_COLOR: Record<CapsuleColor, string> = {
  coral: 'Coral',
  honey: 'Honey',
  sage: 'Sage',
  sky: 'Sky',
  lilac: 'Lilac',
  rose: 'Rose',
};

export function ColorPicker({ draftId }: { draftId: string }): ReactElement {
  const styles = useStyles();
  const [selectedColor, setColor] = useContentField(draftId, 'color');
  return (
    <View role="radiogroup" accessibilityLabel="Envelope color" style={styles.row}>
      {CAPSULE_COLORS.map((color) => (
        <PressableScale
          key={color}
          role="radio"
          accessibilityLabel={`${NAME_BY_COLOR[color]} envelope`}
          aria-checked={color === selectedColor}
          pressedScale={0.88}
          onPress={() => setColor(color)}
          style={styles.target}
        >
          <View style={[styles.ring, color === selectedColor && styles.selectedRing]}>
            <View style={[styles.swatch, { backgroundColor: CAPSULE_PALETTES[color].body }]} />
          </View>
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Aligns the first swatch, not its touch target, with the text below.
  row: { flexDirection: 'row', marginStart: -7 },
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginHorizontal: -2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADIUS.full, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.text },
  swatch: { width: 26, height: 26, borderRadius: RADIUS.full },
}));
