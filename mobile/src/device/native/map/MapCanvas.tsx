import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type Details } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapCanvasProps } from '../../map';
import ClusterMarker from './ClusterMarker';
import { darkStyle } from './darkStyle';
import PinMarker from './PinMarker';
import { toBounds, toRegion } from './region';
import { useScreenReader } from './useScreenReader';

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
  // Android's map is ready anew each time that it returns to the screen, with its old camera.
  const [timesReady, setTimesReady] = useState(0);
  /** A focus that needs no move: the first, or one that the user has since moved away from. */
  const spent = useRef(focus);
  const reducedMotion = useReducedMotion();
  const isSpoken = useScreenReader();

  useEffect(() => {
    // A map that isn't ready drops camera moves.
    if (timesReady > 0 && focus !== spent.current) {
      map.current?.animateToRegion(toRegion(focus), reducedMotion ? 0 : MOVE_MS);
    }
  }, [timesReady, focus, reducedMotion]);

  // A region's centre and spans only approximate the box in view, so the map is asked for it.
  function reportBox(): void {
    map.current?.getMapBoundaries().then(
      box => onMove(toBounds(box)),
      // The map left the screen before it answered, and reports again when it is back.
      () => {},
    );
  }

  function handleReady(): void {
    setTimesReady(times => times + 1);
    reportBox();
  }

  function handleMove(_: unknown, { isGesture }: Details): void {
    if (isGesture) {
      spent.current = focus;
    }
    reportBox();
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
          // Both maps ignore `accessibilityLabel` and speak the title, which a press also pops up.
          title: isSpoken ? marker.label : undefined,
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
