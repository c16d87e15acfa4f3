import { restingStop } from './drawerStops';

test.each([
  [380, 0, 'low'],
  [380, -600, 'half'],
  [190, -400, 'half'],
  [190, -600, 'full'],
  [10, 600, 'half'],
  [400, 600, 'low'],
])('let go %i down at %i points a second, the drawer rests at %s', (drop, velocity, stop) => {
  expect(restingStop({ low: 400, half: 200, full: 0 }, drop, velocity)).toBe(stop);
});
