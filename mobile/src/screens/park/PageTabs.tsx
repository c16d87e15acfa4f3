import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { surfaces } from '../../theme/palette';
import { radius, size, space } from '../../theme/tokens';
import { PARK_PAGES, type ParkPage } from './parkRows';

interface PageTabsProps {
  current: ParkPage;
  onChange: (page: ParkPage) => void;
}

export default function PageTabs({ current, onChange }: PageTabsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={styles.tabs}>
      {PARK_PAGES.map(page => (
        <Touchable
          key={page}
          role="tab"
          aria-selected={page === current}
          onPress={() => onChange(page)}
          style={[styles.tab, page === current && styles.current]}>
          <Text variant="label" color={page === current ? 'ground' : 'text'} centered>
            {t(`park.pages.${page}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderRadius: radius.pill, backgroundColor: surfaces.light.card },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
  },
  current: { backgroundColor: surfaces.light.inverse },
});
