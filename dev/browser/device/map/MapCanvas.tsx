import { lazy, Suspense, type ReactElement } from 'react';
import type { MapCanvasProps } from '../../../../mobile/src/device/map';

const LeafletMap = lazy(() => import('./LeafletMap'));

/** The coastlines are several megabytes, so they stay out of the launch. */
export default function MapCanvas(props: MapCanvasProps): ReactElement {
  return (
    <Suspense>
      <LeafletMap {...props} />
    </Suspense>
  );
}
