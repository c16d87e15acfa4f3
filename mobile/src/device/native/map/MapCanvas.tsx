import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapCanvasProps } from '../../map';
import ClusterMarker from './ClusterMarker';
import { darkStyle } from './darkStyle';
import PinMarker from './PinMarker';
import { toBounds, toRegion } from './region';

const MOVE_MS = 600;

export default function MapCanvas({
  focus,
  markers,
  covered,
  onMove,
  onMarkerPress,
}: MapCanvasProps): ReactElement {
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() => toRegion(focus));
  const [ready, setReady] = useState(false);
  const focused = useRef(focus);
  const reducedMotion = useReducedMotion();

  useEffect(() => {
    // A map that isn't ready drops camera moves.
    if (ready && focus !== focused.current) {
      focused.current = focus;
      map.current?.animateToRegion(toRegion(focus), reducedMotion ? 0 : MOVE_MS);
    }
  }, [ready, focus, reducedMotion]);

  // A region's centre and spans only approximate the box in view, so the map is asked for it.
  function handleMove(): void {
    map.current?.getMapBoundaries().then(
      box => onMove(toBounds(box)),
      // The map left the screen before it answered, and reports again when it is back.
      () => {},
    );
  }

  function handleReady(): void {
    setReady(true);
    handleMove();
  }

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      mapPadding={{ ...covered, left: 0, right: 0 }}
      customMapStyle={darkStyle}
      userInterfaceStyle="dark"
      showsPointsOfInterests={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={handleReady}
      onRegionChangeComplete={handleMove}>
      {markers.map(marker => {
        const common = {
          coordinate: { latitude: marker.lat, longitude: marker.lng },
          accessibilityLabel: marker.label,
          onPress: () => onMarkerPress(marker),
        };
        // A marker is drawn once, so its key holds all that it shows.
        return marker.kind === 'cluster' ? (
          <ClusterMarker key={`${marker.id}:${marker.count}`} {...common} count={marker.count} />
        ) : (
          <PinMarker
            key={`${marker.id}:${marker.status}:${marker.lostCoasters}`}
            {...common}
            status={marker.status}
            lostCoasters={marker.lostCoasters}
          />
        );
      })}
    </MapView>
  );
}
