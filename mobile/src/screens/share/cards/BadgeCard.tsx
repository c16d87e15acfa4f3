import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';
import { usePhoneDate } from '../../../hooks/usePhoneDate';
import { FESTIVE, SCHEMES } from '../../../theme/artwork';
import { surfaces } from '../../../theme/palette';
import BadgeArt from '../../badges/BadgeArt';
import Confetti from '../art/Confetti';
import { place, spokes } from '../art/geometry';
import Rays from '../art/Rays';
import Box from '../poster/Box';
import { useFrame, usePick, WIDTH } from '../poster/frame';
import Poster from '../poster/Poster';
import Print from '../poster/Print';
import Wordmark from '../poster/Wordmark';
import { recolored, type CardProps } from './card';

const BADGE = 164;
const RIBBONS = 'M-70 60L-104 150L-66 144L-42 174L-8 84ZM70 60L104 150L66 144L42 174L8 84Z';

export default function BadgeCard({ material, options, index }: CardProps): ReactElement {
  const { t } = useTranslation();
  const pick = usePick();
  const { unit } = useFrame();
  const dateOf = usePhoneDate();
  const { badge, earnedAt } = material.badges[index];
  const scheme = recolored(SCHEMES.violet, options);
  const medal = { x: WIDTH / 2, ...pick({ y: 214, scale: 1 }, { y: 102, scale: 0.62 }) };
  const size = BADGE * medal.scale;
  const art = (
    <>
      <Rays x={medal.x} y={medal.y} />
      <Confetti kind="paper" colors={FESTIVE} height={pick(390, 200)} />
      <G transform={place(medal)}>
        <Path d={RIBBONS} fill={scheme.pop} />
        <Circle r={122} fill={surfaces.dark.ground} />
        <Path
          d={spokes(32, 110, 110.2)}
          stroke={FESTIVE[0]}
          strokeWidth={7}
          strokeLinecap="round"
        />
      </G>
    </>
  );
  return (
    <Poster scheme={scheme} art={art}>
      <Box top={medal.y - size / 2} left={medal.x - size / 2}>
        <BadgeArt isEarned badge={badge} size={size * unit} />
      </Box>
      <Box top={pick(400, 212)} bottom={pick(34, 12)} width={WIDTH} alignItems="center">
        <Box flex={1} gap={pick(6, 1)} alignItems="center" justifyContent="center">
          <Print caps text={t('cards.badge.earned')} size={pick(13, 11)} color={scheme.pop} />
          <Print text={t(`badges.titles.${badge.id}`)} size={pick(42, 30)} />
          <Print
            text={t(`badges.goals.${badge.conditionType}`, { count: badge.threshold })}
            size={pick(17, 14)}
          />
          <Print light text={dateOf(earnedAt)} size={pick(13, 11)} />
        </Box>
        <Wordmark size={pick(19, 12)} />
      </Box>
    </Poster>
  );
}
