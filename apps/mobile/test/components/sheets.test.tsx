import { fireEvent, screen } from '@testing-library/react-native';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';

import { ActionSheet } from '../../src/components/ActionSheet';
import { Sheet, type SheetProps } from '../../src/components/Sheet';
import { Text } from '../../src/components/Text';
import { advanceTimers, renderComponent } from './renderComponent';

const CLOSE_DURATION_MS = 200;

function StatefulSheet(props: Partial<SheetProps>) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <Sheet isVisible={isVisible} onClose={() => setIsVisible(false)} {...props}>
      <Text>Content</Text>
    </Sheet>
  );
}

function StatefulActionSheet({ onAction }: { onAction: () => void }) {
  const [isVisible, setIsVisible] = useState(true);
  const actions = [{ label: 'Take photo', icon: Camera, onPress: onAction }];
  return (
    <ActionSheet isVisible={isVisible} onClose={() => setIsVisible(false)} actions={actions} />
  );
}

describe.each([
  ['the backdrop', () => fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }))],
  ['the back button', () => fireEvent(screen.getByText('Content'), 'requestClose')],
])('Sheet dismissal by %s', (_, requestDismissal) => {
  it('removes the content', () => {
    renderComponent(<StatefulSheet />);

    requestDismissal();
    advanceTimers(CLOSE_DURATION_MS);

    expect(screen.queryByText('Content')).toBeNull();
  });

  it('calls onClosed once', () => {
    const onClosed = jest.fn();
    renderComponent(<StatefulSheet onClosed={onClosed} />);

    requestDismissal();
    advanceTimers(CLOSE_DURATION_MS);

    expect(onClosed).toHaveBeenCalledTimes(1);
  });

  it('is ignored while isDismissible is false', () => {
    renderComponent(<StatefulSheet isDismissible={false} />);

    requestDismissal();
    advanceTimers(CLOSE_DURATION_MS);

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });
});

describe('ActionSheet', () => {
  it.each([
    ['does not run the action while closing', 'Take photo', CLOSE_DURATION_MS - 1, 0],
    ['runs the action once it has closed', 'Take photo', CLOSE_DURATION_MS, 1],
    ['runs no action when cancelled', 'Cancel', CLOSE_DURATION_MS, 0],
  ])('%s', (_, buttonName, elapsedMs, expectedCallCount) => {
    const onAction = jest.fn();
    renderComponent(<StatefulActionSheet onAction={onAction} />);

    fireEvent.press(screen.getByRole('button', { name: buttonName }));
    advanceTimers(elapsedMs);

    expect(onAction).toHaveBeenCalledTimes(expectedCallCount);
  });
});
