import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useScheme } from '../poster/frame';
import { around, place, type Placement } from './geometry';

/** A sunburst that reaches every edge of the poster. */
export default function Rays(at: Placement): ReactElement {
  const wedges = chunk(around(40, 800), 2).map(([from, to]) => `M0 0L${from}L${to}Z`);
  return (
    <Path transform={place(at)} d={wedges.join('')} fill={useScheme().soft} fillOpacity={0.6} />
  );
}
