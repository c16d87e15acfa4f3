import { type ReactElement, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { type MapMarkerProps, Marker } from 'react-native-maps';
import { fonts } from '../../../theme/fonts';
import { surfaces } from '../../../theme/palette';
import { radius, size, typeScale } from '../../../theme/tokens';

interface ClusterMarkerProps extends MapMarkerProps {
  count: number;
}

export default function ClusterMarker({ count, ...marker }: ClusterMarkerProps): ReactElement {
  // While it tracks changes, Android redraws a marker every 40 ms. It draws once more on stopping.
  const [laidOut, setLaidOut] = useState(false);
  return (
    <Marker {...marker} anchor={{ x: 0.5, y: 0.5 }} tracksViewChanges={!laidOut}>
      <View collapsable={false} style={styles.target} onLayout={() => setLaidOut(true)}>
        <View style={styles.disc}>
          <Text allowFontScaling={false} style={styles.count}>
            {count}
          </Text>
        </View>
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  target: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: surfaces.dark.text,
    backgroundColor: surfaces.dark.ground,
  },
  count: {
    color: surfaces.dark.text,
    fontFamily: fonts.latin.bold,
    fontSize: typeScale.caption.fontSize,
  },
});
