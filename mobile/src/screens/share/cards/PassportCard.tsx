import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Path, Rect } from 'react-native-svg';
import { useFormat } from '../../../hooks/useFormat';
import { usePlaces } from '../../../hooks/useLog';
import { PAPER, SCHEMES } from '../../../theme/artwork';
import { usePeriodName } from '../../stats/usePeriodName';
import FerrisWheel from '../art/FerrisWheel';
import Amount from '../poster/Amount';
import Box from '../poster/Box';
import { COLUMN, MARGIN, usePick } from '../poster/frame';
import Poster from '../poster/Poster';
import Print from '../poster/Print';
import Wordmark from '../poster/Wordmark';
import { recolored, type CardProps } from './card';
import Stamp from './Stamp';

const PAGE = { x: 16, width: 328 };
const ROW = 102;

export default function PassportCard({
  material: { coasters, period },
  options,
}: CardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const places = usePlaces();
  const pick = usePick();
  const periodName = usePeriodName();
  const scheme = recolored(SCHEMES.night, options);
  const [top, rows] = pick([168, 4], [98, 2]);
  const height = rows * ROW + 20;
  const guilloche = range(top + 14, top + height - 10, 9).map(
    y => `M${PAGE.x} ${y}q20.5-9 41 0${'t41 0'.repeat(7)}`,
  );
  const art = (
    <>
      <FerrisWheel
        {...pick({ x: 286, y: 142, scale: 0.46 }, { x: 288, y: 70, scale: 0.42 })}
        steel={scheme.pop}
        sky={scheme.ground}
        gondolas={[scheme.pop]}
      />
      <Rect {...PAGE} y={top} height={height} rx={14} fill={PAPER.white} />
      <Path d={guilloche.join('')} fill="none" stroke={SCHEMES.sand.ground} strokeWidth={1.4} />
    </>
  );
  return (
    <Poster scheme={scheme} art={art}>
      <Box top={0} height={top - pick(12, 6)} left={MARGIN} justifyContent="flex-end">
        <Print caps text={t('cards.passport.title')} size={pick(17, 13)} width={220} />
        <Amount
          value={coasters.length}
          unit={t('cards.passport.credits', { count: coasters.length })}
          size={pick(68, 52)}
        />
      </Box>
      <Box
        row
        top={top}
        left={MARGIN}
        width={COLUMN}
        height={height}
        flexWrap="wrap"
        alignContent="space-evenly"
        justifyContent="space-between">
        {range(rows * 3).map(index => {
          const coaster = coasters.at(index);
          return coaster ? (
            <Stamp
              key={index}
              index={index}
              name={format.name(places.attraction(coaster.id))}
              foot={coaster.count > 0 ? `× ${format.number(coaster.count)}` : undefined}
            />
          ) : (
            <Stamp
              key={index}
              isBlank
              index={index}
              name={index === coasters.length ? t('cards.passport.blank') : ''}
            />
          );
        })}
      </Box>
      <Box
        row
        top={top + height}
        bottom={0}
        left={MARGIN}
        width={COLUMN}
        justifyContent="space-between">
        <Wordmark size={pick(16, 12)} />
        <Print caps text={periodName(period)} size={pick(12, 10)} />
      </Box>
    </Poster>
  );
}
