import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Screen from '../../components/layout/Screen';
import { useTabBarLayout } from '../../components/layout/useTabBarLayout';
import Surface from '../../components/Surface';
import { radius, space } from '../../theme/tokens';
import SearchPill from '../search/SearchPill';
import { useBackWhile } from '../search/useBackWhile';
import MapParkList from './MapParkList';
import MapSummary from './MapSummary';
import { useListing } from './useListing';

/** On a phone that can't draw a map, the drawer stays up and lists every park. */
export default function ParkDirectory(): ReactElement {
  const { t } = useTranslation();
  const { clearance } = useTabBarLayout();
  const [typed, setTyped] = useState('');
  const { title, ...list } = useListing(typed, null);
  const leave = useCallback(() => setTyped(''), []);
  useBackWhile(typed !== '', leave);
  return (
    <Screen>
      <SearchPill label={t('parkPicker.search')} value={typed} onChangeText={setTyped} />
      <Surface tone="light" style={styles.sheet}>
        <MapSummary title={title} />
        <MapParkList {...list} covered={clearance} />
      </Surface>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flex: 1,
    paddingTop: space.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
