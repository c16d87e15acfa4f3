import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BadgeProgress } from '../../domain/badges/progress';
import { space } from '../../theme/tokens';
import { useColumns } from '../profile/useColumns';
import BadgeTile from './BadgeTile';

interface BadgeGridProps {
  badges: BadgeProgress[];
}

export default function BadgeGrid({ badges }: BadgeGridProps): ReactElement {
  const cell = { width: `${99.9 / useColumns(92, 3)}%` } as const;
  return (
    <View style={styles.grid}>
      {badges.map(progress => (
        <View key={progress.badge.id} style={cell}>
          <BadgeTile {...progress} />
        </View>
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
