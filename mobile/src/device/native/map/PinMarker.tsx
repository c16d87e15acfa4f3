import type { ReactElement } from 'react';
import { type MapMarkerProps, Marker } from 'react-native-maps';
import closedLost from '../../../../assets/pins/closed-lost.png';
import closed from '../../../../assets/pins/closed.png';
import unvisitedLost from '../../../../assets/pins/unvisited-lost.png';
import unvisited from '../../../../assets/pins/unvisited.png';
import visitedLost from '../../../../assets/pins/visited-lost.png';
import visited from '../../../../assets/pins/visited.png';
import type { PinStatus } from '../../map';

const SIDE = 44;

// Images, because Android keeps only the hue of `pinColor` and would turn grey into red.
// `spot` is how far down its image a pin marks the park.
const PINS = {
  visited: { plain: visited, lost: visitedLost, spot: 41 },
  unvisited: { plain: unvisited, lost: unvisitedLost, spot: SIDE / 2 },
  closed: { plain: closed, lost: closedLost, spot: SIDE / 2 },
};

interface PinMarkerProps extends MapMarkerProps {
  status: PinStatus;
  lostCoasters: boolean;
}

export default function PinMarker({
  status,
  lostCoasters,
  ...marker
}: PinMarkerProps): ReactElement {
  const { plain, lost, spot } = PINS[status];
  return (
    <Marker
      {...marker}
      image={lostCoasters ? lost : plain}
      // Google's map reads the first of these, and Apple's the second.
      anchor={{ x: 0.5, y: spot / SIDE }}
      centerOffset={{ x: 0, y: SIDE / 2 - spot }}
      tracksViewChanges={false}
    />
  );
}
