import * as Haptics from 'expo-haptics';

import { hapticsService } from '../../src/device/haptics';
import { describeOnPlatform } from './describeOnPlatform';

jest.mock('expo-haptics');

describeOnPlatform('ios', () => {
  it('plays an impact on the Taptic Engine', () => {
    hapticsService.play('heavy');

    expect(Haptics.impactAsync).toHaveBeenCalledWith(Haptics.ImpactFeedbackStyle.Heavy);
  });
});

describeOnPlatform('android', () => {
  it('plays haptics as touch feedback', () => {
    hapticsService.play('heavy');

    expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith('long-press');
  });
});
