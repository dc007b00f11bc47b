import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

const OPEN_TIMING = {
  duration: 320,
  easing: Easing.out(Easing.cubic),
  // SheetPanel replaces the slide with a cross-fade under Reduce Motion.
  reduceMotion: ReduceMotion.Never,
};
const CLOSE_TIMING = { ...OPEN_TIMING, duration: 200, easing: Easing.in(Easing.quad) };

export interface SheetProps extends Omit<SheetPanelProps, 'openProgress' | 'isClosing'> {
  isVisible: boolean;
  /**
   * Called once the sheet is fully dismissed. iOS cannot present another modal or a native picker
   * before then.
   */
  onClosed?: () => void;
}

/** A bottom sheet. Keep it mounted and toggle `isVisible`; children mount only while it shows. */
export function Sheet({ isVisible, onClosed, ...panelProps }: SheetProps): ReactElement {
  const openProgress = useSharedValue(0);
  const [isPresented, setIsPresented] = useState(isVisible);
  if (isVisible && !isPresented) setIsPresented(true);

  const finishClosing = useEffectEvent(() => {
    setIsPresented(false);
    // Modal reports its dismissal on iOS only.
    if (Platform.OS !== 'ios') onClosed?.();
  });

  useEffect(() => {
    if (!isPresented) return;
    if (isVisible) {
      openProgress.set(withTiming(1, OPEN_TIMING));
      return;
    }
    Keyboard.dismiss();
    openProgress.set(withTiming(0, CLOSE_TIMING));
    const timer = setTimeout(() => finishClosing(), CLOSE_TIMING.duration);
    return () => clearTimeout(timer);
  }, [isVisible, isPresented, openProgress]);

  return (
    <Modal
      visible={isPresented}
      transparent
      animationType="none"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => {
        if (panelProps.isDismissible !== false) panelProps.onClose();
      }}
      onDismiss={Platform.OS === 'ios' ? onClosed : undefined}
    >
      <SheetPanel {...panelProps} openProgress={openProgress} isClosing={!isVisible} />
    </Modal>
  );
}
