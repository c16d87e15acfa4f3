import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import type { Bounds, MapCanvasProps } from '../../../../mobile/src/device/map';
import { drawLand } from './land';
import LeafletMarker from './LeafletMarker';
import { longitudeNear } from './longitude.mts';
import './map.css';

function createMap(element: HTMLElement): L.Map {
  return L.map(element, {
    minZoom: 1,
    maxZoom: 19,
    zoomSnap: 0,
    zoomControl: false,
    attributionControl: false,
    worldCopyJump: true,
    trackResize: false,
  });
}

function boundsOf(map: L.Map, covered: MapCanvasProps['covered']): Bounds {
  const { x, y } = map.getSize();
  const box = L.latLngBounds(
    map.containerPointToLatLng([0, covered.top]),
    map.containerPointToLatLng([x, y - covered.bottom]),
  );
  const showsAll = box.getEast() - box.getWest() >= 360;
  return {
    west: showsAll ? -180 : longitudeNear(box.getWest(), 0),
    south: box.getSouth(),
    east: showsAll ? 180 : longitudeNear(box.getEast(), 0),
    north: box.getNorth(),
  };
}

export default function MapCanvas({
  focus,
  markers,
  covered,
  onMove,
  onMarkerPress,
}: MapCanvasProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map | null>(null);
  const [centre, setCentre] = useState(0);

  const handleMove = useEffectEvent((moved: L.Map) => {
    setCentre(moved.getCenter().lng);
    onMove(boundsOf(moved, covered));
  });

  const show = useEffectEvent(({ west, south, east, north }: Bounds) => {
    map?.fitBounds(L.latLngBounds([south, west], [north, east < west ? east + 360 : east]), {
      paddingTopLeft: [0, covered.top],
      paddingBottomRight: [0, covered.bottom],
    });
  });

  useEffect(() => {
    const element = container.current!;
    const created = createMap(element);
    drawLand(created);
    created.on('moveend', () => handleMove(created));
    // A map in a hidden tab has no size, and can't be fitted to anything until it shows.
    const observer = new ResizeObserver(() => {
      if (element.clientHeight > 0) {
        created.invalidateSize();
        setMap(created);
      }
    });
    observer.observe(element);
    return () => {
      observer.disconnect();
      created.remove();
    };
  }, []);

  useEffect(() => show(focus), [map, focus]);

  return (
    <>
      <div ref={container} className="map" />
      {map &&
        markers.map(marker => (
          <LeafletMarker
            key={marker.id}
            map={map}
            marker={{ ...marker, lng: longitudeNear(marker.lng, centre) }}
            onPress={() => onMarkerPress(marker)}
          />
        ))}
    </>
  );
}
