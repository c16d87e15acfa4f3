import L from 'leaflet';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '../../../../mobile/src/device/map';

const PINS = import.meta.glob<string>('./*@3x.png', {
  base: '../../../../mobile/assets/pins',
  query: '?inline',
  import: 'default',
  eager: true,
});

interface LeafletMarkerProps {
  map: L.Map;
  marker: MapMarker;
  onPress: () => void;
}

export default function LeafletMarker({ map, marker, onPress }: LeafletMarkerProps): ReactElement {
  const [element] = useState(() => document.createElement('div'));
  const handlePress = useEffectEvent(onPress);
  const { lat, lng } = marker;

  useEffect(() => {
    const icon = L.divIcon({ html: element, className: '', iconSize: [0, 0] });
    // Leaflet's click, unlike the button's own, does not fire at the end of a drag.
    const placed = L.marker([lat, lng], { icon, keyboard: false }).on('click', () => handlePress());
    placed.addTo(map);
    return () => void placed.remove();
  }, [map, element, lat, lng]);

  return createPortal(
    marker.kind === 'cluster' ? (
      <button className="map-cluster" aria-label={marker.label}>
        <span>{marker.count}</span>
      </button>
    ) : (
      <button className="map-pin" aria-label={marker.label} data-status={marker.status}>
        <img
          srcSet={`${PINS[`./${marker.status}${marker.lostCoasters ? '-lost' : ''}@3x.png`]} 3x`}
          alt=""
          draggable={false}
        />
      </button>
    ),
    element,
  );
}
