import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { fit } from '../../../domain/share/fit';
import { PAPER, STAMP_INKS } from '../../../theme/artwork';
import { around } from '../art/geometry';
import Box from '../poster/Box';
import Print from '../poster/Print';

interface StampProps {
  /** Its place on the page, which picks its shape, ink and tilt. */
  index: number;
  name: string;
  foot?: string;
  /** An outline that waits for a stamp. */
  isBlank?: boolean;
}

const SIDE = 98;
const NAME = { size: 13, width: 74, lines: 4 };
const TILTS = [-9, 5, -3, 8, -6, 11, 3];
const OUTLINES = [
  'M-47 0a47 47 0 1 0 94 0a47 47 0 1 0-94 0',
  'M-38-40H38q8 0 8 8V32q0 8-8 8H-38q-8 0-8-8V-32q0-8 8-8Z',
  `M${around(8, 49, 0.5).join(' ')}Z`,
  `M0-45${around(20, 45, 1)
    .map(point => `A9 9 0 0 1 ${point}`)
    .join('')}`,
];
const LOOP = 'M-16-23C-6-23 5-25 5-30a5 4.5 0 0 0-10 0C-5-25 6-23 16-23';

export default function Stamp({ index, name, foot, isBlank }: StampProps): ReactElement {
  const ink = isBlank ? PAPER.faint : STAMP_INKS[index % STAMP_INKS.length];
  const outline = OUTLINES[index % OUTLINES.length];
  return (
    <Box
      width={SIDE}
      height={SIDE}
      tilt={TILTS[index % TILTS.length]}
      alignItems="center"
      justifyContent="center">
      <Box top={0} width={SIDE} height={SIDE}>
        <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
          {isBlank ? (
            <Path
              d={outline}
              transform="scale(0.9)"
              fill="none"
              stroke={PAPER.rule}
              strokeWidth={1.5}
              strokeDasharray="4 4"
            />
          ) : (
            <G fill="none" stroke={ink} strokeLinecap="round" strokeLinejoin="round">
              <Path d={outline} strokeWidth={2.2} strokeDasharray="70 3 24 2.6 110 3.4" />
              <Path d={outline} transform="scale(0.92)" strokeWidth={0.8} />
              {fit(name, NAME).lines.length < NAME.lines && <Path d={LOOP} strokeWidth={1.5} />}
            </G>
          )}
        </Svg>
      </Box>
      <Print text={name} {...NAME} leading={1.08} align="center" color={ink} />
      {foot ? (
        <Box bottom={14}>
          <Print text={foot} size={9} color={ink} />
        </Box>
      ) : null}
    </Box>
  );
}
