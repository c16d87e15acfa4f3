import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BADGES } from '../../domain/badges/badges';
import { space } from '../../theme/tokens';
import BadgeArt from '../badges/BadgeArt';

const SHOWN = BADGES.filter(({ id }) => ['fireworks', 'fullSwing', 'topOfJapan'].includes(id));

/** Three of the badges that only Pro earns, laid out like pins. */
export default function ProBadges(): ReactElement {
  return (
    <View style={styles.row}>
      {SHOWN.map((badge, index) => (
        <View key={badge.id} style={{ transform: [{ rotate: `${8 * (index - 1)}deg` }] }}>
          <BadgeArt badge={badge} isEarned size={88} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
});
