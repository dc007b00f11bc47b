import { screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { OpenAnimation } from '../../src/components/envelope/OpenAnimation';
import { SealAnimation } from '../../src/components/envelope/SealAnimation';
import { advanceTimers, renderComponent } from './renderComponent';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const ENVELOPE_PROPS = { color: 'sky', initial: 'M', width: 280 } as const;
const MAX_DURATION_MS = 1500;

function createSealAnimation(isStarted: boolean, onComplete = jest.fn()) {
  return <SealAnimation {...ENVELOPE_PROPS} isSealed={isStarted} onComplete={onComplete} />;
}

function createOpenAnimation(isStarted: boolean, onComplete = jest.fn()) {
  return <OpenAnimation {...ENVELOPE_PROPS} isOpen={isStarted} onComplete={onComplete} />;
}

describe.each([
  ['SealAnimation', createSealAnimation, 'heavy'],
  ['OpenAnimation', createOpenAnimation, 'success'],
])('%s', (_, createAnimation, expectedEffect) => {
  describe.each([false, true])('with Reduce Motion %s', (isMotionReduced) => {
    beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced));

    it('does not complete before it is started', () => {
      const onComplete = jest.fn();
      renderComponent(createAnimation(false, onComplete));

      advanceTimers(MAX_DURATION_MS);

      expect(onComplete).not.toHaveBeenCalled();
    });

    it('completes once after it is started', () => {
      const onComplete = jest.fn();
      renderComponent(createAnimation(false, onComplete));

      screen.rerender(createAnimation(true, onComplete));
      advanceTimers(MAX_DURATION_MS);

      expect(onComplete).toHaveBeenCalledTimes(1);
    });

    it(`plays one ${expectedEffect} haptic`, () => {
      const { haptics } = renderComponent(createAnimation(true));

      advanceTimers(MAX_DURATION_MS);

      expect(haptics.effects).toEqual([expectedEffect]);
    });

    it('does not complete after it is unmounted', () => {
      const onComplete = jest.fn();
      renderComponent(createAnimation(true, onComplete));

      screen.unmount();
      advanceTimers(MAX_DURATION_MS);

      expect(onComplete).not.toHaveBeenCalled();
    });
  });
});
