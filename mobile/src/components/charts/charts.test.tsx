import { fireEvent, render, screen } from '@testing-library/react-native';
import ColumnChart from './ColumnChart';

const columns = [10, 45, 20].map((amount, index) => ({
  tick: String(9 + index),
  name: `${9 + index}:00`,
  value: `${amount} min`,
  amount,
}));

test('a screen reader starts on the tallest column, and swipes through them to either end', () => {
  render(<ColumnChart title="Waits" columns={columns} />);
  const chart = screen.getByRole('adjustable', { name: 'Waits' });
  expect(chart).toHaveAccessibilityValue({ text: '10:00: 45 min' });
  for (const [actionName, text] of [
    ['increment', '11:00: 20 min'],
    ['increment', '11:00: 20 min'],
    ['decrement', '10:00: 45 min'],
    ['decrement', '9:00: 10 min'],
    ['decrement', '9:00: 10 min'],
  ]) {
    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } });
    expect(chart).toHaveAccessibilityValue({ text });
  }
});
