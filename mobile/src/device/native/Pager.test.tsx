import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { pagerCommands } from '../../../../test/doubles/native/views';
import Pager from './Pager';

const onPageChange = jest.fn();
const story = (page: number) => (
  <Pager page={page} onPageChange={onPageChange}>
    {['Totals', 'Top park', 'Top ride'].map(title => (
      <Text key={title}>{title}</Text>
    ))}
  </Pager>
);
const emit = (event: string, nativeEvent: object) =>
  fireEvent(screen.getByTestId('pager'), event, { nativeEvent });

beforeEach(() => jest.clearAllMocks());

test('reports a swipe, and does not turn to that page a second time', () => {
  render(story(0));
  emit('pageScrollStateChanged', { pageScrollState: 'dragging' });
  emit('pageScrollStateChanged', { pageScrollState: 'settling' });
  emit('pageSelected', { position: 1 });
  screen.rerender(story(1));

  expect(onPageChange.mock.calls).toEqual([[1]]);
  expect(pagerCommands.setPage).not.toHaveBeenCalled();
});

test('two quick taps turn two pages, and the late report of the first undoes nothing', () => {
  render(story(0));
  screen.rerender(story(1));
  screen.rerender(story(2));
  emit('pageSelected', { position: 1 });
  emit('pageSelected', { position: 2 });

  expect(pagerCommands.setPage.mock.calls).toEqual([[1], [2]]);
  expect(onPageChange).not.toHaveBeenCalled();
});
