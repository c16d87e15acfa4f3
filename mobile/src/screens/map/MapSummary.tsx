import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Chip from '../../components/Chip';
import Text from '../../components/Text';
import { useStores } from '../../hooks/useStores';
import { space } from '../../theme/tokens';
import PinImage from './PinImage';

interface MapSummaryProps {
  title: string;
}

const OPEN_MARKS = ['visited', 'unvisited'] as const;
const ALL_MARKS = [...OPEN_MARKS, 'closed', 'lost'] as const;

/** What the list holds, the toggle for closed parks, and the legend. */
export default function MapSummary({ title }: MapSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { mapView } = useStores();
  const showsClosed = useStore(mapView, view => view.showsClosed);
  return (
    <View style={styles.summary}>
      <View style={styles.top}>
        <Text role="heading" variant="button" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <Chip
          role="switch"
          icon={showsClosed ? 'eye' : 'eye-off-outline'}
          label={t('map.closedToggle')}
          selected={showsClosed}
          onPress={() => mapView.setShowsClosed(!showsClosed)}
        />
      </View>
      <View role="list" aria-label={t('map.legend')} style={styles.legend}>
        {(showsClosed ? ALL_MARKS : OPEN_MARKS).map(mark => (
          <View key={mark} role="listitem" style={styles.key}>
            <PinImage mark={mark} size={24} />
            <Text variant="caption" color="secondary">
              {t(mark === 'lost' ? 'map.lostCoasters' : `parkStatus.${mark}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.xs, paddingBottom: space.md },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
  },
  title: { flex: 1 },
  // The pins' images have a clear margin, which makes up the rest of the gutter.
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingHorizontal: 15 },
  key: { flexDirection: 'row', alignItems: 'center' },
});
