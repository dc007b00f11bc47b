import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SCREEN_MARGIN } from '../../theme/metrics';

const MIN_SWIPE_DISTANCE = 48;

/** While mounted, Android's back button and iOS's edge swipe call `onBack` and keep the route. */
export function BackInterceptor({ onBack }: { onBack: () => void }): ReactElement | null {
  const navigation = useNavigation();

  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') onBack();
    else navigation.dispatch(action);
  });

  // The stack's own swipe would reveal the previous route and then spring back.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  if (Platform.OS !== 'ios') return null;
  const swipe = Gesture.Pan()
    .withTestId('back-swipe')
    .runOnJS(true)
    .onEnd(({ translationX }) => {
      if (translationX >= MIN_SWIPE_DISTANCE) onBack();
    });
  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.edge} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: SCREEN_MARGIN },
});
