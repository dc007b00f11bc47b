import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS } from '../../../theme/metrics';

const THUMB_SIZE = 14;

export function VideoTrack({ progress }: { progress: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.elapsed, { width: `${progress * 100}%` }]} />
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 4,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: RADIUS.full,
    backgroundColor: colors.borderStrong,
  },
  elapsed: { height: '100%', borderRadius: RADIUS.full, backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginStart: -THUMB_SIZE / 2,
    borderRadius: RADIUS.full,
    backgroundColor: colors.onPhoto,
  },
}));
