import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { MEASURES, rankInJapan, type Measure } from '../../domain/explore/ranking';
import type { Attraction } from '../../domain/places/places';
import { useFormat } from '../../hooks/useFormat';
import { usePlaces } from '../../hooks/useLog';
import { space } from '../../theme/tokens';
import SpecCard from './SpecCard';

interface SpecsProps {
  attraction: Attraction;
}

const UNITS: Record<Measure, string> = { speedKmh: 'km/h', heightM: 'm', lengthM: 'm' };

export default function Specs({ attraction }: SpecsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const places = usePlaces();
  const ranks = MEASURES.map(measure => rankInJapan(places, attraction, measure));
  // Most shows and small rides have no figure, and their dashes need little room.
  const compact = MEASURES.every(measure => attraction[measure] === null);
  const Frame = compact ? Card : View;
  return (
    <>
      <Frame style={styles.grid}>
        {MEASURES.map((measure, index) => (
          <SpecCard
            key={measure}
            label={t(`attraction.${measure}`)}
            value={attraction[measure] === null ? null : format.number(attraction[measure])}
            unit={UNITS[measure]}
            rank={ranks[index]}
            compact={compact}
          />
        ))}
        <SpecCard
          label={t('attraction.opened')}
          value={attraction.openedYear?.toString() ?? null}
          compact={compact}
        />
      </Frame>
      {ranks.some(Boolean) && (
        <Text variant="detail" color="secondary" style={styles.note}>
          {t(attraction.closed ? 'attraction.rankedAmongAll' : 'attraction.rankedAmongOpen')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },
  note: { paddingTop: space.xs, fontSize: 12, lineHeight: 17 },
});
