import type { ReactElement, ReactNode } from 'react';
import { PAPER } from '../../../theme/artwork';
import { SchemeContext, useScheme } from './frame';

/** What is inside takes the inks for white paper. */
export default function OnPaper({ children }: { children: ReactNode }): ReactElement {
  const scheme = useScheme();
  return (
    <SchemeContext value={{ ...scheme, ground: PAPER.white, ink: PAPER.ink, pop: scheme.deep }}>
      {children}
    </SchemeContext>
  );
}
