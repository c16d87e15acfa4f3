import { park, release } from '../../test/support/fixtures';
import { listChanges } from './changes';

it('lists what was changed, added and removed', () => {
  const before = release(1, [park('same'), park('closing'), park('dropped')]);
  const after = release(2, [park('same'), park('closing', { closed: true }), park('new')]);
  expect(listChanges(before.catalog, after.catalog)).toEqual([
    '~ park closing: closed false → true',
    '+ park new: new',
    '- park dropped: dropped',
  ]);
});
