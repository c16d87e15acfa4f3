import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { surfaces } from '../theme/palette';
import { usePalette } from '../theme/usePalette';

interface TearLineProps {
  vertical?: boolean;
  /** The notches' radius. */
  notch?: number;
  /** The colour behind the ticket, which shows through the notches. */
  behind?: string;
}

const STROKE = 2;

/** Where a ticket tears: a dashed line between two notches. */
export default function TearLine({
  vertical,
  notch = 12,
  behind = surfaces.dark.ground,
}: TearLineProps): ReactElement {
  const { border } = usePalette();
  const disc = [
    { width: notch * 2, height: notch * 2, borderRadius: notch, backgroundColor: behind },
    vertical ? { marginVertical: -notch } : { marginHorizontal: -notch },
  ];
  return (
    <View aria-hidden style={[styles.line, !vertical && styles.row]}>
      <View style={[styles.slit, vertical ? styles.upright : styles.level]}>
        <View style={[styles.dashes, { borderColor: border }]} />
      </View>
      <View style={disc} />
      <View style={disc} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'space-between',
    overflow: 'hidden',
  },
  row: { flexDirection: 'row' },
  // iOS dashes a border only if it goes all the way round, so a slit shows one side of a box.
  slit: { position: 'absolute', overflow: 'hidden' },
  upright: { width: STROKE, top: 0, bottom: 0 },
  level: { height: STROKE, left: 0, right: 0 },
  dashes: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: -4 * STROKE,
    bottom: -4 * STROKE,
    borderWidth: STROKE,
    borderStyle: 'dashed',
  },
});
