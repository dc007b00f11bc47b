import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { CapsulePalette } from '../../theme/colors';
import { WaxSeal } from './WaxSeal';

interface SplittingSealProps {
  palette: CapsulePalette;
  initial: string;
  size: number;
  /** 0 is intact and 1 is fully separated and transparent. */
  splitProgress: SharedValue<number>;
}

function SealHalf({
  side,
  splitProgress,
  ...sealProps
}: SplittingSealProps & { side: 'left' | 'right' }): ReactElement {
  const { size } = sealProps;
  const direction = side === 'left' ? -1 : 1;
  const poseStyle = useAnimatedStyle(() => {
    const progress = splitProgress.get();
    return {
      opacity: interpolate(progress, [0, 0.6, 1], [1, 1, 0]),
      transform: [
        { translateX: direction * size * 0.4 * progress },
        { translateY: size * 0.45 * progress ** 2 },
        { rotate: `${direction * 32 * progress}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[styles.half, { [side]: 0, width: size / 2, height: size }, poseStyle]}>
      <View style={{ position: 'absolute', [side]: 0 }}>
        <WaxSeal {...sealProps} />
      </View>
    </Animated.View>
  );
}

export function SplittingSeal(props: SplittingSealProps): ReactElement {
  const { splitProgress, ...sealProps } = props;
  const intactStyle = useAnimatedStyle(() => ({ opacity: splitProgress.get() > 0 ? 0 : 1 }));
  const halvesStyle = useAnimatedStyle(() => ({ opacity: splitProgress.get() > 0 ? 1 : 0 }));
  return (
    <>
      <Animated.View style={intactStyle}>
        <WaxSeal {...sealProps} progress={1} />
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, halvesStyle]}>
        <SealHalf side="left" {...props} />
        <SealHalf side="right" {...props} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({ half: { position: 'absolute', overflow: 'hidden' } });
