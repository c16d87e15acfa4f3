import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { DateTimePickerProps } from '../../device/views';
import { datePart, type WallTime } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { useStores } from '../../hooks/useStores';
import Chip from '../Chip';

interface DateTimeChipProps extends Pick<DateTimePickerProps, 'mode' | 'range'> {
  label: string;
  value: WallTime;
  /** Shown in place of the value, which is then only where the picker starts. */
  placeholder?: string;
  onChange: (value: WallTime) => void;
}

/** Shows a date or a time on the park's clock, and opens the phone's picker to change it. */
export default function DateTimeChip({
  mode,
  range,
  label,
  value,
  placeholder,
  onChange,
}: DateTimeChipProps): ReactElement {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const { DateTimePicker } = useStores().device;
  // Held while the picker is open: Android resets its dialog whenever the value changes.
  const [openedAt, setOpenedAt] = useState<WallTime | null>(null);
  const shown =
    placeholder ?? (mode === 'date' ? format.date(datePart(value)) : format.wallTime(value));

  function handleOpen(): void {
    Keyboard.dismiss();
    setOpenedAt(value);
  }

  function handleConfirm(next: WallTime): void {
    setOpenedAt(null);
    onChange(next);
  }

  return (
    <>
      <Chip
        icon={mode === 'date' ? 'calendar-blank' : 'clock-outline'}
        label={shown}
        aria-label={`${label}: ${shown}`}
        onPress={handleOpen}
      />
      <DateTimePicker
        visible={openedAt !== null}
        mode={mode}
        value={openedAt ?? value}
        range={range}
        language={i18n.language}
        title={label}
        confirmLabel={t('common.done')}
        cancelLabel={t('common.cancel')}
        onConfirm={handleConfirm}
        onCancel={() => setOpenedAt(null)}
      />
    </>
  );
}
