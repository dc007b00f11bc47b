import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Button } from '../../src/components/Button';
import { Footer } from '../../src/components/Footer';
import { ScreenBody } from '../../src/components/ScreenBody';
import { SegmentedControl } from '../../src/components/SegmentedControl';
import { TextField } from '../../src/components/TextField';
import { useToast } from '../../src/components/ToastProvider';
import { advanceTimers, renderComponent } from './renderComponent';

describe('Button', () => {
  it('plays a selection haptic when pressed', () => {
    const { haptics } = renderComponent(<Button label="Seal" onPress={jest.fn()} />);

    fireEvent.press(screen.getByRole('button', { name: 'Seal' }));

    expect(haptics.effects).toEqual(['selection']);
  });

  it.each([{ isLoading: true }, { disabled: true }])('is disabled with %j', (props) => {
    renderComponent(<Button label="Seal" onPress={jest.fn()} {...props} />);

    expect(screen.getByRole('button', { name: 'Seal' })).toBeDisabled();
  });
});

it('SegmentedControl exposes its value as the selected tab', () => {
  const options = [
    { value: 'light', label: 'Light' },
    { value: 'dark', label: 'Dark' },
  ];

  renderComponent(
    <SegmentedControl
      accessibilityLabel="Theme"
      options={options}
      value="dark"
      onChange={jest.fn()}
    />,
  );

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Dark');
});

it('TextField announces its error to the screen reader', () => {
  renderComponent(<TextField label="Email" error="Enter an email address" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter an email address');
});

it.each([
  ['shows', 700, true],
  ['hides', 500, false],
])('ScreenBody %s the footer divider for content %d pt high', (_, contentHeight, hasDivider) => {
  renderComponent(
    <ScreenBody testID="body" footer={<Button label="Seal" onPress={jest.fn()} />} />,
  );

  fireEvent(screen.getByTestId('body'), 'layout', { nativeEvent: { layout: { height: 500 } } });
  fireEvent(screen.getByTestId('body'), 'contentSizeChange', 390, contentHeight);

  expect(screen.UNSAFE_getByType(Footer).props.hasDivider).toBe(hasDivider);
});

describe('useToast', () => {
  function SaveButton() {
    const { showToast } = useToast();
    return <Button label="Save" onPress={() => showToast('Name changed')} />;
  }

  beforeEach(() => {
    renderComponent(<SaveButton />);
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  });

  it('shows the message', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('Name changed');
  });

  it('removes the message after 3 seconds', () => {
    advanceTimers(3000);

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
