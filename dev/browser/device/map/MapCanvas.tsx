import { lazy, Suspense, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { MapCanvasProps } from '../../../../mobile/src/device/map';

const LeafletMap = lazy(() => import('./LeafletMap'));

/** The coastlines are several megabytes, so they stay out of the launch. */
export default function MapCanvas(props: MapCanvasProps): ReactElement {
  return (
    <ErrorBoundary fallback={<p className="notice">The map did not load. Reload the preview.</p>}>
      {' '}
      <Suspense>
        <LeafletMap {...props} />
      </Suspense>
    </ErrorBoundary>
  );
}
