import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DateTimePickerProps } from '../../src/services/dateTimePicker';

/**
 * Exposes its props on a view labelled "date picker" or "time picker":
 * `fireEvent(screen.getByLabelText('date picker'), 'confirm', value)`, or `'dismiss'`.
 */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return <View accessibilityLabel={`${props.mode} picker`} {...props} />;
}
