import type { ReactElement } from 'react';
import { datePart } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import Chip from '../Chip';
import { useDateTimePicker, type PickerOptions } from './useDateTimePicker';

interface DateTimeChipProps extends PickerOptions {
  /** Shown in place of the value, which is then only where the picker starts. */
  placeholder?: string;
}

/** Shows a date or a time on the park's clock, and opens the phone's picker to change it. */
export default function DateTimeChip({ placeholder, ...options }: DateTimeChipProps): ReactElement {
  const { mode, label, value } = options;
  const format = useFormat();
  const { picker, open } = useDateTimePicker(options);
  const shown =
    placeholder ?? (mode === 'date' ? format.date(datePart(value)) : format.wallTime(value));
  return (
    <>
      <Chip
        icon={mode === 'date' ? 'calendar-blank' : 'clock-outline'}
        label={shown}
        aria-label={`${label}: ${shown}`}
        onPress={open}
      />
      {picker}
    </>
  );
}
