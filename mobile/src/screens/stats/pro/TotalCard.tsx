import type { ReactElement } from 'react';
import { View } from 'react-native';
import Text from '../../../components/Text';
import { UNKNOWN } from '../../../locales/format';
import StatCard from '../StatCard';

interface TotalCardProps {
  title: string;
  /** Null when no record has the figure. */
  total: string | null;
  /** How many of the records are in the total. */
  coverage: string;
}

export default function TotalCard({ title, total, coverage }: TotalCardProps): ReactElement {
  return (
    <StatCard title={title}>
      <View>
        <Text variant="title">{total ?? UNKNOWN}</Text>
        <Text variant="detail" color="secondary">
          {coverage}
        </Text>
      </View>
    </StatCard>
  );
}
