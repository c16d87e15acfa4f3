import type { ReactElement, ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { PAPER } from '../../../theme/artwork';
import Box from './Box';
import OnPaper from './OnPaper';

interface TicketProps {
  width: number;
  padding: number;
  /** Goes below the tear line. */
  stub: ReactNode;
  children: ReactNode;
}

const CORNER = 20;
const NOTCH = 11;
/** The tear line runs this far under both halves, so that no seam shows. */
const LAP = 1;
const TEAR = 2 * (NOTCH + LAP);

/** White paper whose notches are real holes, through which the artwork shows. */
export default function Ticket({ width, padding, stub, children }: TicketProps): ReactElement {
  const half = { backgroundColor: PAPER.white, paddingHorizontal: padding };
  const notch = `a${NOTCH} ${NOTCH} 0 0 0 0`;
  return (
    <OnPaper>
      <Box width={width}>
        <Box
          {...half}
          paddingTop={padding}
          paddingBottom={4}
          borderTopLeftRadius={CORNER}
          borderTopRightRadius={CORNER}>
          {children}
        </Box>
        <Box height={TEAR} marginVertical={-LAP}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${width} ${TEAR}`}
            preserveAspectRatio="none">
            <Path
              d={`M0 0H${width}v${LAP}${notch} ${2 * NOTCH}v${LAP}H0v${-LAP}${notch} ${-2 * NOTCH}Z`}
              fill={PAPER.white}
            />
            <Path
              d={`M${NOTCH + 6} ${TEAR / 2}H${width - NOTCH - 6}`}
              stroke={PAPER.rule}
              strokeWidth={1.6}
              strokeDasharray="5 4"
            />
          </Svg>
        </Box>
        <Box
          {...half}
          paddingTop={3}
          paddingBottom={padding}
          borderBottomLeftRadius={CORNER}
          borderBottomRightRadius={CORNER}>
          {stub}
        </Box>
      </Box>
    </OnPaper>
  );
}
