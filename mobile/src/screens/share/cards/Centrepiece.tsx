import type { ReactElement, ReactNode } from 'react';
import Box from '../poster/Box';
import { usePick } from '../poster/frame';
import Wordmark from '../poster/Wordmark';

/** One object in the middle of a card, over the app's name. */
export default function Centrepiece({ children }: { children: ReactNode }): ReactElement {
  const pick = usePick();
  return (
    <Box flex={1} alignItems="center" paddingTop={pick(48, 8)} paddingBottom={pick(34, 9)}>
      <Box flex={1} alignItems="center" justifyContent="center">
        {children}
      </Box>
      <Wordmark size={pick(19, 12)} />
    </Box>
  );
}
