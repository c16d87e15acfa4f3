import type { ReactElement } from 'react';
import { G, Path, Text } from 'react-native-svg';
import { fonts } from '../../theme/fonts';
import { surfaces } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';

// Both halves are 140 high, with a notch at each end of the tear and nine holes along it.
const TORN_DOWN = 'v3.5a2.5 2.5 0 0 0 0 5v4.5'.repeat(9);
const TORN_UP = 'v-4.5a2.5 2.5 0 0 0 0-5v-3.5'.repeat(9);
const KEPT_HALF = `M16 0H208.5a11.5 11.5 0 0 0 11.5 11.5${TORN_DOWN}a11.5 11.5 0 0 0-11.5 11.5H16a16 16 0 0 1-16-16V16A16 16 0 0 1 16 0Z`;
const TORN_HALF = `M11.5 0H62a16 16 0 0 1 16 16V124a16 16 0 0 1-16 16H11.5A11.5 11.5 0 0 0 0 128.5${TORN_UP}A11.5 11.5 0 0 0 11.5 0Z`;
const LOOP = 'M140 72C163 72 182 65 182 49a13 13 0 0 0-26 0C156 65 175 72 198 72';
const BARS = '3 3 1.5 3 6 2 1.5 4 3 2 1.5 2 5 4 1.5 2';

/** Part of a drawing. Its words are the app's mark, and are the same in every language. */
export default function LandingTicket(): ReactElement {
  const { accent } = usePalette();
  const { ground: paper, inverse: ink, secondary, border } = surfaces.light;
  const smallPrint = { fontFamily: fonts.latin.bold, fontSize: 10, letterSpacing: 1.5 };
  return (
    <>
      <Path d={KEPT_HALF} fill={paper} />
      <Text x={20} y={76} fontFamily={fonts.japanese.bold} fontSize={52} fill={ink}>
        半券
      </Text>
      <Path d={LOOP} fill="none" stroke={ink} strokeWidth={5.5} strokeLinecap="round" />
      <Path d="M22 98H198" stroke={border} />
      <Text {...smallPrint} x={22} y={121} fill={ink}>
        ADMIT ONE
      </Text>
      <Text {...smallPrint} x={199} y={121} textAnchor="end" fill={secondary}>
        NO. 0001
      </Text>
      <G transform="translate(224 4) rotate(10 0 140)">
        <Path d={TORN_HALF} fill={accent} />
        <Path d="M41 24V116" stroke={ink} strokeWidth={36} strokeDasharray={BARS} />
      </G>
    </>
  );
}
