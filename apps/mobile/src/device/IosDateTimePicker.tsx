import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import type { DateTimePickerProps } from '../services/dateTimePicker';
import { useTheme } from '../theme/ThemeProvider';

const PRESENTATION_BY_MODE = {
  date: { title: 'Choose a day', display: 'inline' },
  time: { title: 'Choose a time', display: 'spinner' },
} as const;

/** Reports the outcome after the sheet has closed, because the caller then unmounts it. */
export function IosDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const { scheme, colors } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);
  const [status, setStatus] = useState<'open' | 'confirmed' | 'dismissed'>('open');
  const { title, display } = PRESENTATION_BY_MODE[mode];

  return (
    <Sheet
      isVisible={status === 'open'}
      title={title}
      onClose={() => setStatus('dismissed')}
      onClosed={() => (status === 'confirmed' ? onConfirm(selectedDate) : onDismiss())}
      footer={<Button label="Done" onPress={() => setStatus('confirmed')} />}
    >
      <NativeDateTimePicker
        mode={mode}
        display={display}
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
        themeVariant={scheme}
        accentColor={colors.accent}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
