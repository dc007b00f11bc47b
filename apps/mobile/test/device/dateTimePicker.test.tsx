import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker } from '../../src/device/AndroidDateTimePicker';
import { IosDateTimePicker } from '../../src/device/IosDateTimePicker';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker';
import { advanceTimers, renderComponent } from '../components/renderComponent';
import { describeOnPlatform } from './describeOnPlatform';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: (props: object) => <View testID="native-picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

const SHEET_CLOSE_MS = 1000;
const PICKED_DATE = new Date('2028-03-04T18:00:00Z');

function createProps(): DateTimePickerProps {
  return {
    mode: 'date',
    value: new Date('2028-01-10T18:00:00Z'),
    minimumDate: new Date('2027-01-10T00:00:00Z'),
    maximumDate: new Date('2037-01-10T00:00:00Z'),
    onConfirm: jest.fn(),
    onDismiss: jest.fn(),
  };
}

beforeEach(() => jest.clearAllMocks());

describeOnPlatform('ios', () => {
  function pickDateAndPress(buttonName: string) {
    const props = createProps();
    renderComponent(<IosDateTimePicker {...props} />);
    fireEvent(screen.getByTestId('native-picker'), 'valueChange', {}, PICKED_DATE);
    fireEvent.press(screen.getByRole('button', { name: buttonName }));
    return props;
  }

  it('confirms the picked date with Done', () => {
    const { onConfirm } = pickDateAndPress('Done');

    advanceTimers(SHEET_CLOSE_MS);

    expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE);
  });

  it('reports nothing while the sheet is closing', () => {
    expect(pickDateAndPress('Done').onConfirm).not.toHaveBeenCalled();
  });

  it('discards the picked date on dismissal', () => {
    const { onConfirm, onDismiss } = pickDateAndPress('Dismiss');

    advanceTimers(SHEET_CLOSE_MS);

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});

describeOnPlatform('android', () => {
  const openDialog = DateTimePickerAndroid.open as jest.Mock;

  function renderPicker() {
    const props = createProps();
    renderComponent(<AndroidDateTimePicker {...props} />);
    return { ...props, dialog: openDialog.mock.lastCall[0] };
  }

  it('confirms the date of the dialog', () => {
    const { dialog, onConfirm } = renderPicker();

    dialog.onValueChange({}, PICKED_DATE);

    expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE);
  });

  it.each(['onDismiss', 'onError'])('is dismissed after the dialog’s %s', (callbackName) => {
    const { dialog, onDismiss } = renderPicker();

    dialog[callbackName](new Error('No activity'));

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it('does not reset the dialog when its parent renders', () => {
    renderPicker();

    screen.rerender(<AndroidDateTimePicker {...createProps()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog when it unmounts', () => {
    renderPicker();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
