export type Tone = 'dark' | 'light';

/** A theme colour: one shade that reads on the dark surface, and one on the light. */
export type Accent = Record<Tone, string>;

export const DEFAULT_ACCENT: Accent = { dark: '#60A5FA', light: '#1D4ED8' };

export const surfaces = {
  dark: {
    ground: '#000000',
    card: '#1A1A1A',
    border: '#2F3437',
    text: '#FFFFFF',
    secondary: '#9CA3AF',
    danger: '#FF6B6B',
    /** The fill of a primary control, whose content takes the colour of `ground`. */
    inverse: '#FFFFFF',
  },
  light: {
    ground: '#FFFFFF',
    card: '#F3F4F6',
    border: '#D1D5DB',
    text: '#111827',
    secondary: '#5B6472',
    danger: '#C81E1E',
    inverse: '#000000',
  },
} as const;

export const SCRIM = 'rgba(0, 0, 0, 0.6)';

export type ColorName = keyof (typeof surfaces)[Tone] | 'accent';
export type Palette = Record<ColorName, string>;
