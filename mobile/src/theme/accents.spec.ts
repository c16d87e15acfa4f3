import { ACCENTS, THEME_COLORS, themeColorOf } from './accents';
import { surfaces } from './palette';

/** WCAG's relative luminance. */
function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

it('offers 20 different colours', () => {
  expect(new Set(Object.values(ACCENTS).flatMap(Object.values)).size).toBe(2 * 20);
});

it.each(THEME_COLORS)('keeps %s readable on each ground and card, and on a toast', color => {
  const { dark, light } = surfaces;
  const contrasts = [
    ...[dark.ground, dark.card, dark.border].map(ground => contrast(ACCENTS[color].dark, ground)),
    ...[light.ground, light.card].map(ground => contrast(ACCENTS[color].light, ground)),
  ];
  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
});

it('shows the default without Pro, and for a colour that it does not know', () => {
  expect(themeColorOf('sakura', true)).toBe('sakura');
  expect(themeColorOf('sakura', false)).toBe('blue');
  expect(themeColorOf('constructor', true)).toBe('blue');
});
