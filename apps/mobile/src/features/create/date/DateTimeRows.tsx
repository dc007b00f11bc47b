import { getLatestUnlockTimeMs } from '@capsule/contract';
import { clamp } from 'date-fns/clamp';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';

import { useServerTime } from '../../../api/useServerTime';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useFormatter } from '../../../formatting/useFormatter';
import { useServices } from '../../../services/ServicesContext';

interface DateTimeRowsProps {
  date: Date;
  onChange: (date: Date) => void;
}

export function DateTimeRows({ date, onChange }: DateTimeRowsProps): ReactElement {
  const { DateTimePicker } = useServices();
  const formatter = useFormatter();
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);
  // The picker is limited to whole days, since Android cannot limit the time. The step explains
  // a time that is out of range.
  const start = new Date(useServerTime((nowMs) => startOfDay(nowMs).getTime()));
  const end = endOfDay(getLatestUnlockTimeMs(start.getTime()));

  function confirmDate(pickedDate: Date): void {
    setPickerMode(null);
    onChange(startOfMinute(pickedDate));
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Calendar}
          label="Date"
          value={formatter.formatShortDate(date)}
          onPress={() => setPickerMode('date')}
        />
        <ListRow
          icon={Clock}
          label="Time"
          value={formatter.formatTime(date)}
          onPress={() => setPickerMode('time')}
        />
      </ListGroup>
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          value={clamp(date, { start, end })}
          minimumDate={start}
          maximumDate={end}
          onConfirm={confirmDate}
          onDismiss={() => setPickerMode(null)}
        />
      )}
    </>
  );
}
