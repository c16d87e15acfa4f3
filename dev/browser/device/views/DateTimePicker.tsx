import { useRef, type ReactElement } from 'react';
import type { DateTimePickerProps } from '../../../../mobile/src/device/views';
import SystemSheet from './SystemSheet';

export default function DateTimePicker({
  visible,
  mode,
  value,
  range,
  language,
  onConfirm,
  ...sheet
}: DateTimePickerProps): ReactElement | null {
  const input = useRef<HTMLInputElement>(null);
  if (!visible) {
    return null;
  }
  const [date, time] = value.split('T');

  function handleConfirm(): void {
    const chosen = input.current!.value;
    onConfirm(mode === 'date' ? `${chosen}T${time}` : `${date}T${chosen}`);
  }

  return (
    <SystemSheet {...sheet} onConfirm={handleConfirm}>
      <input
        ref={input}
        required
        type={mode}
        lang={language}
        aria-label={sheet.title}
        {...(mode === 'date'
          ? { defaultValue: date, min: range?.from, max: range?.to }
          : { defaultValue: time })}
      />
    </SystemSheet>
  );
}
