import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../services/dateTimePicker';
import { useServices } from '../services/ServicesContext';

/** Opens the dialog once. The library's component would reset it on every render of its parent. */
export function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): null {
  const { locale, errorReporter } = useServices();
  const confirmDate = useEffectEvent(onConfirm);
  const dismissPicker = useEffectEvent(onDismiss);

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: locale.getPreferences().uses24HourClock,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => dismissPicker(),
      onError: (error) => {
        errorReporter.reportError(error);
        dismissPicker();
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
