import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticEffect, HapticsService } from '../services/system';

const IOS_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  heavy: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/**
 * These follow the system's touch feedback setting, unlike the calls above, and exist on every
 * supported Android version.
 */
const ANDROID_EFFECTS: Record<HapticEffect, Haptics.AndroidHaptics> = {
  selection: Haptics.AndroidHaptics.Clock_Tick,
  light: Haptics.AndroidHaptics.Context_Click,
  heavy: Haptics.AndroidHaptics.Long_Press,
  success: Haptics.AndroidHaptics.Virtual_Key,
};

export const hapticsService: HapticsService = {
  play(effect) {
    if (Platform.OS === 'ios') void IOS_EFFECTS[effect]();
    else void Haptics.performAndroidHapticsAsync(ANDROID_EFFECTS[effect]);
  },
};
