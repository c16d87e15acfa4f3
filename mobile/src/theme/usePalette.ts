import { createContext, useContext } from 'react';
import { DEFAULT_ACCENT, surfaces, type Palette, type Tone } from './palette';

export const ToneContext = createContext<Tone>('dark');
export const AccentContext = createContext(DEFAULT_ACCENT);

/** The colours of the surface that the component stands on. */
export function usePalette(): Palette {
  const tone = useContext(ToneContext);
  return { ...surfaces[tone], accent: useContext(AccentContext)[tone] };
}
