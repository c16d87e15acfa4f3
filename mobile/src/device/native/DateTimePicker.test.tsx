import { render, screen } from '@testing-library/react-native';
import { resetPhone } from '../../../../test/doubles/native/phone';
import type { DateTimePickerProps } from '../views';
import DateTimePicker from './DateTimePicker';

const picker = (props: Partial<DateTimePickerProps>) => (
  <DateTimePicker
    visible
    mode="date"
    value="2025-03-09T02:30"
    language="ja"
    title="入園"
    confirmLabel="決定"
    cancelLabel="キャンセル"
    onConfirm={jest.fn()}
    onCancel={jest.fn()}
    {...props}
  />
);
const native = () => screen.getByTestId('picker').props;

test.each([
  ['date', '1998-07-20T02:30'],
  ['time', '2025-03-09T18:05'],
] as const)('picking the %s leaves the other part as it was', (mode, expected) => {
  const onConfirm = jest.fn();
  render(picker({ mode, onConfirm }));
  native().onConfirm(new Date(1998, 6, 20, 18, 5));
  expect(onConfirm).toHaveBeenCalledWith(expected);
});

test("a time is shown unbounded on a winter's day, where summer time cannot skip it", () => {
  render(picker({ mode: 'time', range: { from: '2025-03-09', to: '2025-03-10' } }));
  const { date, minimumDate } = native();
  expect([date.getMonth(), date.getHours(), date.getMinutes()]).toEqual([0, 2, 30]);
  expect(minimumDate).toBeUndefined();
});

test('a range covers whole days in order, and the picker opens inside it', () => {
  render(picker({ range: { from: '2024-12-31', to: '2024-01-01' } }));
  expect(native()).toMatchObject({
    minimumDate: new Date(2024, 0, 1),
    date: new Date(2024, 11, 31, 12),
    maximumDate: new Date(2024, 11, 31, 23, 59),
  });
});

test("Android's open dialog calls the newest handlers", () => {
  resetPhone('android');
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(picker({}));
  screen.rerender(picker(handlers));
  native().onConfirm(native().date);
  native().onCancel();

  expect(handlers.onConfirm).toHaveBeenCalledWith('2025-03-09T02:30');
  expect(handlers.onCancel).toHaveBeenCalled();
});
