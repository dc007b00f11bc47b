import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';
import type { MediaPlayer, PlaybackController, PlaybackSource } from './PlaybackController';

const ACTION_BY_STATE = {
  paused: { verb: 'Play', icon: Play },
  loading: { verb: 'Pause', icon: Pause },
  playing: { verb: 'Pause', icon: Pause },
  failed: { verb: 'Retry', icon: RotateCw },
};

interface PlayButtonProps<Player extends MediaPlayer> {
  controller: PlaybackController<Player>;
  source: PlaybackSource;
  /** Completes the accessibility label, as in "Play voice note". */
  name: string;
}

export function PlayButton<Player extends MediaPlayer>({
  controller,
  source,
  name,
}: PlayButtonProps<Player>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const state = useStore(controller.store, (snapshot) => snapshot.state);
  const { verb, icon } = ACTION_BY_STATE[state];
  const isActive = state === 'playing' || state === 'loading';
  return (
    <PressableScale
      accessibilityLabel={`${verb} ${name}`}
      disabled={source.url === null}
      pressedScale={0.9}
      onPress={() => (isActive ? controller.pause() : controller.play(source))}
      style={styles.button}
    >
      {state === 'loading' ? (
        <ActivityIndicator aria-hidden color={colors.onAccent} />
      ) : (
        <Icon icon={icon} size={18} color="onAccent" isFilled={state !== 'failed'} />
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
}));
