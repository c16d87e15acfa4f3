import type { ReactElement, ReactNode } from 'react';
import { ACCENTS } from '../../theme/accents';
import { AccentContext } from '../../theme/usePalette';
import { useThemeColor } from './useThemeColor';

interface AccentProviderProps {
  children: ReactNode;
}

export default function AccentProvider({ children }: AccentProviderProps): ReactElement {
  return <AccentContext value={ACCENTS[useThemeColor()]}>{children}</AccentContext>;
}
