import type { ReactElement } from 'react';
import { useStores } from '../../hooks/useStores';
import MapWithDrawer from './MapWithDrawer';
import ParkDirectory from './ParkDirectory';

export default function MapScreen(): ReactElement {
  const { MapCanvas } = useStores().device;
  return MapCanvas ? <MapWithDrawer Canvas={MapCanvas} /> : <ParkDirectory />;
}
