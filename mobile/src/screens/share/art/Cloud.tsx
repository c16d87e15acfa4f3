import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useScheme } from '../poster/frame';
import { place, type Placement } from './geometry';

const OUTLINE = 'M0 0a11 11 0 0 1 4-21a19 19 0 0 1 36-7a14 14 0 0 1 21 10a9 9 0 0 1 1 18Z';

export default function Cloud(at: Placement): ReactElement {
  return <Path transform={place(at)} d={OUTLINE} fill={useScheme().soft} />;
}
