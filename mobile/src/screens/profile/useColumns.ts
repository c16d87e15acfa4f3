import { clamp } from 'es-toolkit';
import { useWindowDimensions } from 'react-native';
import { mostGrowth, typeScale } from '../../theme/tokens';

/** How many cells fit across, when each needs `width` for its captions at the usual text size. */
export function useColumns(width: number, most: number): number {
  const window = useWindowDimensions();
  const growth = Math.min(window.fontScale, mostGrowth(typeScale.caption.fontSize));
  return clamp(Math.floor(window.width / (width * growth)), 1, most);
}
