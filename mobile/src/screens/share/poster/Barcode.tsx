import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { PAPER } from '../../../theme/artwork';
import Box from './Box';

interface BarcodeProps {
  /** Only varies the bars. Nothing can be read from them. */
  code: string;
  width: number;
  height: number;
}

export default function Barcode({ code, width, height }: BarcodeProps): ReactElement {
  const bars = [...code].map((character, index) => 1 + ((character.charCodeAt(0) + index) % 3));
  return (
    <Box width={width} height={height}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Path
          d={`M0 ${height / 2}H${width}`}
          stroke={PAPER.ink}
          strokeWidth={height}
          strokeDasharray={bars}
        />
      </Svg>
    </Box>
  );
}
