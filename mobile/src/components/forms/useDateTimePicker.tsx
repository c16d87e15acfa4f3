import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { DateTimePickerProps } from '../../device/views';
import type { WallTime } from '../../domain/time';
import { useStores } from '../../hooks/useStores';

export interface PickerOptions extends Pick<DateTimePickerProps, 'mode' | 'range'> {
  label: string;
  value: WallTime;
  onChange: (value: WallTime) => void;
}

/** The phone's picker, to be rendered, and the way to open it. */
export function useDateTimePicker({ mode, range, label, value, onChange }: PickerOptions): {
  picker: ReactElement;
  open: () => void;
} {
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = useStores().device;
  // Held while the picker is open: Android resets its dialog whenever the value changes.
  const [openedAt, setOpenedAt] = useState<WallTime | null>(null);

  function open(): void {
    Keyboard.dismiss();
    setOpenedAt(value);
  }

  function handleConfirm(next: WallTime): void {
    setOpenedAt(null);
    onChange(next);
  }

  const picker = (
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
  );
  return { picker, open };
}
