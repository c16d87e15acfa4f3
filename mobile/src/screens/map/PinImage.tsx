import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import closed from '../../../assets/pins/closed.png';
import unvisited from '../../../assets/pins/unvisited.png';
import visited from '../../../assets/pins/visited.png';
import type { PinStatus } from '../../device/map';
import { surfaces } from '../../theme/palette';

interface PinImageProps {
  /** `lost` is the diamond that a pin wears when its park has lost a coaster. */
  mark: PinStatus | 'lost';
  size: number;
}

const IMAGES = { visited, unvisited, closed };

/** The amber of `assets/pins/source/lost.svg`. */
const LOST_COLOR = '#F59E0B';

/** A pin as the map draws it, for the legend and the list. */
export default function PinImage({ mark, size }: PinImageProps): ReactElement {
  const box = { width: size, height: size };
  return (
    <View aria-hidden style={[styles.box, box]}>
      {mark === 'lost' ? <View style={styles.lost} /> : <Image source={IMAGES[mark]} style={box} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  lost: {
    width: 10,
    height: 10,
    borderWidth: 1.5,
    borderColor: surfaces.dark.ground,
    backgroundColor: LOST_COLOR,
    transform: [{ rotate: '45deg' }],
  },
});
