import { inPickerOrder } from './pickerOrder';

it('puts the usual rides first and closed ones last, however often they were ridden', () => {
  const attractions = [
    { id: 'gone', genre: 'coaster', closed: true },
    { id: 'show', genre: 'show', closed: false },
    { id: 'coaster', genre: 'coaster', closed: false },
    { id: 'usual', genre: 'kids', closed: false },
  ];
  expect(inPickerOrder(attractions, { gone: 9, usual: 2 }).map(({ id }) => id)).toEqual([
    'usual',
    'coaster',
    'show',
    'gone',
  ]);
});
