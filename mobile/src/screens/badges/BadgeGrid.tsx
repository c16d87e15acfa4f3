import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BadgeProgress } from '../../domain/badges/progress';
import { space } from '../../theme/tokens';
import BadgeTile from './BadgeTile';

interface BadgeGridProps {
  badges: BadgeProgress[];
}

export default function BadgeGrid({ badges }: BadgeGridProps): ReactElement {
  return (
    <View style={styles.grid}>
      {badges.map(progress => (
        <BadgeTile key={progress.badge.id} {...progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.gutter,
    marginHorizontal: -space.md,
    paddingBottom: space.md,
  },
});
