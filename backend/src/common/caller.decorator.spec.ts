import { networkOf } from './caller.decorator';

it.each([
  ['192.0.2.1', '::ffff:192.0.2.1', true],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
  ['2001:db8::1', '2001:db8:0:0:ffff::2', true],
  ['2001:db8::1', '2001:db8:0:1::1', false],
  ['', 'not an address', true],
])('%j and %j are one client: %s', (one, other, same) => {
  expect(networkOf(one) === networkOf(other)).toBe(same);
});
