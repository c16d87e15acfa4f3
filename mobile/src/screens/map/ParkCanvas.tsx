import { useNavigation } from '@react-navigation/native';
import { memo, startTransition, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { choose } from '../../components/feedback/choose';
import type { Bounds, MapCanvasProps, MapMarker } from '../../device/map';
import type { LocatedPark } from '../../domain/explore/mapBox';
import { lostCoastersOf, parkMapOf, statusOf, type Cluster } from '../../domain/explore/parkMap';
import { useVisitCounts } from '../../hooks/useExplored';
import { useFormat } from '../../hooks/useFormat';
import { usePlaces } from '../../hooks/useLog';
import { useStores } from '../../hooks/useStores';
import { useParkTexts } from '../park/useParkTexts';

interface ParkCanvasProps extends Pick<MapCanvasProps, 'covered' | 'onMove'> {
  Canvas: ComponentType<MapCanvasProps>;
}

/** The map itself: a pin for each park, or a cluster where pins would overlap. */
function ParkCanvas({ Canvas, covered, onMove }: ParkCanvasProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const texts = useParkTexts();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const { mapView } = useStores();
  const { focus, showsClosed } = useStore(mapView);
  const places = usePlaces();
  const visits = useVisitCounts();
  const map = parkMapOf(places, showsClosed);
  const [view, setView] = useState<Bounds | null>(null);

  // The pins never wait for the drawer.
  function handleMove(bounds: Bounds): void {
    setView(bounds);
    startTransition(() => onMove(bounds));
  }

  function markerOf(spot: LocatedPark | Cluster): MapMarker {
    const { id, lat, lng } = spot;
    if ('count' in spot) {
      const { count } = spot;
      return { kind: 'cluster', id, lat, lng, count, label: t('search.parkCount', { count }) };
    }
    const status = statusOf(spot, visits);
    const lostCoasters = showsClosed && lostCoastersOf(places, id).length > 0;
    const label = format.line(
      format.name(spot),
      t(`parkStatus.${status}`),
      lostCoasters && t('map.lostCoasters'),
    );
    return { kind: 'pin', id, lat, lng, status, lostCoasters, label };
  }

  /** Zooms in, or asks which park is meant when no zoom would part them. */
  async function openCluster(id: string): Promise<string | undefined> {
    const opened = map.open(id, width);
    if (!Array.isArray(opened)) {
      mapView.focusOn(opened);
      return undefined;
    }
    return choose(
      t('map.samePoint'),
      opened.map(park => ({
        value: park.id,
        label: format.name(park),
        hint: texts.summary(park, visits[park.id] ?? 0),
      })),
    );
  }

  async function handleMarkerPress({ kind, id }: MapMarker): Promise<void> {
    const parkId = kind === 'pin' ? id : await openCluster(id);
    if (parkId) {
      navigation.navigate('ParkDetail', { parkId });
    }
  }

  return (
    <Canvas
      focus={focus}
      markers={view ? map.spotsIn(view, width).map(markerOf) : []}
      covered={covered}
      onMove={handleMove}
      onMarkerPress={handleMarkerPress}
    />
  );
}

export default memo(ParkCanvas);
