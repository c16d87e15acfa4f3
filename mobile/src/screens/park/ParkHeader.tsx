import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ChipRow from '../../components/ChipRow';
import Figure from '../../components/Figure';
import DetailHeader from '../../components/layout/DetailHeader';
import Tag from '../../components/Tag';
import type { LineUp } from '../../domain/explore/lineUp';
import type { Park } from '../../domain/places/places';
import { useFormat } from '../../hooks/useFormat';
import { useLedger } from '../../hooks/useLog';
import { space } from '../../theme/tokens';
import PlaceTitle from './PlaceTitle';
import { useParkTexts } from './useParkTexts';

interface ParkHeaderProps {
  park: Park;
  lineUp: LineUp;
  children: ReactNode;
}

export default function ParkHeader({ park, lineUp, children }: ParkHeaderProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const texts = useParkTexts();
  const { visits = 0, rides = 0 } = useLedger().parks[park.id] ?? {};
  const [mainGenre, ...otherGenres] = park.genreTags.map(texts.genre);
  const coasters = lineUp.ridden.filter(({ genre }) => genre === 'coaster').length;

  return (
    <DetailHeader
      top={
        <>
          <PlaceTitle place={park} kind={format.line(texts.whereabouts(park), mainGenre)} />
          <ChipRow style={styles.tags}>
            <Tag
              label={park.closed ? texts.closure(park) : t('park.open')}
              color={park.closed ? 'secondary' : 'text'}
            />
            <Tag
              label={t(visits > 0 ? 'parkStatus.visited' : 'parkStatus.unvisited')}
              color={visits > 0 ? 'accent' : 'secondary'}
            />
            {otherGenres.map(genre => (
              <Tag key={genre} label={genre} color="secondary" />
            ))}
          </ChipRow>
        </>
      }>
      <ChipRow>
        <Figure value={format.number(visits)} label={t('park.visits')} />
        <Figure value={format.number(rides)} label={t('visit.rides')} />
        <Figure value={format.number(coasters)} label={t('park.coasters')} />
      </ChipRow>
      {children}
    </DetailHeader>
  );
}

const styles = StyleSheet.create({
  tags: { paddingTop: space.sm },
});
