import { DEFAULT_ACCENT, type Accent } from './palette';

/** The theme colours, round the colour wheel. A key is what the settings store. */
export const ACCENTS = {
  blue: DEFAULT_ACCENT,
  sky: { dark: '#7DD3FC', light: '#0369A1' },
  ramune: { dark: '#22D3EE', light: '#0E7490' },
  lagoon: { dark: '#2DD4BF', light: '#0F766E' },
  mint: { dark: '#A7F3D0', light: '#047857' },
  melonSoda: { dark: '#4ADE80', light: '#147A3A' },
  matcha: { dark: '#A8C97F', light: '#4A6B24' },
  lime: { dark: '#C6F432', light: '#557000' },
  popcorn: { dark: '#FDE85A', light: '#7A6500' },
  gold: { dark: '#FBBF24', light: '#935F00' },
  churro: { dark: '#DDB892', light: '#7F5539' },
  sunset: { dark: '#FB923C', light: '#B4470B' },
  coral: { dark: '#FFA794', light: '#B23F26' },
  candyApple: { dark: '#FF7A85', light: '#BE123C' },
  sakura: { dark: '#FBCFE0', light: '#AD3A68' },
  cottonCandy: { dark: '#F783C0', light: '#BE1873' },
  neon: { dark: '#E879F9', light: '#A21CAF' },
  wisteria: { dark: '#CDB4FE', light: '#7535D4' },
  twilight: { dark: '#939CFA', light: '#4338CA' },
  steel: { dark: '#CBD5E1', light: '#475569' },
} as const satisfies Record<string, Accent>;

export type ThemeColor = keyof typeof ACCENTS;

export const THEME_COLORS = Object.keys(ACCENTS) as ThemeColor[];

/** The user's choice is remembered when Pro ends, and shows again when it returns. */
export function themeColorOf(choice: string, isPro: boolean): ThemeColor {
  return THEME_COLORS.find(color => isPro && color === choice) ?? 'blue';
}
