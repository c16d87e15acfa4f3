import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import type { Plan } from '../../domain/pro/plans';
import { radius, space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

interface PlanCardProps {
  plan: Plan;
  /** In percent. */
  saving: number;
  selected: boolean;
  onPress: () => void;
}

export default function PlanCard({ plan, saving, selected, onPress }: PlanCardProps): ReactElement {
  const { t } = useTranslation();
  const { card, ground, inverse } = usePalette();
  const look = {
    backgroundColor: selected ? ground : card,
    borderColor: selected ? inverse : card,
  };
  return (
    <Touchable role="radio" aria-checked={selected} onPress={onPress} style={[styles.card, look]}>
      <View style={styles.line}>
        <Text variant="label">{t(`pro.periods.${plan.period}`)}</Text>
        <Icon
          name={selected ? 'check-circle' : 'circle-outline'}
          size={20}
          color={selected ? 'text' : 'secondary'}
        />
      </View>
      <Text variant="headline">{plan.priceText}</Text>
      <View style={styles.line}>
        <Text variant="detail" color="secondary">
          {t(`pro.per.${plan.period}`)}
        </Text>
        {saving > 0 && (
          <Text variant="caption" color="accent">
            {t('pro.saving', { percent: saving })}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: space.md, borderRadius: radius.card, borderWidth: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
});
