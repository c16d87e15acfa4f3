import { useWindowDimensions } from 'react-native';

interface Axis {
  fontSize: number;
  /** Whether a tick has room for its two digits, where ticks are `slot` apart. */
  isLabelled(tick: number, slot: number): boolean;
}

const FONT_SIZE = 11;
const MOST_GROWTH = 1.6;

/** SVG text ignores the phone's text size, so an axis applies it itself. */
export function useAxis(): Axis {
  const fontSize = FONT_SIZE * Math.min(useWindowDimensions().fontScale, MOST_GROWTH);
  return { fontSize, isLabelled: (tick, slot) => tick % Math.ceil((1.5 * fontSize) / slot) === 0 };
}
