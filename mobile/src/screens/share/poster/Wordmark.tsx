import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { G, Path } from 'react-native-svg';
import Box from './Box';
import { useFrame, useScheme } from './frame';
import Print from './Print';

interface WordmarkProps {
  size?: number;
  /** For where it does not stand on the poster's own ground. */
  colors?: { ink: string; ground: string };
}

const TICKET =
  'M-30-22H10a5 5 0 0 0 10 0H30a6 6 0 0 1 6 6V16a6 6 0 0 1-6 6H20a5 5 0 0 0-10 0H-30a6 6 0 0 1-6-6V-16a6 6 0 0 1 6-6Z';
const LOOP = 'M-28 11C-14 11-2.5 7-2.5-3a8 8 0 0 0-16 0C-18.5 7-7 11 7 11';

export default function Wordmark({ size = 16, colors }: WordmarkProps): ReactElement {
  const { t } = useTranslation();
  const { unit } = useFrame();
  const scheme = useScheme();
  const { ink, ground } = colors ?? scheme;
  return (
    <Box row gap={size * 0.3}>
      <Svg width={size * 1.6 * unit} height={size * 1.28 * unit} viewBox="-40 -32 80 64">
        <G transform="rotate(-15)" fill="none" strokeLinecap="round">
          <Path d={TICKET} fill={ink} />
          <Path d={LOOP} stroke={ground} strokeWidth={4.5} />
          <Path d="M15-11V12" stroke={ground} strokeWidth={3} strokeDasharray="2 8" />
        </G>
      </Svg>
      <Print text={t('common.appName')} size={size} color={ink} />
    </Box>
  );
}
