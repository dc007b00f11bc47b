import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { formatDuration } from '../../../formatting/units';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';

const ACCESSIBILITY_STEP_SECONDS = 5;
const DRAG_ACTIVATION_DISTANCE = 6;

interface SeekSliderProps {
  accessibilityLabel: string;
  positionSec: number;
  durationSec: number;
  onSeek: (positionSec: number) => void;
  /** Draws the track. `progress` ranges from 0 to 1 and follows the finger during a drag. */
  renderTrack: (progress: number) => ReactNode;
}

export function SeekSlider({
  accessibilityLabel,
  positionSec,
  durationSec,
  onSeek,
  renderTrack,
}: SeekSliderProps): ReactElement {
  const [width, setWidth] = useState(1);
  const [dragPositionSec, setDragPositionSec] = useState<number | null>(null);

  const clampPosition = (seconds: number): number => Math.min(durationSec, Math.max(0, seconds));
  const getPositionAt = (x: number): number => clampPosition((x / width) * durationSec);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onUpdate(({ x }) => setDragPositionSec(getPositionAt(x)))
    .onEnd(({ x }) => onSeek(getPositionAt(x)))
    .onFinalize(() => setDragPositionSec(null));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_ACTIVATION_DISTANCE)
    .onStart(({ x }) => onSeek(getPositionAt(x)));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSeek(clampPosition(positionSec + direction * ACCESSIBILITY_STEP_SECONDS));
  }

  const displayedPositionSec = clampPosition(dragPositionSec ?? positionSec);
  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityLabel={accessibilityLabel}
        aria-valuetext={`${formatDuration(positionSec)} of ${formatDuration(durationSec)}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.slider}
      >
        {renderTrack(durationSec > 0 ? displayedPositionSec / durationSec : 0)}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
