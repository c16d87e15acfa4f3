import moment from 'moment';
import { type ReactElement, useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, Text } from 'react-native';
import ModalPicker from 'react-native-modal-datetime-picker';
import { surfaces } from '../../theme/palette';
import { space, typeScale } from '../../theme/tokens';
import type { DateTimePickerProps } from '../views';

const { DATE, TIME } = moment.HTML5_FMT;

/** The native pickers work in the phone's zone, so wall-clock fields travel as a local `Date`. */
function local(day: string, time: string): Date {
  return moment(`${day}T${time}`).toDate();
}

export default function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const { visible, mode, value, range, language, title, confirmLabel, cancelLabel } = props;
  const { from, to } = range ?? {};

  // On Android the library keeps the callbacks of the render that opened it.
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });

  const dates = useMemo(() => {
    const [day, time] = value.split('T');
    if (mode === 'time') {
      // On the real day, the phone's zone may skip this hour for summer time. None does on this one.
      return { date: local(`${moment().year()}-01-15`, time) };
    }
    if (!from || !to) {
      return { date: local(day, '12:00') };
    }
    // The library throws when the bounds are out of order.
    const [first, last] = [from, to].sort();
    const nearest = [first, day, last].sort()[1];
    return {
      date: local(nearest, '12:00'),
      minimumDate: local(first, '00:00'),
      maximumDate: local(last, '23:59'),
    };
  }, [mode, value, from, to]);

  const Header = useCallback(
    () => (
      <Text accessibilityRole="header" style={styles.title}>
        {title}
      </Text>
    ),
    [title],
  );

  function handleConfirm(date: Date): void {
    const [day, time] = latest.current.value.split('T');
    const picked = moment(date);
    latest.current.onConfirm(
      latest.current.mode === 'date'
        ? `${picked.format(DATE)}T${time}`
        : `${day}T${picked.format(TIME)}`,
    );
  }

  return (
    <ModalPicker
      {...dates}
      isVisible={visible}
      mode={mode}
      // Only by its locale does iOS give the app's 24-hour clock, and the day before the month.
      locale={language === 'en' ? 'en-GB' : language}
      is24Hour
      isDarkModeEnabled
      customHeaderIOS={Header}
      confirmTextIOS={confirmLabel}
      cancelTextIOS={cancelLabel}
      positiveButton={{ label: confirmLabel }}
      negativeButton={{ label: cancelLabel }}
      onConfirm={handleConfirm}
      onCancel={() => latest.current.onCancel()}
    />
  );
}

const styles = StyleSheet.create({
  title: {
    paddingTop: space.lg,
    color: surfaces.dark.text,
    fontSize: typeScale.button.fontSize,
    textAlign: 'center',
  },
});
