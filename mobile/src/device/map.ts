import type { Position } from './locator';

/** `west` is above `east` when the box crosses the 180th meridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export type PinStatus = 'visited' | 'unvisited' | 'closed';

export type MapMarker = Position & { id: string; label: string } & (
    { kind: 'pin'; status: PinStatus; lostCoasters: boolean } | { kind: 'cluster'; count: number }
  );

export interface MapCanvasProps {
  /** The camera starts here, and moves whenever this is a new object. */
  focus: Bounds;
  markers: MapMarker[];
  /** The points at the top and bottom that other views cover. */
  covered: { top: number; bottom: number };
  /** Called with the box in view, once the map is ready and after each move. */
  onMove: (bounds: Bounds) => void;
  onMarkerPress: (marker: MapMarker) => void;
}
