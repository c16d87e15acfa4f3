import { memo, useContext, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import type { Badge } from '../../domain/badges/badges';
import { surfaces } from '../../theme/palette';
import { AccentContext } from '../../theme/usePalette';
import { emblems } from './artwork/emblems';
import { frames } from './artwork/frames';

interface BadgeArtProps {
  badge: Badge;
  isEarned: boolean;
  size: number;
}

const { ground, card, border, text, secondary } = surfaces.dark;
const UNEARNED = { face: card, edge: border, colour: border, ink: secondary };

/** For the black ground. An earned badge is white and the accent, and a Pro one swaps the two. */
function BadgeArt({ badge, isEarned, size }: BadgeArtProps): ReactElement {
  const accent = useContext(AccentContext).dark;
  const [face, colour] = badge.proOnly ? [accent, text] : [text, accent];
  const look = isEarned ? { face, edge: face, colour, ink: ground } : UNEARNED;
  const { outline, inlay } = frames()[badge.conditionType];
  const { areas, lines } = emblems()[badge.id];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={outline} fill={look.face} stroke={look.edge} strokeWidth={2} />
        <Path d={inlay} stroke={look.colour} strokeWidth={1.5} />
        <G transform="translate(24 24)" stroke={look.ink} strokeWidth={2.4}>
          <Path d={areas} fill={look.colour} />
          <Path d={lines} />
        </G>
      </G>
    </Svg>
  );
}

export default memo(BadgeArt);
