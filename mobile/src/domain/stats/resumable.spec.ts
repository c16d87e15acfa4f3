import { resumable } from './resumable';

test('only what changed at the newest end is added again, until an older visit changes', () => {
  const [a, b, c, d] = [...'abcd'].map(id => ({ id }));
  const sumOf = resumable('');
  function run(...history) {
    let added = '';
    const sum = sumOf(history, (before, visits) => {
      const ids = visits.map(({ id }) => id).join('');
      added = ids + added;
      return ids + before;
    });
    return { sum, added };
  }
  expect(run(c, b, a)).toEqual({ sum: 'cba', added: 'cba' });
  expect(run({ id: 'C' }, b, a)).toEqual({ sum: 'Cba', added: 'C' });
  expect(run(d, c, b, a)).toEqual({ sum: 'dcba', added: 'dc' });
  expect(run(d, c, { id: 'B' }, a)).toEqual({ sum: 'dcBa', added: 'dcBa' });
  expect(run(d, a)).toEqual({ sum: 'da', added: 'da' });
});
