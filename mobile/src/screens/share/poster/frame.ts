import { createContext, useContext } from 'react';
import { SCHEMES, type Scheme } from '../../../theme/artwork';

/** Every length on a poster is in units of which its width has this many. */
export const WIDTH = 360;
export const MARGIN = 24;
export const COLUMN = WIDTH - 2 * MARGIN;
/** Where the top line of text starts. Social apps put their own header over the top of a story. */
export const TOP = { tall: 58, square: 20 };

/** In a story, a page waits with its numbers at zero until it plays. A card is always still. */
export type Motion = 'waiting' | 'playing' | 'still';

export interface Frame {
  /** Points to a unit. */
  unit: number;
  height: number;
  isSquare: boolean;
  motion: Motion;
  /** Keeps the poster from being captured until the function that it returns is called. */
  hold?: () => () => void;
}

export const FrameContext = createContext<Frame>({
  unit: 1,
  height: WIDTH,
  isSquare: true,
  motion: 'still',
});
export const SchemeContext = createContext<Scheme>(SCHEMES.blue);

export function useFrame(): Frame {
  return useContext(FrameContext);
}

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

/** Chooses between a value for the 9:16 poster and one for the square. */
export function usePick(): <T>(tall: T, square: T) => T {
  const { isSquare } = useFrame();
  return (tall, square) => (isSquare ? square : tall);
}
