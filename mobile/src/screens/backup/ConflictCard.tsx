import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import type { Conflict } from '../../domain/backup/conflicts';
import { space } from '../../theme/tokens';
import { useConflictTexts } from './useConflictTexts';

interface ConflictCardProps {
  conflict: Conflict;
}

/** With less room than this, one side goes under the other. */
const SIDE_WIDTH = 100;

export default function ConflictCard({ conflict }: ConflictCardProps): ReactElement {
  const { t } = useTranslation();
  const { subject, place, phone, backup } = useConflictTexts(conflict);
  const side = [styles.side, { flexBasis: SIDE_WIDTH * useWindowDimensions().fontScale }];
  return (
    <Card accessible style={styles.card}>
      <View>
        <Text variant="strong">{subject}</Text>
        <Text variant="detail" color="secondary">
          {place}
        </Text>
      </View>
      <View style={styles.sides}>
        <View style={side}>
          <View style={styles.kept}>
            <Icon name="check-circle" size={14} color="accent" />
            <Text variant="caption" color="accent">
              {t('restore.onPhone')}
            </Text>
          </View>
          <Text variant="detail">{phone}</Text>
        </View>
        <View style={side}>
          <Text variant="caption" color="secondary">
            {t('restore.inBackup')}
          </Text>
          <Text variant="detail" color="secondary">
            {backup}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space.md },
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  side: { flexGrow: 1, flexShrink: 1, gap: 2 },
  kept: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
