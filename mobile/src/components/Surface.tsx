import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { surfaces, type Tone } from '../theme/palette';
import { ToneContext } from '../theme/usePalette';

interface SurfaceProps extends ViewProps {
  tone: Tone;
}

/** A black or white area. Everything on it takes its colours from it. */
export default function Surface({ tone, style, ...props }: SurfaceProps): ReactElement {
  return (
    <ToneContext value={tone}>
      <View {...props} style={[{ backgroundColor: surfaces[tone].ground }, style]} />
    </ToneContext>
  );
}
