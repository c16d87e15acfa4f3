import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Text from '../../mobile/src/components/Text';

const ARRIVES_MS = 1200;

/** Stands in for an ad network's banner. Like a real one, it arrives late. */
export default function PlaceholderAd(): ReactElement | null {
  const [hasArrived, setArrived] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArrived(true), ARRIVES_MS);
    return () => clearTimeout(timer);
  }, []);

  return hasArrived ? (
    <View style={styles.banner}>
      <Text variant="label" color="secondary">
        Placeholder ad
      </Text>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  banner: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
