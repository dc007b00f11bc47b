import type { DateTimePickerProps } from '@capsule/mobile/src/services/dateTimePicker';
import { format } from 'date-fns/format';
import { useEffect, useRef, useState, type ReactElement } from 'react';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, minimumDate, maximumDate, onConfirm, onDismiss } = props;
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [texts, setTexts] = useState({
    date: format(value, INPUT_FORMATS.date),
    time: format(value, INPUT_FORMATS.time),
  });
  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog ref={dialogRef} className="picker" aria-label={`${mode} picker`} onCancel={onDismiss}>
      <form action={() => onConfirm(new Date(`${texts.date}T${texts.time}`))}>
        <label>
          {mode === 'date' ? 'Select date' : 'Select time'}
          <input
            type={mode}
            required
            value={texts[mode]}
            min={mode === 'date' ? format(minimumDate, INPUT_FORMATS.date) : undefined}
            max={mode === 'date' ? format(maximumDate, INPUT_FORMATS.date) : undefined}
            onChange={(event) => setTexts({ ...texts, [mode]: event.target.value })}
          />
        </label>
        <footer>
          <button type="button" onClick={onDismiss}>
            Cancel
          </button>
          <button type="submit">OK</button>
        </footer>
      </form>
    </dialog>
  );
}
