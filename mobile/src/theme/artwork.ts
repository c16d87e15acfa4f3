import type { Genre } from '@hanken/contract';

/** A genre keeps its colour in every period and theme, so that two pies can be compared. */
export const GENRE_COLORS: Record<Genre, string> = {
  coaster: '#3B82F6',
  dark: '#FFFFFF',
  flat: '#F59E0B',
  water: '#5EEAD4',
  show: '#F472B6',
  kids: '#A78BFA',
  other: '#7B8494',
};

/** The inks of one Wrapped page or card. */
export interface Scheme {
  ground: string;
  /** Tone on tone, for artwork that text may cross. */
  soft: string;
  /** `ink` and `pop` both have a contrast of 4.5 on `ground`. */
  ink: string;
  pop: string;
  /** Has that contrast on white paper. */
  deep: string;
}

export const SCHEMES = {
  blue: { ground: '#1F56E0', soft: '#4B7BEE', ink: '#FFFFFF', pop: '#FDE85A', deep: '#1A3FB0' },
  red: { ground: '#C9163A', soft: '#E24463', ink: '#FFFFFF', pop: '#FFE9A8', deep: '#8E0C28' },
  sun: { ground: '#FCCF24', soft: '#FEE06B', ink: '#1C1404', pop: '#A50F2D', deep: '#92400E' },
  green: { ground: '#07553F', soft: '#12765A', ink: '#FFFFFF', pop: '#C6F56B', deep: '#043B2B' },
  pink: { ground: '#FFD6E2', soft: '#FFB8CD', ink: '#3B0A26', pop: '#B8124D', deep: '#B8124D' },
  violet: { ground: '#5323B5', soft: '#7146D0', ink: '#FFFFFF', pop: '#6EF0DA', deep: '#3A1687' },
  night: { ground: '#15133D', soft: '#2D2A6B', ink: '#FFFFFF', pop: '#FFC16B', deep: '#2D2A6B' },
  sand: { ground: '#F3EBDB', soft: '#E3D6BC', ink: '#1C1917', pop: '#B13A0A', deep: '#B13A0A' },
  black: { ground: '#161616', soft: '#2F3437', ink: '#FFFFFF', pop: '#FDE85A', deep: '#111827' },
} as const satisfies Record<string, Scheme>;

/** Tickets, receipts and prints. */
export const PAPER = { white: '#FFFFFF', ink: '#111827', faint: '#5B6472', rule: '#D1D5DB' };

/** Gondolas, balloons, fireworks and confetti. */
export const FESTIVE = ['#FDE85A', '#FF7A9C', '#6EF0DA', '#FFFFFF', '#FFA23E', '#8FB4FF'];

export const STAMP_INKS = ['#B8122F', '#1A3FB0', '#07614A', '#5323B5', '#A8400A'];

/** The evening sky, from the top down. */
export const DUSK = ['#3B2A8C', '#6A35A3', '#A83F9E', '#E2557F', '#FA8660', '#FFB457'];
