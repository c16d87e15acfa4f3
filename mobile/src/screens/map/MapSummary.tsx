import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import Chip from '../../components/Chip';
import Text from '../../components/Text';
import { useStores } from '../../hooks/useStores';
import { space } from '../../theme/tokens';
import PinImage from './PinImage';

interface MapSummaryProps {
  title: string;
  /** A list has its own pins, each beside what it means, and needs the room. */
  showsLegend?: boolean;
}

/** With less room than this for the title, the toggle goes under it. */
const TITLE_WIDTH = 110;
const OPEN_MARKS = ['visited', 'unvisited'] as const;
const ALL_MARKS = [...OPEN_MARKS, 'closed', 'lost'] as const;

/** What the list holds, the toggle for closed parks, and the legend. */
export default function MapSummary({ title, showsLegend }: MapSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { mapView } = useStores();
  const showsClosed = useStore(mapView, view => view.showsClosed);
  const flexBasis = TITLE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.summary}>
      <View style={styles.top}>
        <Text
          role="heading"
          variant="button"
          numberOfLines={2}
          style={[styles.title, { flexBasis }]}>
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
      {showsLegend && (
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
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.xs, paddingBottom: space.md },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  // The pins' images have a clear margin, which makes up the rest of the gutter.
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingHorizontal: 15 },
  key: { flexDirection: 'row', alignItems: 'center' },
});
