import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTabBarLayout } from '../../components/layout/useTabBarLayout';
import Surface from '../../components/Surface';
import type { Bounds, MapCanvasProps } from '../../device/map';
import { useStores } from '../../hooks/useStores';
import SearchPill, { PILL_CLEARANCE } from '../search/SearchPill';
import { useBackWhile } from '../search/useBackWhile';
import Drawer from './Drawer';
import type { Stop } from './drawerStops';
import MapParkList from './MapParkList';
import MapSummary from './MapSummary';
import ParkCanvas from './ParkCanvas';
import { useListing } from './useListing';

interface MapWithDrawerProps {
  Canvas: ComponentType<MapCanvasProps>;
}

/** The drawer's header at the usual text size. Larger text makes it taller. */
const HEADER_HEIGHT = 106;

export default function MapWithDrawer({ Canvas }: MapWithDrawerProps): ReactElement {
  const { t } = useTranslation();
  const { mapView } = useStores();
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const { clearance } = useTabBarLayout();
  const [view, setView] = useState<Bounds | null>(null);
  const [typed, setTyped] = useState('');
  const [stop, setStop] = useState<Stop>('low');
  const [headerHeight, setHeaderHeight] = useState(0);
  const { title, ...list } = useListing(typed, view);

  const top = insets.top + PILL_CLEARANCE;
  const low = height - top - clearance - Math.max(headerHeight, HEADER_HEIGHT);
  const drops = { low, half: low / 2, full: 0 };
  // It ignores the measured header, because a phone's map jumps when its padding changes.
  const covered = useMemo(() => ({ top, bottom: clearance + HEADER_HEIGHT }), [top, clearance]);

  const lower = useCallback(() => {
    Keyboard.dismiss();
    setTyped('');
    setStop('low');
  }, []);

  useEffect(
    () => mapView.subscribe((now, before) => now.focus !== before.focus && lower()),
    [mapView, lower],
  );

  const isRaised = stop !== 'low';
  useBackWhile(isRaised, lower);

  return (
    <Surface tone="dark" style={[styles.screen, { paddingTop: insets.top }]}>
      <ParkCanvas Canvas={Canvas} covered={covered} onMove={setView} />
      <SearchPill
        label={t('parkPicker.search')}
        value={typed}
        onChangeText={setTyped}
        onLeave={typed || stop === 'full' ? lower : undefined}
        onFocus={() => setStop('full')}
      />
      <Drawer
        drops={drops}
        stop={stop}
        onStop={next => (next === 'low' ? lower() : setStop(next))}
        header={<MapSummary title={title} showsLegend={!isRaised} />}
        onHeaderHeight={setHeaderHeight}>
        <MapParkList {...list} covered={clearance + (isRaised ? drops[stop] : 0)} />
      </Drawer>
    </Surface>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
